import max from 'lodash/max';
import min from 'lodash/min';

import { MAX_ZONE_DIFFERENCE_MS } from '../../constants/time';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { RecordTime } from '../../types/recordTime';
import type { Schedule } from '../../types/schedule';
import type { Site } from '../../types/site';
import type { TimeRange } from '../../types/slot';
import type { Vial } from '../../types/vial';
import { addDays, getDateRange } from '../time/localTime';
import { countLogs, getFirstTakenAt, getLastTakenAt, listLogs } from '../logs/logGroup';
import type { LogIndex } from '../logs/logIndex';
import { getLogDate } from '../logs/logTimeZone';
import { filterLogs } from '../history/timeline';

export const EXPORT_PRESETS = ['allTime', 'last30Days', 'last90Days', 'lastYear'] as const;
const PRESET_DAY_COUNTS = { last30Days: 30, last90Days: 90, lastYear: 365 };

export type ExportPreset = (typeof EXPORT_PRESETS)[number];
export type ExportFormat = 'csv' | 'pdf' | 'observationCsv';
export type ExportPeriod = { firstDate: LocalDate; lastDate: LocalDate };
/** A null `compoundId` selects every compound. `includesNotes` applies to the PDF only. */
export type ExportFilter = ExportPeriod & { compoundId: string | null; includesNotes?: boolean };

export type ExportRecords = {
  compounds: Compound[];
  schedules: Schedule[];
  sites: Site[];
  vials: Vial[];
};

type LogSource = { logIndex: LogIndex; displayTimeZone: string };

const getRangeAround = (instantMs: number) => ({
  fromMs: instantMs - MAX_ZONE_DIFFERENCE_MS,
  toMs: instantMs + MAX_ZONE_DIFFERENCE_MS,
});

/** After travel, the latest of `logs` can lie past `today`. */
export function getPresetPeriod(
  preset: ExportPreset,
  logs: readonly RecordTime[],
  today: LocalDate,
  displayTimeZone: string,
): ExportPeriod {
  if (preset !== 'allTime') {
    return { firstDate: addDays(today, 1 - PRESET_DAY_COUNTS[preset]), lastDate: today };
  }
  const listDatesNear = (takenAt: string | null): LocalDate[] =>
    takenAt
      ? listLogs(logs, getRangeAround(Date.parse(takenAt))).map((log) =>
          getLogDate(log, displayTimeZone),
        )
      : [];
  return {
    firstDate: min(listDatesNear(getFirstTakenAt(logs))) ?? today,
    lastDate: max([today, ...listDatesNear(getLastTakenAt(logs))]) ?? today,
  };
}

/** The shortest period that covers all of `periods`, of which there must be at least one. */
export const joinPeriods = (periods: ExportPeriod[]): ExportPeriod =>
  periods.reduce((joined, { firstDate, lastDate }) => ({
    firstDate: firstDate < joined.firstDate ? firstDate : joined.firstDate,
    lastDate: lastDate > joined.lastDate ? lastDate : joined.lastDate,
  }));

/** Moves one end of `period`, and the other end with it where the two would cross. */
export function movePeriodEnd(period: ExportPeriod, end: keyof ExportPeriod, date: LocalDate) {
  const nextPeriod = { ...period, [end]: date };
  return nextPeriod.firstDate <= nextPeriod.lastDate
    ? nextPeriod
    : { firstDate: date, lastDate: date };
}

/** Only the logs near either end of the period need their zone looked up. */
function splitPeriod<Item extends RecordTime>(
  logs: readonly Item[],
  { firstDate, lastDate }: ExportPeriod,
  displayTimeZone: string,
) {
  const { fromMs, toMs } = getDateRange(firstDate, lastDate, displayTimeZone);
  const start = getRangeAround(fromMs);
  const end = getRangeAround(toMs);
  const innerRange = { fromMs: start.toMs, toMs: Math.max(start.toMs, end.fromMs) };
  const listEdgeLogs = (range: TimeRange) =>
    listLogs(logs, range).filter((log) => {
      const date = getLogDate(log, displayTimeZone);
      return date >= firstDate && date <= lastDate;
    });
  return {
    innerRange,
    firstLogs: listEdgeLogs(start),
    lastLogs: listEdgeLogs({ fromMs: innerRange.toMs, toMs: end.toMs }),
  };
}

/** `records` are logs, measurements or notes, ordered by `takenAt`. */
export function countInPeriod(
  records: readonly RecordTime[],
  period: ExportPeriod,
  displayTimeZone: string,
): number {
  const { innerRange, firstLogs, lastLogs } = splitPeriod(records, period, displayTimeZone);
  return firstLogs.length + countLogs(records, innerRange) + lastLogs.length;
}

/** The records whose date, in their own zone, is in the period. Oldest first. */
export function listInPeriod<Item extends RecordTime>(
  records: readonly Item[],
  period: ExportPeriod,
  displayTimeZone: string,
): Item[] {
  const { innerRange, firstLogs, lastLogs } = splitPeriod(records, period, displayTimeZone);
  return firstLogs.concat(listLogs(records, innerRange), lastLogs);
}

export const listExportedLogs = (filter: ExportFilter, source: LogSource) =>
  listInPeriod(filterLogs(source, filter), filter, source.displayTimeZone);
