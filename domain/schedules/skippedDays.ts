import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';

import { getSlotDay, parseSlotId } from './slotKey';

type DaysByScheduleId = Partial<Record<string, readonly number[]>>;

/** The set is replaced on each change. Without this, every query would parse every skip. */
const daysBySlotIds = new WeakMap<ReadonlySet<string>, DaysByScheduleId>();

const groupDays = (slotIds: ReadonlySet<string>): DaysByScheduleId =>
  mapValues(groupBy([...slotIds].sort().map(parseSlotId), 'scheduleId'), (slots) =>
    slots.map(({ slotKey }) => getSlotDay(slotKey)),
  );

/** The days of the skipped slots of one schedule, in ascending order. */
export function listSkippedDays(skippedSlotIds: ReadonlySet<string>, scheduleId: string) {
  const days = daysBySlotIds.get(skippedSlotIds) ?? groupDays(skippedSlotIds);
  daysBySlotIds.set(skippedSlotIds, days);
  return days[scheduleId] ?? [];
}
