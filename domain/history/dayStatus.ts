import groupBy from 'lodash/groupBy';
import times from 'lodash/times';
import uniq from 'lodash/uniq';

import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { SlotStatus, TimeRange } from '../../types/slot';
import { addDays, countDaysBetween, getDateRange, getLocalDate } from '../time/localTime';
import { listTrackedSlots, type SlotContext } from '../schedules/slotStatus';
import { type CompoundFilter, filterSchedules, listTimelineEntries } from './timeline';

/** A day is marked as logged only when nothing on it is overdue, missed or still planned. */
const STATUS_PRECEDENCE: SlotStatus[] = [
  'overdue',
  'missed',
  'due',
  'upcoming',
  'logged',
  'skipped',
  'moved',
];

/** The one status that stands for all `events` of a day. */
export const getDayStatus = (events: readonly { status: SlotStatus }[]): SlotStatus | null =>
  STATUS_PRECEDENCE.find((status) => events.some((event) => event.status === status)) ?? null;

export type DayStatus = { date: LocalDate; status: SlotStatus | null; loggedCompoundIds: string[] };

/** One status for each day from `firstDate` through `lastDate`. A log marks the day it was taken. */
export function listDayStatuses(
  schedules: readonly Schedule[],
  { firstDate, lastDate }: { firstDate: LocalDate; lastDate: LocalDate },
  context: SlotContext,
  filter: CompoundFilter = {},
): DayStatus[] {
  const range = getDateRange(firstDate, lastDate, context.displayTimeZone);
  const entriesByDate = groupBy(
    listTimelineEntries(schedules, range, context, { ...filter, includesUpcoming: true }),
    ({ instantMs }) => getLocalDate(instantMs, context.displayTimeZone),
  );
  return times(countDaysBetween(firstDate, lastDate) + 1, (index) => {
    const date = addDays(firstDate, index);
    const entries = entriesByDate[date] ?? [];
    return {
      date,
      status: getDayStatus(entries),
      loggedCompoundIds: uniq(
        entries.filter(({ status }) => status === 'logged').map(({ compoundId }) => compoundId),
      ),
    };
  });
}

/** An upcoming slot is not due yet, and a moved one counts at its new time. */
export const countsAsPlanned = ({ status }: { status: SlotStatus }): boolean =>
  status !== 'upcoming' && status !== 'moved';

export const countSlots = (slots: readonly { status: SlotStatus }[]) => ({
  loggedCount: slots.filter(({ status }) => status === 'logged').length,
  plannedCount: slots.filter(countsAsPlanned).length,
});

/** Counts the slots in `range`. A log without a slot is in neither count. */
export const countLoggedSlots = (
  schedules: readonly Schedule[],
  range: TimeRange,
  context: SlotContext,
  filter: CompoundFilter = {},
) => countSlots(listTrackedSlots(filterSchedules(schedules, filter), range, context));
