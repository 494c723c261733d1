import { DAY_MS, MINUTE_MS } from '../../constants/time';
import type { InjectionLogInput } from '../../types/injectionLog';
import type { Revision, Schedule } from '../../types/schedule';
import type { Slot, SlotReference } from '../../types/slot';
import { getLocalEpochDay, getUtcOffsetMs, resolveWallClock } from '../time/localTime';
import { createCountedDays, type SlotSource } from './countedDays';
import type { Direction } from './interval';
import { findFirst } from './sequence';
import { getSlotDay, getSlotOrdinal, toSlotKey } from './slotKey';
import {
  createFixedDays,
  getFirstDay,
  getLastDay,
  getTiming,
  listOccurrences,
  type Occurrence,
  type PlannedDays,
} from './timing';

export * from './slotKey';

const UNBOUNDED_SLOT_KEY = '9999-12-31#0';

export type ScheduledSlot = Slot & Occurrence & { revision: Revision };

type Period = PlannedDays & { revision: Revision; firstDay: number; lastDay: number };

export const toSlotReference = (slot: Slot): SlotReference => ({
  scheduleId: slot.scheduleId,
  slotKey: slot.key,
});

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

const listPeriods = (schedule: Schedule, source: SlotSource): Period[] =>
  listRevisions(schedule).map((revision) => {
    const { firstSlotKey, lastSlotKey, countsFromLastLog } = revision;
    return {
      ...(countsFromLastLog
        ? createCountedDays(schedule, revision, source)
        : createFixedDays(revision)),
      revision,
      firstDay: Math.max(
        getFirstDay(revision),
        firstSlotKey ? getSlotDay(firstSlotKey) : -Infinity,
      ),
      lastDay: Math.min(getLastDay(revision), getSlotDay(lastSlotKey)),
    };
  });

/** In the order of their keys. */
function resolveDaySlots(
  scheduleId: string,
  periods: Period[],
  epochDay: number,
  timeZone: string,
) {
  const slots: ScheduledSlot[] = [];
  for (const { revision, firstDay, lastDay, isPlanned } of periods) {
    if (epochDay < firstDay || epochDay > lastDay || !isPlanned(epochDay)) continue;
    const { firstSlotKey, lastSlotKey } = revision;
    const isFirstDay = firstSlotKey !== null && epochDay === firstDay;
    const indexOffset = isFirstDay ? revision.firstDayIndexOffset : 0;
    listOccurrences(revision, epochDay).forEach(({ minuteOfDay, cadenceDay }, index) => {
      const key = toSlotKey(epochDay, index + indexOffset);
      if (isFirstDay && getSlotOrdinal(key) < getSlotOrdinal(firstSlotKey)) return;
      if (epochDay === lastDay && getSlotOrdinal(key) > getSlotOrdinal(lastSlotKey)) return;
      const dueAtMs = resolveWallClock(epochDay, minuteOfDay, timeZone);
      slots.push({ scheduleId, key, dueAtMs, minuteOfDay, cadenceDay, revision });
    });
  }
  return slots;
}

/**
 * A time that a clock change skips moves forward, and could overtake a later slot of its day or the
 * next. It stops a minute before that slot, because edits rely on keys being in the order of time.
 */
function listDaySlots(scheduleId: string, periods: Period[], epochDay: number, timeZone: string) {
  const slots = resolveDaySlots(scheduleId, periods, epochDay, timeZone);
  const hasSkippedTime = ({ dueAtMs, minuteOfDay }: ScheduledSlot) =>
    dueAtMs + getUtcOffsetMs(dueAtMs, timeZone) !== epochDay * DAY_MS + minuteOfDay * MINUTE_MS;
  if (!slots.some(hasSkippedTime))
    return slots.sort((first, second) => first.dueAtMs - second.dueAtMs);

  const sequence = [...slots, ...resolveDaySlots(scheduleId, periods, epochDay + 1, timeZone)];
  return slots.map((slot, index) => {
    const limitsMs = sequence
      .slice(index)
      .map(({ dueAtMs }, distance) => dueAtMs - distance * MINUTE_MS);
    return { ...slot, dueAtMs: Math.min(...limitsMs) };
  });
}

/** The nearest day from `fromDay` on in `direction` that can have a slot. Infinite where none can. */
function findCandidateDay(periods: Period[], fromDay: number, direction: Direction): number {
  const days = periods.flatMap((period) => {
    const { firstDay, lastDay } = period;
    const isWithin = (day: number) => firstDay <= day && day <= lastDay;
    const startDay = direction === 1 ? Math.max(fromDay, firstDay) : Math.min(fromDay, lastDay);
    return isWithin(startDay)
      ? [period.findCandidateDay(startDay, direction)].filter(isWithin)
      : [];
  });
  return direction === 1 ? Math.min(...days) : Math.max(...days);
}

/** The slots from `startDay` on in `direction`. Only `MAX_DATE` ends those of a running schedule. */
export function* iterateSlots(
  schedule: Schedule,
  startDay: number,
  source: SlotSource,
  direction: Direction = 1,
) {
  const periods = listPeriods(schedule, source);
  let epochDay = findCandidateDay(periods, startDay, direction);
  while (Number.isFinite(epochDay)) {
    const slots = listDaySlots(schedule.id, periods, epochDay, source.scheduleTimeZone);
    yield* direction === 1 ? slots : slots.reverse();
    epochDay = findCandidateDay(periods, epochDay + direction, direction);
  }
}

/** The slots from `startDay` back to the schedule's first, latest first. */
export const iterateSlotsBackward = (schedule: Schedule, startDay: number, source: SlotSource) =>
  iterateSlots(schedule, startDay, source, -1);

/** The slots due at or after `fromMs`. */
export function* iterateSlotsFrom(schedule: Schedule, fromMs: number, source: SlotSource) {
  // A clock change can move a slot of the previous day past midnight.
  const startDay = getLocalEpochDay(fromMs, source.scheduleTimeZone) - 1;
  for (const slot of iterateSlots(schedule, startDay, source)) {
    if (slot.dueAtMs >= fromMs) yield slot;
  }
}

export function findSlot(schedule: Schedule, slotKey: string, source: SlotSource) {
  const periods = listPeriods(schedule, source);
  const slots = listDaySlots(schedule.id, periods, getSlotDay(slotKey), source.scheduleTimeZone);
  return slots.find((slot) => slot.key === slotKey) ?? null;
}

/** False where the schedule has no slot with `slotKey`. */
export const isSlotPast = (schedule: Schedule, slotKey: string, source: SlotSource) =>
  (findSlot(schedule, slotKey, source)?.dueAtMs ?? Infinity) <= source.nowMs;

/** The latest slot due at or before `instantMs`. */
export function findLatestSlot(schedule: Schedule, instantMs: number, source: SlotSource) {
  const slots = iterateSlotsBackward(
    schedule,
    getLocalEpochDay(instantMs, source.scheduleTimeZone),
    source,
  );
  return findFirst(slots, (slot) => slot.dueAtMs <= instantMs);
}
