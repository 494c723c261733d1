import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import min from 'lodash/min';

import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Observation } from '../../types/observation';
import type { RecordTime } from '../../types/recordTime';
import type { Schedule } from '../../types/schedule';
import type { TimeRange } from '../../types/slot';
import { getDateRange, getLocalDate, getLocalEpochDay, getToday } from '../time/localTime';
import { findNthLog, getLastTakenAt } from '../logs/logGroup';
import { takeWhile } from '../schedules/sequence';
import {
  getSlotDate,
  iterateSlotsBackward,
  iterateSlotsFrom,
  parseSlotId,
} from '../schedules/slots';
import type { SlotContext } from '../schedules/slotStatus';
import { listPlanChangeEntries } from './planChangeEntries';
import {
  addObservationEntries,
  type CompoundFilter,
  filterLogs,
  filterSchedules,
  type HistoryEntry,
  listDayEntries,
  listTimelineEntries,
} from './timeline';

/** Precedes every record. */
const EARLIEST_INSTANT_MS = Date.UTC(1900, 0);

export type HistoryQuery = CompoundFilter & {
  /** The first day of the list. Null starts at the latest entry. */
  selectedDate: LocalDate | null;
  entryCount: number;
  /** Oldest first. They belong to no compound, so a `compoundId` leaves them out. */
  observations?: readonly Observation[];
  /** Those whose plan changes are listed. */
  compounds?: readonly Compound[];
};

export type HistoryDay = { date: LocalDate; entries: HistoryEntry[] };
export type HistoryPage = { days: HistoryDay[]; hasOlderEntries: boolean };

const filterObservations = ({ compoundId, observations = [] }: HistoryQuery) =>
  compoundId ? [] : observations;

const listRecordGroups = (query: HistoryQuery, context: SlotContext): (readonly RecordTime[])[] => [
  filterLogs(context, query),
  filterObservations(query),
];

const getInstantMs = (record: RecordTime | undefined) => record && Date.parse(record.takenAt);

/** Turns `entries`, earliest first, into days and entries that are newest first. */
export function groupByDay(entries: HistoryEntry[], timeZone: string): HistoryDay[] {
  const entriesByDate = groupBy([...entries].reverse(), ({ instantMs }) =>
    getLocalDate(instantMs, timeZone),
  );
  return Object.entries(entriesByDate).map(([date, dayEntries]) => ({ date, entries: dayEntries }));
}

/**
 * The latest instant from which the logs, the observations or the slots of one schedule number
 * `entryCount` before `toMs`. Undefined where none has that many. Counting records and not days
 * keeps a page the same size across any gap.
 */
function findPageStartMs(
  schedules: readonly Schedule[],
  toMs: number,
  query: HistoryQuery,
  context: SlotContext,
): number | undefined {
  const { entryCount } = query;
  const records = listRecordGroups(query, context).map((group) =>
    findNthLog(group, entryCount, 'before', toMs),
  );
  const lastDay = getLocalEpochDay(Math.min(toMs - 1, context.nowMs), context.scheduleTimeZone);
  const slots = filterSchedules(schedules, query).map(
    (schedule) =>
      takeWhile(
        iterateSlotsBackward(schedule, lastDay, context),
        (slot, index) => index < entryCount && slot.dueAtMs >= Date.parse(schedule.createdAt),
      )[entryCount - 1],
  );
  return max([...records.map(getInstantMs), ...slots.map((slot) => slot?.dueAtMs)]);
}

/** The end of today, or of the latest record or skipped slot where that is dated later. */
function getHistoryEndMs(query: HistoryQuery, context: SlotContext): number {
  const today = getToday(context);
  const skippedDates = [...context.skippedSlotIds].map((slotId) =>
    getSlotDate(parseSlotId(slotId).slotKey),
  );
  const { toMs } = getDateRange(
    today,
    max([today, ...skippedDates]) ?? today,
    context.displayTimeZone,
  );
  const lastTakenAt = max(listRecordGroups(query, context).map(getLastTakenAt).filter(Boolean));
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
): HistoryPage {
  const { selectedDate, compoundId } = query;
  const compounds = (query.compounds ?? []).filter(({ id }) => !compoundId || id === compoundId);
  const addOtherEntries = (entries: HistoryEntry[], range: TimeRange) =>
    addObservationEntries(
      [...listPlanChangeEntries(compounds, range, context.displayTimeZone), ...entries],
      filterObservations(query),
      range,
    );
  const days: HistoryDay[] = [];
  let toMs = getHistoryEndMs(query, context);

  if (selectedDate) {
    const range = getDateRange(selectedDate, selectedDate, context.displayTimeZone);
    const entries = listDayEntries(schedules, selectedDate, context, { compoundId });
    days.push({
      date: selectedDate,
      entries: addOtherEntries(entries, range).reverse(),
    });
    toMs = Math.min(toMs, range.fromMs);
  }

  const pageStartMs = findPageStartMs(schedules, toMs, query, context);
  const range = { fromMs: pageStartMs ?? EARLIEST_INSTANT_MS, toMs };
  const entries = addOtherEntries(
    listTimelineEntries(schedules, range, context, { compoundId }),
    range,
  );
  return {
    days: [...days, ...groupByDay(entries, context.displayTimeZone)],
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
  const records = listRecordGroups(query, context).map((group) =>
    findNthLog(group, entryCount, 'from', fromMs),
  );
  const slots = filterSchedules(schedules, query).map(
    (schedule) =>
      takeWhile(
        iterateSlotsFrom(schedule, Math.max(fromMs, Date.parse(schedule.createdAt)), context),
        (_slot, index) => index < entryCount,
      )[entryCount - 1],
  );
  const instantMs = min([...records.map(getInstantMs), ...slots.map((slot) => slot?.dueAtMs)]);
  const date = getLocalDate(instantMs ?? nowMs, displayTimeZone);
  return date < getLocalDate(nowMs, displayTimeZone) ? date : null;
}
