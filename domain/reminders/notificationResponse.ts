import type { InjectionLog } from '../../types/injectionLog';
import type { NotificationResponse } from '../../types/notification';
import type { Schedule } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import type { Vial } from '../../types/vial';
import { findTrackedSlot, type SlotContext } from '../schedules/slotStatus';

type ResponseOutcome =
  | { type: 'openLogForm' | 'snooze' | 'skip'; slot: TrackedSlot }
  | { type: 'openVial'; vialId: string }
  | { type: 'alreadyLogged'; log: InjectionLog }
  | { type: 'alreadySkipped' | 'slotMissing' | 'snoozeUnavailable' | 'vialMissing' };

/** What `response` leads to under the current records. Null where it only opens the app. */
export function resolveNotificationResponse(
  { action, target }: NotificationResponse,
  records: { schedules: Schedule[]; vials: Vial[] },
  context: SlotContext,
): ResponseOutcome | null {
  if (target.type === 'app') return null;
  if (target.type === 'vial') {
    const { vialId } = target;
    const isStored = records.vials.some(({ id }) => id === vialId);
    return isStored ? { type: 'openVial', vialId } : { type: 'vialMissing' };
  }

  const schedule = records.schedules.find(({ id }) => id === target.scheduleId);
  const slot = findTrackedSlot(records.schedules, target, context);
  if (slot?.log) return { type: 'alreadyLogged', log: slot.log };
  if (!slot || !schedule || schedule.archivedAt) return { type: 'slotMissing' };
  if (action === 'open' || action === 'log') return { type: 'openLogForm', slot };
  if (slot.status === 'skipped') return { type: 'alreadySkipped' };
  if (action === 'skip') return { type: 'skip', slot };

  // No reminder is planned for a missed slot or a paused schedule.
  const isPending = schedule.active && slot.status !== 'missed';
  return isPending ? { type: 'snooze', slot } : { type: 'snoozeUnavailable' };
}
