import isEqual from 'lodash/isEqual';

import type { Compound, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Revision } from '../../types/schedule';
import { findPlannedAmount, isSameAmount } from '../compounds/plannedAmounts';
import { omitKeys } from '../records/omitKeys';
import { getTiming } from '../schedules/timing';

/** A due slot, or a log of a routine that had none. */
export type PlanEvent = {
  date: LocalDate;
  /** Null for an unscheduled log. */
  revision: Revision | null;
  isPlanned: boolean;
  isLogged: boolean;
  /** The last slot before a pause. */
  precedesPause: boolean;
};

/** Consecutive events with one frequency and one planned amount. */
export type PlanPeriod = {
  firstDate: LocalDate;
  lastDate: LocalDate;
  revision: Revision | null;
  plannedAmount: PlannedAmount | null;
  plannedCount: number;
  loggedCount: number;
  isFollowedByPause: boolean;
};

/** The report prints times of day only for several a day, so no other time starts a period. */
const getPrintedFields = (revision: Revision | null) =>
  revision && {
    ...omitKeys(getTiming(revision), [
      'anchorDate',
      'startLog',
      'endDate',
      'weekdayTimes',
      'advanceReminderDayCount',
    ]),
    weekCycle: revision.weekCycle && omitKeys(revision.weekCycle, ['startDate']),
    reminderTime: revision.extraReminderTimes.length > 0 && revision.reminderTime,
  };

const hasSameFrequency = (first: Revision | null, second: Revision | null): boolean =>
  first === second || isEqual(getPrintedFields(first), getPrintedFields(second));

/** `events` must be in order of date. */
export function listPlanPeriods(compound: Compound, events: PlanEvent[]): PlanPeriod[] {
  const periods: PlanPeriod[] = [];
  for (const { date, revision, isPlanned, isLogged, precedesPause } of events) {
    const plannedAmount = findPlannedAmount(compound, date);
    const lastPeriod = periods.at(-1);
    const continuesPeriod =
      lastPeriod?.isFollowedByPause === false &&
      isSameAmount(lastPeriod.plannedAmount, plannedAmount) &&
      hasSameFrequency(lastPeriod.revision, revision);
    const { firstDate, plannedCount, loggedCount } = continuesPeriod
      ? lastPeriod
      : { firstDate: date, plannedCount: 0, loggedCount: 0 };
    if (continuesPeriod) periods.pop();
    periods.push({
      firstDate,
      lastDate: date,
      revision,
      plannedAmount,
      plannedCount: plannedCount + Number(isPlanned),
      loggedCount: loggedCount + Number(isPlanned && isLogged),
      isFollowedByPause: precedesPause,
    });
  }
  return periods;
}
