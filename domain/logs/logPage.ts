import once from 'lodash/once';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import type { InjectionLog } from '../../types/injectionLog';

/** The fields that logs are grouped by, each with the field that orders its groups. */
const SORT_FIELDS = {
  compoundId: 'takenAt',
  siteId: 'takenAt',
  vialId: 'takenAt',
  scheduleId: 'slotKey',
} as const;

export type GroupField = keyof typeof SORT_FIELDS;

/** The logs of one page whose `field` is `id`. */
type SegmentSummary = {
  field: GroupField;
  id: string;
  logCount: number;
  /** The lowest and highest value of the group's sort field. */
  firstKey: string;
  lastKey: string;
  volumeHundredths: number;
  lastVolumeHundredths: number;
};

/** Answers most questions about a page without its logs, so that old pages are never parsed. */
export type LogPageSummary = { joinedIds: string; segments: SegmentSummary[] };

export type LogSegment = SegmentSummary & { getLogs(): readonly InjectionLog[] };

/** The logs of one storage key. */
export type LogPage = {
  summary: LogPageSummary;
  segments: LogSegment[];
  getLogs(): readonly InjectionLog[];
};

/** By page number. */
export type LogPages = ReadonlyMap<number, LogPage>;

/** A log's `volumeMl` is already a whole number of hundredths. */
const getVolumeHundredths = (log?: InjectionLog): number => Math.round((log?.volumeMl ?? 0) * 100);

const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Oldest first. Logs taken at the same time keep the order in which they were created. */
export const compareLogs = (first: InjectionLog, second: InjectionLog): number =>
  compareText(first.takenAt, second.takenAt) || compareText(first.createdAt, second.createdAt);

function selectSegmentLogs(logs: readonly InjectionLog[], field: GroupField, id: string) {
  const sortField = SORT_FIELDS[field];
  return logs
    .filter((log) => log[field] === id)
    .sort((first, second) => compareText(first[sortField] ?? '', second[sortField] ?? ''));
}

function summarizeSegments(logs: readonly InjectionLog[], field: GroupField): SegmentSummary[] {
  const ids = uniq(logs.map((log) => log[field])).filter((id) => id !== null);
  return ids.map((id) => {
    const segmentLogs = selectSegmentLogs(logs, field, id);
    return {
      field,
      id,
      logCount: segmentLogs.length,
      firstKey: segmentLogs[0]?.[SORT_FIELDS[field]] ?? '',
      lastKey: segmentLogs.at(-1)?.[SORT_FIELDS[field]] ?? '',
      volumeHundredths: sumBy(segmentLogs, getVolumeHundredths),
      lastVolumeHundredths: getVolumeHundredths(segmentLogs.at(-1)),
    };
  });
}

/** `parseLogs` runs at most once, when a log of the page is first needed. */
export function createLazyLogPage(
  summary: LogPageSummary,
  parseLogs: () => readonly InjectionLog[],
): LogPage {
  const getLogs = once(parseLogs);
  const segments = summary.segments.map((segment) => ({
    ...segment,
    getLogs: once(() => selectSegmentLogs(getLogs(), segment.field, segment.id)),
  }));
  return { summary, segments, getLogs };
}

export function createLogPage(logs: readonly InjectionLog[]): LogPage {
  const fields = Object.keys(SORT_FIELDS) as GroupField[];
  const summary = {
    joinedIds: logs.map(({ id }) => id).join(),
    segments: fields.flatMap((field) => summarizeSegments(logs, field)),
  };
  return createLazyLogPage(summary, () => logs);
}

/** The page that holds the log with `logId`, and that log. */
export function locateLog(pages: LogPages, logId: string) {
  for (const [pageNumber, page] of pages) {
    const log =
      page.summary.joinedIds.includes(logId) && page.getLogs().find(({ id }) => id === logId);
    if (log) return { pageNumber, page, log };
  }
  return null;
}

/** Replaces a log in the page it was first written to, or removes it if `replacement` is null. */
export function replaceLog(pages: LogPages, logId: string, replacement: InjectionLog | null) {
  const location = locateLog(pages, logId);
  if (!location) return pages;
  const logs = location.page
    .getLogs()
    .flatMap((log) => (log.id === logId ? (replacement ?? []) : log));
  return new Map(pages).set(location.pageNumber, createLogPage(logs));
}
