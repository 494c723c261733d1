import type { SlotSource } from '../../domain/schedules/countedDays';
import { takeWhile } from '../../domain/schedules/sequence';
import { iterateSlotsFrom } from '../../domain/schedules/slots';
import type { Schedule } from '../../types/schedule';
import { type Slot, type TimeRange } from '../../types/slot';

export function listSlots(schedule: Schedule, range: TimeRange, source: SlotSource): Slot[] {
  const slots = iterateSlotsFrom(schedule, range.fromMs, source);
  return takeWhile(slots, (slot) => slot.dueAtMs < range.toMs).map(
    ({ scheduleId, key, dueAtMs }) => ({ scheduleId, key, dueAtMs }),
  );
}
