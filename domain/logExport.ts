import type { Compound } from '../types/compound';
import type { LocalDate } from '../types/fields';
import type { InjectionLog } from '../types/injectionLog';
import type { Schedule } from '../types/schedule';
import type { Site } from '../types/site';
import type { Vial } from '../types/vial';
import { addDays, getDateRange, getLocalDate } from './localTime';
import { countLogsBefore, type LogIndex, sliceLogs } from './logIndex';
import { filterLogs } from './timeline';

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

type LogSource = { logIndex: LogIndex; timeZone: string };

/** `logs` must be ordered by `takenAt`. After travel, the latest of them can lie past `today`. */
export function getPresetPeriod(
  preset: ExportPreset,
  logs: readonly InjectionLog[],
  today: LocalDate,
  timeZone: string,
): ExportPeriod {
  if (preset !== 'allTime') {
    return { firstDate: addDays(today, 1 - PRESET_DAY_COUNTS[preset]), lastDate: today };
  }
  const getLogDate = (log?: InjectionLog) =>
    log ? getLocalDate(Date.parse(log.takenAt), timeZone) : today;
  const lastLogDate = getLogDate(logs.at(-1));
  return { firstDate: getLogDate(logs[0]), lastDate: lastLogDate > today ? lastLogDate : today };
}

/** Moves one end of `period`, and the other end with it where the two would cross. */
export function movePeriodEnd(period: ExportPeriod, end: keyof ExportPeriod, date: LocalDate) {
  const nextPeriod = { ...period, [end]: date };
  return nextPeriod.firstDate <= nextPeriod.lastDate
    ? nextPeriod
    : { firstDate: date, lastDate: date };
}

export function countExportedLogs(filter: ExportFilter, { logIndex, timeZone }: LogSource): number {
  const logs = filterLogs({ logIndex }, filter);
  const { fromMs, toMs } = getDateRange(filter.firstDate, filter.lastDate, timeZone);
  return countLogsBefore(logs, toMs) - countLogsBefore(logs, fromMs);
}

/** Oldest first. */
export const listExportedLogs = (filter: ExportFilter, { logIndex, timeZone }: LogSource) =>
  sliceLogs(
    filterLogs({ logIndex }, filter),
    getDateRange(filter.firstDate, filter.lastDate, timeZone),
  );
