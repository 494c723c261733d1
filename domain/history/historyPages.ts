import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';

import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import { getDateRange, getLocalDate, getLocalEpochDay, getToday } from '../time/localTime';
import { findNthLog, getLastTakenAt } from '../logs/logGroup';
import { takeWhile } from '../schedules/sequence';
import { getSlotDate, iterateSlotsBackward, iterateSlotsFrom } from '../schedules/slots';
import type { SlotContext } from '../schedules/slotStatus';
import {
  type CompoundFilter,
  filterLogs,
  filterSchedules,
  listDayEntries,
  listTimelineEntries,
  type TimelineEntry,
} from './timeline';

/** Precedes every record. */
const EARLIEST_INSTANT_MS = Date.UTC(1900, 0);

export type HistoryQuery = CompoundFilter & {
  /** The first day of the list. Null starts at the latest entry. */
  selectedDate: LocalDate | null;
  entryCount: number;
};

export type HistoryDay = { date: LocalDate; entries: TimelineEntry[] };

/**
 * The latest instant from which the logs, or the slots of one schedule, number `entryCount` before
 * `toMs`. Undefined where none has that many. Counting records and not days keeps a page the same
 * size across any gap.
 */
function findPageStartMs(
  schedules: readonly Schedule[],
  toMs: number,
  query: HistoryQuery,
  context: SlotContext,
): number | undefined {
  const { entryCount } = query;
  const log = findNthLog(filterLogs(context, query), entryCount, 'before', toMs);
  const lastDay = getLocalEpochDay(Math.min(toMs - 1, context.nowMs), context.scheduleTimeZone);
  const slots = filterSchedules(schedules, query).map(
    (schedule) =>
      takeWhile(
        iterateSlotsBackward(schedule, lastDay, context),
        (slot, index) => index < entryCount && slot.dueAtMs >= Date.parse(schedule.createdAt),
      )[entryCount - 1],
  );
  return max([log && Date.parse(log.takenAt), ...slots.map((slot) => slot?.dueAtMs)]);
}

/** The end of today, or of the latest log or skipped slot where that is dated later. */
function getHistoryEndMs(query: HistoryQuery, context: SlotContext): number {
  const today = getToday(context);
  const skippedDates = [...context.skippedSlotIds].map((slotId) =>
    getSlotDate(slotId.slice(slotId.lastIndexOf('/') + 1)),
  );
  const { toMs } = getDateRange(
    today,
    max([today, ...skippedDates]) ?? today,
    context.displayTimeZone,
  );
  const lastTakenAt = getLastTakenAt(filterLogs(context, query));
  return lastTakenAt ? Math.max(toMs, Date.parse(lastTakenAt) + 1) : toMs;
}

/**
 * The days that hold about `entryCount` entries, newest first. The selected day always leads, with
 * its upcoming slots, even where it is empty.
 */
export function listHistoryDays(
  schedules: readonly Schedule[],
  query: HistoryQuery,
  context: SlotContext,
): { days: HistoryDay[]; hasOlderEntries: boolean } {
  const { selectedDate, compoundId } = query;
  const days: HistoryDay[] = [];
  let toMs = getHistoryEndMs(query, context);

  if (selectedDate) {
    const range = getDateRange(selectedDate, selectedDate, context.displayTimeZone);
    const entries = listDayEntries(schedules, selectedDate, context, { compoundId }).reverse();
    days.push({ date: selectedDate, entries });
    toMs = Math.min(toMs, range.fromMs);
  }

  const pageStartMs = findPageStartMs(schedules, toMs, query, context);
  const range = { fromMs: pageStartMs ?? EARLIEST_INSTANT_MS, toMs };
  const entriesByDate = groupBy(
    listTimelineEntries(schedules, range, context, { compoundId }).reverse(),
    ({ instantMs }) => getLocalDate(instantMs, context.displayTimeZone),
  );
  return {
    days: [...days, ...Object.entries(entriesByDate).map(([date, entries]) => ({ date, entries }))],
    hasOlderEntries: pageStartMs !== undefined,
  };
}

/** The day about `entryCount` entries after `selectedDate`. Null where that reaches today. */
export function findNewerDate(
  schedules: readonly Schedule[],
  query: HistoryQuery & { selectedDate: LocalDate },
  context: SlotContext,
): LocalDate | null {
  const { selectedDate, entryCount } = query;
  const { nowMs, displayTimeZone } = context;
  const fromMs = getDateRange(selectedDate, selectedDate, displayTimeZone).toMs;
  const log = findNthLog(filterLogs(context, query), entryCount, 'from', fromMs);
  const slots = filterSchedules(schedules, query).map(
    (schedule) =>
      takeWhile(
        iterateSlotsFrom(schedule, Math.max(fromMs, Date.parse(schedule.createdAt)), context),
        (_slot, index) => index < entryCount,
      )[entryCount - 1],
  );
  const instantMs = min([log && Date.parse(log.takenAt), ...slots.map((slot) => slot?.dueAtMs)]);
  const date = getLocalDate(instantMs ?? nowMs, displayTimeZone);
  return date < getLocalDate(nowMs, displayTimeZone) ? date : null;
}
