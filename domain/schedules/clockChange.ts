// A clock that has gone back was wrong either before or after, and the records cannot tell which.
// So a schedule works from the new time at once, and keeps its earlier timeline until that is known.

import omit from 'lodash/omit';

import { DAY_MS } from '../../constants/time';
import type { Schedule, Timing } from '../../types/schedule';
import { findLatestLog } from '../logs/logIndex';
import { addDays, getLocalEpochDay, toTimestamp } from '../time/localTime';
import { isAheadOfClock } from './recentLog';
import { archiveSchedule, reviseSchedule } from './scheduleRevision';
import { findSlot } from './slots';
import type { SlotContext } from './slotStatus';
import { getAnchorDay, getTiming, getWeekdays } from './timing';

/** Precedes the first release, so only a wrong clock shows an earlier time. */
const EARLIEST_PLAUSIBLE_TIME = '2026-07-01T00:00:00.000Z';
/** A shorter rollback cannot be told from time that passed while the app was closed. */
const MIN_ROLLBACK_MS = 28 * DAY_MS;
/** A clock that has run this long since a rollback is taken to be right. */
const ROLLBACK_CONFIRMATION_MS = 7 * DAY_MS;
/** An anchor this close before a change may have been chosen by the same wrong clock. */
const MAX_ANCHOR_AGE_DAYS = 30;

type ClockRollback = NonNullable<Schedule['clockRollback']>;
type Timeline = ClockRollback['timeline'];

const isPlausible = (timestamp: string): boolean => timestamp >= EARLIEST_PLAUSIBLE_TIME;

function getLatestRecordAt(schedule: Schedule, { logIndex }: SlotContext): string {
  const takenAt = findLatestLog(logIndex.byCompoundId, schedule.compoundId)?.takenAt ?? '';
  return takenAt > schedule.changedAt ? takenAt : schedule.changedAt;
}

const isFarAhead = (timestamp: string, nowMs: number): boolean =>
  Date.parse(timestamp) - nowMs > MIN_ROLLBACK_MS;

/** Keeps the timeline where the clock has gone far behind the schedule's records. */
function recordRollback(schedule: Schedule, context: SlotContext): Schedule {
  const latestRecordAt = getLatestRecordAt(schedule, context);
  const previousTime = schedule.clockRollback?.detectedAt ?? latestRecordAt;
  if (!isFarAhead(previousTime, context.nowMs)) return schedule;
  const timeline = omit(
    schedule,
    'id',
    'compoundId',
    'clockRollback',
    'notificationIds',
    'updatedAt',
  );
  const detectedAt = toTimestamp(context.nowMs);
  return { ...schedule, clockRollback: { detectedAt, latestRecordAt, timeline } };
}

/** The days by which an anchor can move without changing the weekday or time of a slot. */
function getPhaseDayCount(timing: Timing): number {
  if (getWeekdays(timing)) return 1;
  const intervalDays = timing.intervalHours / 24;
  return Number.isInteger(intervalDays) ? intervalDays : 2 * intervalDays;
}

/** An anchor that was chosen while the clock was ahead moves back by as much as the clock did. */
function getRewoundAnchorDate(timeline: Timeline, nowMs: number, timeZone: string): string {
  const today = getLocalEpochDay(nowMs, timeZone);
  const changedDay = getLocalEpochDay(Date.parse(timeline.changedAt), timeZone);
  const anchorDay = getAnchorDay(timeline);
  const isMisdated =
    anchorDay > today &&
    (isAheadOfClock(timeline.createdAt, nowMs) || anchorDay >= changedDay - MAX_ANCHOR_AGE_DAYS);
  if (!isMisdated) return timeline.anchorDate;
  const dayCount = Math.max(0, changedDay - today);
  return addDays(timeline.anchorDate, -(dayCount - (dayCount % getPhaseDayCount(timeline))));
}

/** Applies the current timing from now on, in place of the changes dated after now. */
function rewindSchedule(schedule: Schedule, context: SlotContext): Schedule {
  const { nowMs, scheduleTimeZone } = context;
  const isPast = (key: string | null) =>
    key !== null && (findSlot(schedule, key, scheduleTimeZone)?.dueAtMs ?? Infinity) <= nowMs;
  const rewound = {
    ...schedule,
    createdAt: toTimestamp(Math.min(nowMs, Date.parse(schedule.createdAt))),
    archivedAt: schedule.archivedAt && toTimestamp(nowMs),
    lastClosedSlotKey: isPast(schedule.lastClosedSlotKey) ? schedule.lastClosedSlotKey : null,
    movedSlotKeys: schedule.movedSlotKeys.filter(isPast),
    droppedSlotKeys: schedule.droppedSlotKeys.filter(isPast),
  };
  const anchorDate = getRewoundAnchorDate(schedule, nowMs, scheduleTimeZone);
  const timing = { ...getTiming(schedule), anchorDate };
  return reviseSchedule(rewound, { timing, active: schedule.active }, context);
}

const rewindIfAhead = (schedule: Schedule, context: SlotContext): Schedule =>
  isAheadOfClock(schedule.changedAt, context.nowMs)
    ? rewindSchedule(recordRollback(schedule, context), context)
    : schedule;

/** The clock is back: the earlier timeline holds, and changes made since apply from now on. */
function undoRollback(schedule: Schedule, rollback: ClockRollback, context: SlotContext): Schedule {
  const { timeline, detectedAt } = rollback;
  const restored = rewindIfAhead({ ...schedule, ...timeline, clockRollback: null }, context);
  if (restored.archivedAt) return restored;
  if (schedule.archivedAt) return archiveSchedule(restored, context);

  const isRestarted =
    schedule.anchorDate !==
    getRewoundAnchorDate(timeline, Date.parse(detectedAt), context.scheduleTimeZone);
  const anchorDate = isRestarted ? schedule.anchorDate : restored.anchorDate;
  const timing = { ...getTiming(schedule), anchorDate };
  return reviseSchedule(restored, { timing, active: schedule.active }, context);
}

function resolveRollback(schedule: Schedule, context: SlotContext): Schedule {
  const { clockRollback } = schedule;
  const { nowMs } = context;
  if (!clockRollback || !isPlausible(toTimestamp(nowMs))) return schedule;
  const { detectedAt, latestRecordAt } = clockRollback;
  if (!isPlausible(detectedAt) || !isAheadOfClock(latestRecordAt, nowMs)) {
    return undoRollback(schedule, clockRollback, context);
  }
  const isConfirmed = nowMs - Date.parse(detectedAt) > ROLLBACK_CONFIRMATION_MS;
  return isConfirmed ? { ...schedule, clockRollback: null } : schedule;
}

/** A schedule that has only been used at an impossible time starts again at the first possible one. */
function redateCreation(schedule: Schedule, context: SlotContext): Schedule {
  const now = toTimestamp(context.nowMs);
  const lastLog = findLatestLog(context.logIndex.byScheduleId, schedule.id);
  const isMisdated = !isPlausible(schedule.changedAt) && !(lastLog && isPlausible(lastLog.takenAt));
  if (!isMisdated || !isPlausible(now) || schedule.archivedAt) return schedule;
  const withoutSlots = { ...schedule, revisions: [], active: false, createdAt: now };
  return reviseSchedule(withoutSlots, { timing: schedule, active: schedule.active }, context);
}

/** Returns `schedule` itself unless a wrong clock has left something in it to correct. */
export const reconcileWithClock = (schedule: Schedule, context: SlotContext): Schedule =>
  rewindIfAhead(redateCreation(resolveRollback(schedule, context), context), context);

/** Makes a change under a clock that is behind the records reversible. */
export const prepareForChange = (schedule: Schedule, context: SlotContext): Schedule =>
  recordRollback(reconcileWithClock(schedule, context), context);
