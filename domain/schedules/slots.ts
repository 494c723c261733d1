import type { LocalDate } from '../../types/fields';
import type { InjectionLogInput } from '../../types/injectionLog';
import type { Revision, Schedule } from '../../types/schedule';
import type { Slot, SlotReference, TimeRange } from '../../types/slot';
import { getLocalEpochDay, resolveWallClock, toEpochDay, toLocalDate } from '../time/localTime';
import { findFirst, takeWhile } from './sequence';
import { getAnchorDay, getTiming, listOccurrences, type Occurrence } from './timing';

const MAX_SLOTS_PER_DAY = 100;
const UNBOUNDED_SLOT_KEY = '9999-12-31#0';

export type ScheduledSlot = Slot & Occurrence & { revision: Revision };

type Period = { revision: Revision; anchorDay: number; firstDay: number; lastDay: number };

export const getSlotDate = (slotKey: string): LocalDate => slotKey.slice(0, 10);

export const getSlotDay = (slotKey: string): number => toEpochDay(getSlotDate(slotKey));

export const getSlotIndex = (slotKey: string): number => Number(slotKey.slice(11));

export const toSlotKey = (epochDay: number, index: number): string =>
  `${toLocalDate(epochDay)}#${index}`;

/** A number that orders the keys of one schedule. */
export const getSlotOrdinal = (slotKey: string): number =>
  getSlotDay(slotKey) * MAX_SLOTS_PER_DAY + getSlotIndex(slotKey);

export const toSlotReference = (slot: Slot): SlotReference => ({
  scheduleId: slot.scheduleId,
  slotKey: slot.key,
});

/** Identifies a slot among those of all schedules. */
export const getSlotId = (slot: SlotReference): string => `${slot.scheduleId}/${slot.slotKey}`;

export function parseSlotId(slotId: string): SlotReference {
  const separatorIndex = slotId.lastIndexOf('/');
  return { scheduleId: slotId.slice(0, separatorIndex), slotKey: slotId.slice(separatorIndex + 1) };
}

export const isSameSlot = (first: SlotReference | null, second: SlotReference | null): boolean =>
  first !== null && first.scheduleId === second?.scheduleId && first.slotKey === second.slotKey;

/** Null for an unscheduled log. */
export const getLogSlot = ({ scheduleId, slotKey }: InjectionLogInput): SlotReference | null =>
  scheduleId && slotKey ? { scheduleId, slotKey } : null;

/** Every timing that has slots, oldest first: the earlier ones, and the current one if active. */
export function listRevisions(schedule: Schedule): Revision[] {
  if (!schedule.active || schedule.archivedAt) return schedule.revisions;
  const currentRevision = {
    ...getTiming(schedule),
    firstSlotKey: schedule.firstSlotKey,
    firstDayIndexOffset: schedule.firstDayIndexOffset,
    lastSlotKey: UNBOUNDED_SLOT_KEY,
    isFollowedByPause: false,
  };
  return [...schedule.revisions, currentRevision];
}

function toPeriod(revision: Revision): Period {
  const { firstSlotKey, lastSlotKey, endDate } = revision;
  const anchorDay = getAnchorDay(revision);
  return {
    revision,
    anchorDay,
    firstDay: Math.max(anchorDay, firstSlotKey ? getSlotDay(firstSlotKey) : -Infinity),
    lastDay: Math.min(getSlotDay(lastSlotKey), endDate ? toEpochDay(endDate) : Infinity),
  };
}

function listDaySlots(scheduleId: string, periods: Period[], epochDay: number, timeZone: string) {
  const slots: ScheduledSlot[] = [];
  for (const { revision, anchorDay, firstDay, lastDay } of periods) {
    if (epochDay < firstDay || epochDay > lastDay) continue;
    const { firstSlotKey, lastSlotKey } = revision;
    const isFirstDay = firstSlotKey !== null && epochDay === firstDay;
    const indexOffset = isFirstDay ? revision.firstDayIndexOffset : 0;
    listOccurrences(revision, anchorDay, epochDay).forEach(({ minuteOfDay, cadenceDay }, index) => {
      const key = toSlotKey(epochDay, index + indexOffset);
      if (isFirstDay && getSlotOrdinal(key) < getSlotOrdinal(firstSlotKey)) return;
      if (epochDay === lastDay && getSlotOrdinal(key) > getSlotOrdinal(lastSlotKey)) return;
      const dueAtMs = resolveWallClock(epochDay, minuteOfDay, timeZone);
      slots.push({ scheduleId, key, dueAtMs, minuteOfDay, cadenceDay, revision });
    });
  }
  return slots.sort((first, second) => first.dueAtMs - second.dueAtMs);
}

/** The slots from `startDay` on. The sequence is endless unless the schedule ends or is paused. */
export function* iterateSlots(schedule: Schedule, startDay: number, timeZone: string) {
  const periods = listRevisions(schedule).map(toPeriod);
  const firstDay = Math.min(...periods.map((period) => period.firstDay));
  const lastDay = Math.max(...periods.map((period) => period.lastDay));
  for (let epochDay = Math.max(startDay, firstDay); epochDay <= lastDay; epochDay++) {
    yield* listDaySlots(schedule.id, periods, epochDay, timeZone);
  }
}

/** The slots from `startDay` back to the schedule's first, latest first. */
export function* iterateSlotsBackward(schedule: Schedule, startDay: number, timeZone: string) {
  const periods = listRevisions(schedule).map(toPeriod);
  const firstDay = Math.min(...periods.map((period) => period.firstDay));
  const lastDay = Math.max(...periods.map((period) => period.lastDay));
  for (let epochDay = Math.min(startDay, lastDay); epochDay >= firstDay; epochDay--) {
    yield* listDaySlots(schedule.id, periods, epochDay, timeZone).reverse();
  }
}

/** The slots due at or after `fromMs`. */
export function* iterateSlotsFrom(schedule: Schedule, fromMs: number, timeZone: string) {
  // A clock change can move a slot of the previous day past midnight.
  const startDay = getLocalEpochDay(fromMs, timeZone) - 1;
  for (const slot of iterateSlots(schedule, startDay, timeZone)) {
    if (slot.dueAtMs >= fromMs) yield slot;
  }
}

export function listSlots(schedule: Schedule, range: TimeRange, timeZone: string): Slot[] {
  const slots = iterateSlotsFrom(schedule, range.fromMs, timeZone);
  return takeWhile(slots, (slot) => slot.dueAtMs < range.toMs).map(
    ({ scheduleId, key, dueAtMs }) => ({ scheduleId, key, dueAtMs }),
  );
}

export function findSlot(schedule: Schedule, slotKey: string, timeZone: string) {
  const periods = listRevisions(schedule).map(toPeriod);
  const slots = listDaySlots(schedule.id, periods, getSlotDay(slotKey), timeZone);
  return slots.find((slot) => slot.key === slotKey) ?? null;
}

/** False where the schedule has no slot with `slotKey`. */
export const isSlotPast = (schedule: Schedule, slotKey: string, nowMs: number, timeZone: string) =>
  (findSlot(schedule, slotKey, timeZone)?.dueAtMs ?? Infinity) <= nowMs;

/** The latest slot due at or before `instantMs`. */
export function findLatestSlot(schedule: Schedule, instantMs: number, timeZone: string) {
  const slots = iterateSlotsBackward(schedule, getLocalEpochDay(instantMs, timeZone), timeZone);
  return findFirst(slots, (slot) => slot.dueAtMs <= instantMs);
}
