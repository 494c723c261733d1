import type { InjectionLog } from '../../types/injectionLog';
import type { NotificationResponse } from '../../types/notification';
import type { Schedule } from '../../types/schedule';
import type { SlotReference, TrackedSlot } from '../../types/slot';
import type { SnoozedSlot } from '../../types/snoozedSlot';
import type { Vial } from '../../types/vial';
import { findTrackedSlot, type SlotContext } from '../schedules/slotStatus';
import { listTargetSlots } from './notificationTarget';
import { canSnooze, getReminderTimeMs, NOTIFICATION_SNOOZE_MINUTES } from './reminderTime';

type ResponseOutcome =
  | { type: 'openLogForm' | 'snooze'; slots: TrackedSlot[] }
  | { type: 'skip'; slot: TrackedSlot }
  | { type: 'openVial'; vialId: string }
  | { type: 'openSupplies' }
  | { type: 'alreadyLogged'; log: InjectionLog }
  | { type: 'alreadySkipped' | 'slotMissing' | 'snoozeUnavailable' | 'vialMissing' };

type ResponseRecords = { schedules: Schedule[]; snoozedSlots: SnoozedSlot[]; vials: Vial[] };

/** Android reports one tap more than once. The snooze that the first report stored marks the rest. */
function isSnoozedSince(fireAtMs: number, slot: TrackedSlot, snoozedSlots: SnoozedSlot[]): boolean {
  return getReminderTimeMs(slot, snoozedSlots) > Math.max(fireAtMs, slot.dueAtMs);
}

function resolveSlot(
  { action, fireAtMs, target }: NotificationResponse,
  reference: SlotReference,
  records: ResponseRecords,
  context: SlotContext,
): ResponseOutcome | null {
  const schedule = records.schedules.find(({ id }) => id === reference.scheduleId);
  const slot = findTrackedSlot(records.schedules, reference, context);
  if (slot?.log) return { type: 'alreadyLogged', log: slot.log };
  if (!slot || slot.status === 'moved' || !schedule || schedule.archivedAt)
    return { type: 'slotMissing' };

  const opensForm = action === 'open' || action === 'log';
  // A skipped slot can still be logged from its own reminder, but no group includes it.
  if (slot.status === 'skipped' && !(opensForm && target.type === 'slot'))
    return { type: 'alreadySkipped' };
  if (opensForm) return { type: 'openLogForm', slots: [slot] };
  if (action === 'skip') return { type: 'skip', slot };

  if (isSnoozedSince(fireAtMs, slot, records.snoozedSlots)) return null;
  const isSnoozable =
    schedule.active && canSnooze(slot, NOTIFICATION_SNOOZE_MINUTES, context.nowMs);
  return isSnoozable ? { type: 'snooze', slots: [slot] } : { type: 'snoozeUnavailable' };
}

/**
 * What `response` leads to under the current records, or null if nothing follows. A group's action
 * covers each of its slots to which it still applies.
 */
export function resolveNotificationResponse(
  response: NotificationResponse,
  records: ResponseRecords,
  context: SlotContext,
): ResponseOutcome | null {
  const { target } = response;
  if (target.type === 'app') return null;
  if (target.type === 'supplies') return { type: 'openSupplies' };
  if (target.type === 'vial') {
    const { vialId } = target;
    const isStored = records.vials.some(({ id }) => id === vialId);
    return isStored ? { type: 'openVial', vialId } : { type: 'vialMissing' };
  }

  const outcomes = listTargetSlots(target).map((reference) =>
    resolveSlot(response, reference, records, context),
  );
  if (outcomes.includes(null)) return null;
  const slots = outcomes.flatMap((outcome) => (outcome && 'slots' in outcome ? outcome.slots : []));
  if (slots.length === 0) return outcomes[0] ?? null;
  return { type: response.action === 'snooze' ? 'snooze' : 'openLogForm', slots };
}
