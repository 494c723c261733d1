import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Site } from '../../types/site';
import type { Vial } from '../../types/vial';
import { addDays, getDateRange, getLocalDate } from '../time/localTime';
import {
  countLogs,
  getFirstTakenAt,
  getLastTakenAt,
  listLogs,
  type LogGroup,
} from '../logs/logGroup';
import type { LogIndex } from '../logs/logIndex';
import { filterLogs } from '../history/timeline';

export const EXPORT_PRESETS = ['allTime', 'last30Days', 'last90Days', 'lastYear'] as const;
const PRESET_DAY_COUNTS = { last30Days: 30, last90Days: 90, lastYear: 365 };

export type ExportPreset = (typeof EXPORT_PRESETS)[number];
export type ExportFormat = 'csv' | 'pdf';
export type ExportPeriod = { firstDate: LocalDate; lastDate: LocalDate };
/** A null `compoundId` selects every compound. */
export type ExportFilter = ExportPeriod & { compoundId: string | null };

export type ExportRecords = {
  compounds: Compound[];
  schedules: Schedule[];
  sites: Site[];
  vials: Vial[];
};

type LogSource = { logIndex: LogIndex; displayTimeZone: string };

/** After travel, the latest of `logs` can lie past `today`. */
export function getPresetPeriod(
  preset: ExportPreset,
  logs: LogGroup,
  today: LocalDate,
  displayTimeZone: string,
): ExportPeriod {
  if (preset !== 'allTime') {
    return { firstDate: addDays(today, 1 - PRESET_DAY_COUNTS[preset]), lastDate: today };
  }
  const getLogDate = (takenAt: string | null) =>
    takenAt ? getLocalDate(Date.parse(takenAt), displayTimeZone) : today;
  const lastLogDate = getLogDate(getLastTakenAt(logs));
  return {
    firstDate: getLogDate(getFirstTakenAt(logs)),
    lastDate: lastLogDate > today ? lastLogDate : today,
  };
}

/** Moves one end of `period`, and the other end with it where the two would cross. */
export function movePeriodEnd(period: ExportPeriod, end: keyof ExportPeriod, date: LocalDate) {
  const nextPeriod = { ...period, [end]: date };
  return nextPeriod.firstDate <= nextPeriod.lastDate
    ? nextPeriod
    : { firstDate: date, lastDate: date };
}

const getPeriodRange = ({ firstDate, lastDate }: ExportPeriod, { displayTimeZone }: LogSource) =>
  getDateRange(firstDate, lastDate, displayTimeZone);

export const countExportedLogs = (filter: ExportFilter, source: LogSource): number =>
  countLogs(filterLogs(source, filter), getPeriodRange(filter, source));

/** Oldest first. */
export const listExportedLogs = (filter: ExportFilter, source: LogSource) =>
  listLogs(filterLogs(source, filter), getPeriodRange(filter, source));
