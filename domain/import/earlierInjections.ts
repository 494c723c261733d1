import min from 'lodash/min';
import minBy from 'lodash/minBy';
import range from 'lodash/range';

import { DAY_MS, DAYS_PER_WEEK, UNKNOWN_TIME } from '../../constants/time';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule, Timing } from '../../types/schedule';
import { countLogs } from '../logs/logGroup';
import { getLogGroup } from '../logs/logIndex';
import { getSlotDay } from '../schedules/slots';
import { iterateCurrentSlots, type SlotContext } from '../schedules/slotStatus';
import { createFixedDays, getCoveringGapMs, listOccurrences } from '../schedules/timing';
import {
  addDays,
  getLocalEpochDay,
  resolveLocalTime,
  toEpochDay,
  toLocalDate,
  toTimestamp,
} from '../time/localTime';
import { toUnknownTime } from './cells/rowTime';
import { createBareLog } from './matching/importedLog';

/** `index` is 1 for the second injection of a day. */
export type EarlierDate = { key: string; date: LocalDate; index: number };

export type EarlierInjections = Pick<
  InjectionLog,
  'compoundId' | 'amountText' | 'amountMg' | 'unit'
> & {
  dates: LocalDate[];
};

/** The day of the first slot that History shows for `schedule`. From then on it has its own slots. */
function findFirstSlotDay(schedule: Schedule, context: SlotContext): number {
  const slots = iterateCurrentSlots(schedule, {
    ...context,
    nowMs: Date.parse(schedule.createdAt),
  });
  const { value: slot } = slots.next();
  return slot ? getSlotDay(slot.key) : Infinity;
}

/** `timing` with its cycles begun by `firstDay`, because a cycle has no phase before its start. */
function extendBackward(timing: Timing, firstDay: number): Timing {
  const { cycle, weekCycle, anchorDate } = timing;
  const moveBack = (date: LocalDate, periodDayCount: number) =>
    addDays(date, -Math.ceil((toEpochDay(date) - firstDay) / periodDayCount) * periodDayCount);
  return {
    ...timing,
    anchorDate: cycle ? moveBack(anchorDate, cycle.onDayCount + cycle.offDayCount) : anchorDate,
    weekCycle: weekCycle && {
      ...weekCycle,
      startDate: moveBack(
        weekCycle.startDate,
        (weekCycle.onWeekCount + weekCycle.offWeekCount) * DAYS_PER_WEEK,
      ),
    },
  };
}

/**
 * The dates from `firstDate` on that the earliest timing of a compound's `schedules` would have
 * had before it began, latest first, without those that already have an entry nearby.
 */
export function listEarlierDates(
  schedules: Schedule[],
  firstDate: LocalDate,
  context: SlotContext,
) {
  const firstSchedule = minBy(schedules, 'createdAt');
  if (!firstSchedule) return [];
  const { nowMs, displayTimeZone, logIndex } = context;
  const firstDay = toEpochDay(firstDate);
  const timing = extendBackward(firstSchedule.revisions[0] ?? firstSchedule, firstDay);
  if (timing.frequency === 'once') return [];
  const { isPlanned } = createFixedDays(timing);
  const today = getLocalEpochDay(nowMs, displayTimeZone);
  const endDay = min(schedules.map((schedule) => findFirstSlotDay(schedule, context))) ?? today;

  const logs = getLogGroup(logIndex.byCompoundId, firstSchedule.compoundId);
  const halfGapMs = Math.max(getCoveringGapMs(timing), DAY_MS) / 2;
  return range(firstDay, Math.min(endDay, today), 1)
    .filter(isPlanned)
    .reverse()
    .flatMap((epochDay): EarlierDate[] => {
      const occurrences = listOccurrences(timing, epochDay);
      const date = toLocalDate(epochDay);
      const noonMs = resolveLocalTime(date, UNKNOWN_TIME, displayTimeZone);
      const logCount = countLogs(logs, { fromMs: noonMs - halfGapMs, toMs: noonMs + halfGapMs });
      return range(logCount, occurrences.length, 1).map((index) => ({
        key: `${date}#${index}`,
        date,
        index,
      }));
    });
}

/** Today's concentration may not have been that of the time, so the logs have no volume. */
export function createEarlierLogs(
  { dates, ...amount }: EarlierInjections,
  moment: { nowMs: number; timeZone: string },
  generateId: () => string,
): InjectionLog[] {
  const timestamp = toTimestamp(moment.nowMs);
  return [...dates].sort().map((date) => ({
    ...createBareLog(generateId(), timestamp),
    ...amount,
    ...toUnknownTime(date, moment),
  }));
}
