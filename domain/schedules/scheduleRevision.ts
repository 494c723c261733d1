import maxBy from 'lodash/maxBy';
import union from 'lodash/union';

import { MIN_DATE } from '../../constants/limits';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Revision, Schedule, Timing } from '../../types/schedule';
import type { SlotReference } from '../../types/slot';
import { getLocalEpochDay, toEpochDay, toTimestamp } from '../time/localTime';
import { addIntervals } from './interval';
import { getScheduleToday } from './scheduleZone';
import { findFirst } from './sequence';
import { planHandover, repeatsLog } from './slotHandover';
import {
  getSlotDate,
  getSlotDay,
  getSlotIndex,
  getSlotOrdinal,
  isSlotPast,
  iterateSlots,
  iterateSlotsBackward,
  listRevisions,
  parseSlotId,
  type ScheduledSlot,
  toSlotKey,
  toSlotReference,
} from './slots';
import { findTrackedSlot, type SlotContext } from './slotStatus';
import { getAnchorDay, getScheduleState, getCoveringGapMs, getTiming } from './timing';

export type ScheduleChange = { timing: Timing; active: boolean };

export function createSchedule(
  { id, compoundId }: Pick<Schedule, 'id' | 'compoundId'>,
  timing: Timing,
  nowMs: number,
): Schedule {
  return {
    id,
    compoundId,
    ...getTiming(timing),
    firstSlotKey: null,
    firstDayIndexOffset: 0,
    active: true,
    revisions: [],
    closedSlotKeys: [],
    movedSlotKeys: [],
    droppedSlotKeys: [],
    createdAt: toTimestamp(nowMs),
    changedAt: toTimestamp(nowMs),
    clockJump: null,
    earlierTimeZones: [],
    notificationIds: [],
    archivedAt: null,
    updatedAt: ZERO_TIMESTAMP,
  };
}

/** A new schedule whose first slot does not repeat an injection that the compound has on record. */
export function startSchedule(
  ids: Pick<Schedule, 'id' | 'compoundId'>,
  timing: Timing,
  context: SlotContext,
): Schedule {
  const schedule = createSchedule(ids, timing, context.nowMs);
  const gapMs = getCoveringGapMs(timing);
  const firstSlot = findFirst(
    iterateSlots({ ...schedule, endDate: null }, -Infinity, context),
    ({ dueAtMs }) => !repeatsLog({ compoundId: ids.compoundId, dueAtMs, gapMs }, context),
  );
  return { ...schedule, ...getStart(timing, firstSlot, null, -Infinity) };
}

const findLastKey = (slotKeys: (string | null | undefined)[]): string | null =>
  maxBy(slotKeys, (key) => (key ? getSlotOrdinal(key) : undefined)) ?? null;

/** Adds the key of the latest slot that is over, so that a change can keep it from opening again. */
export function listClosedKeys(schedule: Schedule, context: SlotContext): string[] {
  const { nowMs, scheduleTimeZone } = context;
  const today = getLocalEpochDay(nowMs, scheduleTimeZone);
  const closedSlot = findFirst(iterateSlotsBackward(schedule, today, context), (slot) => {
    const trackedSlot = findTrackedSlot([schedule], toSlotReference(slot), context);
    if (!trackedSlot) return slot.dueAtMs <= nowMs;
    return trackedSlot.status === 'missed' || trackedSlot.closesAtMs <= nowMs;
  });
  const lastKey = findLastKey([schedule.closedSlotKeys.at(-1), closedSlot?.key]);
  return union(schedule.closedSlotKeys, lastKey ? [lastKey] : []);
}

/** Drops every slot after `lastSlotKey`. */
function truncateRevisions(revisions: Revision[], lastSlotKey: string, endsInPause: boolean) {
  return revisions
    .filter(({ firstSlotKey }) => findLastKey([firstSlotKey, lastSlotKey]) === lastSlotKey)
    .map((revision, index, keptRevisions) => {
      if (index < keptRevisions.length - 1) return revision;
      const isFollowedByPause =
        endsInPause || (revision.isFollowedByPause && revision.lastSlotKey === lastSlotKey);
      return { ...revision, lastSlotKey, isFollowedByPause };
    });
}

/** An edited log can bring a counted slot forward, so that timing starts up to an interval sooner. */
function getFirstKey(timing: Timing, { key }: ScheduledSlot, firstFreeDay: number): string {
  const slotDay = getSlotDay(key);
  if (!timing.countsFromLastLog || slotDay <= firstFreeDay) return key;
  return toSlotKey(Math.max(addIntervals(timing, slotDay, -1) + 1, firstFreeDay), 0);
}

/** The new timing as a schedule. Its earlier timings have no slots, and only date the logs. */
const createProposal = (schedule: Schedule, change: ScheduleChange, nowMs: number): Schedule => ({
  ...createSchedule(schedule, change.timing, nowMs),
  active: change.active,
  earlierTimeZones: schedule.earlierTimeZones,
  revisions: listRevisions(schedule).map((revision) => ({ ...revision, endDate: MIN_DATE })),
});

/** A restart replaces the skips of days to come, which would otherwise hold a counted slot's day. */
function omitReplacedSkips(schedule: Schedule, timing: Timing, context: SlotContext) {
  if (schedule.anchorDate === timing.anchorDate) return context.skippedSlotIds;
  const today = getScheduleToday(context);
  const isReplaced = (date: string) => date > today && date >= timing.anchorDate;
  return new Set(
    [...context.skippedSlotIds].filter((id) => !isReplaced(getSlotDate(parseSlotId(id).slotKey))),
  );
}

/** The new timing's keys follow those of the kept slots, also within one day. */
function getStart(
  timing: Timing,
  firstNewSlot: ScheduledSlot | null,
  lastKeptKey: string | null,
  earliestDay: number,
) {
  const firstFreeDay = Math.max(earliestDay, lastKeptKey ? getSlotDay(lastKeptKey) + 1 : -Infinity);
  const key = firstNewSlot
    ? getFirstKey(timing, firstNewSlot, firstFreeDay)
    : toSlotKey(Math.max(getAnchorDay(timing) + 1, firstFreeDay), 0);
  const firstDayIndexOffset = lastKeptKey
    ? Math.max(0, getSlotOrdinal(lastKeptKey) + 1 - getSlotOrdinal(key))
    : 0;
  const firstSlotKey = toSlotKey(getSlotDay(key), getSlotIndex(key) + firstDayIndexOffset);
  return { firstSlotKey, firstDayIndexOffset };
}

/** Applies an edit, restart, pause or resume from now on. Every earlier slot stays as it is. */
export function reviseSchedule(
  schedule: Schedule,
  { timing, active }: ScheduleChange,
  currentContext: SlotContext,
): Schedule {
  const context = { ...currentContext, hasLostLogs: false };
  const { keptSlots, firstNewSlot, movedSlots } = planHandover({
    schedule,
    proposal: createProposal(schedule, { timing, active }, context.nowMs),
    context: { ...context, skippedSlotIds: omitReplacedSkips(schedule, timing, context) },
  });
  const lastKeptKey = findLastKey(keptSlots.map(({ key }) => key));

  const isPast = (key: string) => isSlotPast(schedule, key, context);
  // A slot that was logged early stays in a pause only for as long as its log does.
  const pausedKeys = active ? [] : keptSlots.map(({ key }) => key).filter((key) => !isPast(key));

  const today = getScheduleToday(context);
  const wasRunning = getScheduleState(schedule, today) === 'active';
  const endsInPause = !active || getScheduleState(schedule, today) === 'ended';
  return {
    ...schedule,
    ...getTiming(timing),
    ...getStart(timing, firstNewSlot, lastKeptKey, wasRunning ? -Infinity : toEpochDay(today) + 1),
    active,
    revisions: lastKeptKey
      ? truncateRevisions(listRevisions(schedule), lastKeptKey, endsInPause)
      : [],
    closedSlotKeys: listClosedKeys(schedule, context),
    movedSlotKeys: union(
      // A moved slot that is not kept must not mark a new one that gets its key.
      schedule.movedSlotKeys.filter((key) => findLastKey([key, lastKeptKey]) === lastKeptKey),
      movedSlots.map(({ key }) => key),
    ),
    droppedSlotKeys: union(schedule.droppedSlotKeys.filter(isPast), pausedKeys),
    changedAt: toTimestamp(context.nowMs),
  };
}

/** A restart plans its injections anew, so an earlier skip does not carry over to one of them. */
export const isSkipReplaced = (
  { scheduleId, slotKey }: SlotReference,
  { before, after }: { before: Schedule; after: Schedule },
): boolean =>
  scheduleId === after.id &&
  before.anchorDate !== after.anchorDate &&
  findLastKey([slotKey, after.firstSlotKey]) === slotKey;

export const pauseSchedule = (schedule: Schedule, context: SlotContext): Schedule =>
  reviseSchedule(schedule, { timing: schedule, active: false }, context);

/** Ends the schedule now and keeps its past slots. */
export const archiveSchedule = (schedule: Schedule, context: SlotContext): Schedule => ({
  ...pauseSchedule(schedule, context),
  archivedAt: toTimestamp(context.nowMs),
});
