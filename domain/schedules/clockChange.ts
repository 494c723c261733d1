// A clock that has gone back was wrong either before or after, and the records cannot tell which.
// So a schedule works from the new time at once, and keeps its earlier timeline until that is known.

import { DAY_MS } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { Schedule, Timing } from '../../types/schedule';
import { findLatestLog } from '../logs/logIndex';
import { omitKeys } from '../records/omitKeys';
import { addDays, getLocalEpochDay, toTimestamp } from '../time/localTime';
import { isAheadOfClock } from './recentLog';
import { archiveSchedule, reviseSchedule } from './scheduleRevision';
import { isSlotPast } from './slots';
import type { SlotContext } from './slotStatus';
import { getAnchorDay, getTiming, getWeekdays } from './timing';

/** Precedes the first release, so only a wrong clock shows an earlier time. */
const EARLIEST_PLAUSIBLE_TIME = '2026-07-01T00:00:00.000Z';
/** The reverse of a shorter jump cannot be told from time that passed while the app was closed. */
const MIN_JUMP_MS = 28 * DAY_MS;
/** A clock that has run this long since a jump is taken to be right. */
const JUMP_CONFIRMATION_MS = 7 * DAY_MS;
/** An anchor this close before a change may have been chosen under the same wrong clock. */
const MAX_ANCHOR_AGE_DAYS = 30;
const EASTERNMOST_TIME_ZONE = 'Pacific/Kiritimati';

type ClockJump = NonNullable<Schedule['clockJump']>;

const isPlausible = (timestamp: string): boolean => timestamp >= EARLIEST_PLAUSIBLE_TIME;

const isFarAhead = (timestamp: string, nowMs: number): boolean =>
  Date.parse(timestamp) - nowMs > MIN_JUMP_MS;

const getTimeline = (schedule: Schedule): ClockJump['timeline'] =>
  omitKeys(schedule, [
    'id',
    'compoundId',
    'clockJump',
    'earlierTimeZones',
    'notificationIds',
    'updatedAt',
  ]);

/** With a passed anchor, such a timing would have no slot for months, or none at all. */
const isSparse = (timing: Timing): boolean =>
  timing.longInterval !== null || timing.frequency === 'once';

/** The days that put the anchor at least as far from now as it was from the last change. */
const countJumpDays = ({ changedAt }: Schedule, nowMs: number): number =>
  Math.ceil((nowMs - Date.parse(changedAt)) / DAY_MS);

/** The days by which an anchor can move without changing the weekday or time of a slot. */
function getPhaseDayCount(timing: Timing): number {
  if (getWeekdays(timing)) return 1;
  const intervalDays = timing.intervalHours / 24;
  return Number.isInteger(intervalDays) ? intervalDays : 2 * intervalDays;
}

/** An anchor that was chosen while the clock was ahead moves back by as much as the clock did. */
function getRewoundAnchorDate(schedule: Schedule, context: SlotContext): LocalDate {
  const { nowMs, scheduleTimeZone } = context;
  const today = getLocalEpochDay(nowMs, scheduleTimeZone);
  const changedDay = getLocalEpochDay(Date.parse(schedule.changedAt), scheduleTimeZone);
  const anchorDay = getAnchorDay(schedule);
  const isMisdated =
    anchorDay > today &&
    (isAheadOfClock(schedule.createdAt, nowMs) || anchorDay >= changedDay - MAX_ANCHOR_AGE_DAYS);
  if (!isMisdated) return schedule.anchorDate;
  if (isSparse(schedule)) {
    return addDays(schedule.anchorDate, Math.min(0, countJumpDays(schedule, nowMs)));
  }
  const dayCount = Math.max(0, changedDay - today);
  const phaseDayCount = getPhaseDayCount(schedule);
  // Rounding down would put the next slot further off than the user chose.
  return addDays(schedule.anchorDate, -Math.ceil(dayCount / phaseDayCount) * phaseDayCount);
}

/** The timing of `schedule` with its anchor on `anchorDate`, and the dates that go with that. */
function moveAnchor(schedule: Schedule, anchorDate: LocalDate): Timing {
  const { weekCycle, frequency, endDate } = schedule;
  const movesCycle = weekCycle !== null && weekCycle.startDate === schedule.anchorDate;
  return {
    ...getTiming(schedule),
    anchorDate,
    weekCycle: movesCycle ? { ...weekCycle, startDate: anchorDate } : weekCycle,
    startLog: anchorDate === schedule.anchorDate ? schedule.startLog : null,
    endDate: frequency === 'once' ? anchorDate : endDate,
  };
}

/** Keeps the timeline where the clock has gone far behind the schedule's records. */
function recordBackwardJump(schedule: Schedule, context: SlotContext): Schedule {
  const takenAt = findLatestLog(context.logIndex.byCompoundId, schedule.compoundId)?.takenAt ?? '';
  const latestRecordAt = takenAt > schedule.changedAt ? takenAt : schedule.changedAt;
  if (!isFarAhead(schedule.clockJump?.detectedAt ?? latestRecordAt, context.nowMs)) return schedule;
  const clockJump = {
    detectedAt: toTimestamp(context.nowMs),
    anchorDate: getRewoundAnchorDate(schedule, context),
    latestRecordAt,
    timeline: getTimeline(schedule),
  };
  return { ...schedule, clockJump };
}

/** Applies the current timing from now on, in place of any changes that are dated after now. */
function rewindSchedule(schedule: Schedule, context: SlotContext): Schedule {
  const { nowMs } = context;
  if (!isAheadOfClock(schedule.changedAt, nowMs)) return schedule;

  const isPast = (key: string) => isSlotPast(schedule, key, context);
  // A flight west can make a slot upcoming again after it was moved under a correct clock.
  const isPastSomewhere = (key: string) =>
    isSlotPast(schedule, key, { ...context, scheduleTimeZone: EASTERNMOST_TIME_ZONE });
  const rewound = {
    ...recordBackwardJump(schedule, context),
    createdAt: toTimestamp(Math.min(nowMs, Date.parse(schedule.createdAt))),
    archivedAt: schedule.archivedAt && toTimestamp(nowMs),
    earlierTimeZones: schedule.earlierTimeZones.map((entry) =>
      isAheadOfClock(entry.until, nowMs) && isPlausible(toTimestamp(nowMs))
        ? { ...entry, until: toTimestamp(nowMs) }
        : entry,
    ),
    closedSlotKeys: schedule.closedSlotKeys.filter(isPast),
    movedSlotKeys: schedule.movedSlotKeys.filter(isPastSomewhere),
    droppedSlotKeys: schedule.droppedSlotKeys.filter(isPast),
  };
  const timing = moveAnchor(schedule, getRewoundAnchorDate(schedule, context));
  return reviseSchedule(rewound, { timing, active: schedule.active }, context);
}

/** The timeline from before `jump` holds again, and the changes made since apply from now on. */
function restoreTimeline(schedule: Schedule, jump: ClockJump, context: SlotContext): Schedule {
  const restored = rewindSchedule({ ...schedule, ...jump.timeline, clockJump: null }, context);
  if (restored.archivedAt) return restored;
  if (schedule.archivedAt) return archiveSchedule(restored, context);

  const isRestarted = schedule.anchorDate !== jump.anchorDate;
  const anchorDate = isRestarted ? getRewoundAnchorDate(schedule, context) : restored.anchorDate;
  const timing = moveAnchor(schedule, anchorDate);
  return reviseSchedule(restored, { timing, active: schedule.active }, context);
}

/** Returns to the other timeline where the clock has, and discards it after `JUMP_CONFIRMATION_MS`. */
function resolveJump(schedule: Schedule, context: SlotContext): Schedule {
  const { clockJump: jump } = schedule;
  const { nowMs } = context;
  const detectedAt = toTimestamp(nowMs);
  if (!jump || !isPlausible(detectedAt)) return schedule;
  if (!isPlausible(jump.detectedAt)) return restoreTimeline(schedule, jump, context);

  const wasBackward = jump.latestRecordAt > jump.detectedAt;
  const isReversed =
    !isAheadOfClock(jump.latestRecordAt, nowMs) &&
    (wasBackward || isFarAhead(jump.detectedAt, nowMs));
  if (!isReversed) {
    const isConfirmed = nowMs - Date.parse(jump.detectedAt) > JUMP_CONFIRMATION_MS;
    return isConfirmed ? { ...schedule, clockJump: null } : schedule;
  }

  // This jump may be the wrong one, so the timeline that it leaves is kept in turn.
  const restored = restoreTimeline(schedule, jump, context);
  const clockJump = {
    detectedAt,
    anchorDate: restored.anchorDate,
    latestRecordAt: schedule.changedAt,
    timeline: getTimeline(schedule),
  };
  return { ...restored, clockJump };
}

/** A schedule that has only been used at an impossible time starts again at the first possible one. */
function redateCreation(schedule: Schedule, context: SlotContext): Schedule {
  const now = toTimestamp(context.nowMs);
  const lastLog = findLatestLog(context.logIndex.byScheduleId, schedule.id);
  const isMisdated = !isPlausible(schedule.changedAt) && !(lastLog && isPlausible(lastLog.takenAt));
  if (!isMisdated || !isPlausible(now) || schedule.archivedAt) return schedule;
  const withoutSlots = { ...schedule, revisions: [], active: false, createdAt: now };
  const dayCount = isPlausible(schedule.anchorDate) ? 0 : countJumpDays(schedule, context.nowMs);
  const phaseDayCount = isSparse(schedule) ? 1 : getPhaseDayCount(schedule);
  const movesAnchor = isSparse(schedule) || schedule.weekCycle !== null;
  const anchorDate = addDays(
    schedule.anchorDate,
    movesAnchor ? dayCount - (dayCount % phaseDayCount) : 0,
  );
  const timing = moveAnchor(schedule, anchorDate);
  return reviseSchedule(withoutSlots, { timing, active: schedule.active }, context);
}

/** Returns `schedule` itself unless a wrong clock has left something in it to correct. */
export const reconcileWithClock = (schedule: Schedule, context: SlotContext): Schedule =>
  rewindSchedule(redateCreation(resolveJump(schedule, context), context), context);

/** Makes a change under a clock that is behind the records reversible. */
export const prepareForChange = (schedule: Schedule, context: SlotContext): Schedule =>
  recordBackwardJump(reconcileWithClock(schedule, context), context);
