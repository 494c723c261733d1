import type { InjectionLog } from '../../types/injectionLog';
import type { NotificationResponse } from '../../types/notification';
import type { Schedule } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import type { Vial } from '../../types/vial';
import { findTrackedSlot, type SlotContext } from '../schedules/slotStatus';
import { canSnooze, NOTIFICATION_SNOOZE_MINUTES } from './reminderTime';

type ResponseOutcome =
  | { type: 'openLogForm' | 'snooze' | 'skip'; slot: TrackedSlot }
  | { type: 'openVial'; vialId: string }
  | { type: 'openSupplies' }
  | { type: 'alreadyLogged'; log: InjectionLog }
  | { type: 'alreadySkipped' | 'slotMissing' | 'snoozeUnavailable' | 'vialMissing' };

/** What `response` leads to under the current records. Null where it only opens the app. */
export function resolveNotificationResponse(
  { action, target }: NotificationResponse,
  records: { schedules: Schedule[]; vials: Vial[] },
  context: SlotContext,
): ResponseOutcome | null {
  if (target.type === 'app') return null;
  if (target.type === 'supplies') return { type: 'openSupplies' };
  if (target.type === 'vial') {
    const { vialId } = target;
    const isStored = records.vials.some(({ id }) => id === vialId);
    return isStored ? { type: 'openVial', vialId } : { type: 'vialMissing' };
  }

  const schedule = records.schedules.find(({ id }) => id === target.scheduleId);
  const slot = findTrackedSlot(records.schedules, target, context);
  if (slot?.log) return { type: 'alreadyLogged', log: slot.log };
  if (!slot || slot.status === 'moved' || !schedule || schedule.archivedAt)
    return { type: 'slotMissing' };
  if (action === 'open' || action === 'log') return { type: 'openLogForm', slot };
  if (slot.status === 'skipped') return { type: 'alreadySkipped' };
  if (action === 'skip') return { type: 'skip', slot };

  const isSnoozable =
    schedule.active && canSnooze(slot, NOTIFICATION_SNOOZE_MINUTES, context.nowMs);
  return isSnoozable ? { type: 'snooze', slot } : { type: 'snoozeUnavailable' };
}
