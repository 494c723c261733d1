import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';

import type { Measurement } from '../../types/measurement';
import type { RecordTime } from '../../types/recordTime';
import {
  type InjectionTiming,
  listInjectionTimings,
  type TimingSource,
} from '../measurements/injectionTiming';
import type { Report } from './report';

/** The lines of text that fit a US Letter page besides its header, headings and footnotes. */
const PAGE_LINE_COUNT = 37;
/** A row of two charts without their bands. Each band adds a line, and its legend another. */
const CHART_ROW_LINE_COUNT = 8;
const CHARTS_PER_ROW = 2;
const MAX_CHART_ROW_COUNT = 2;
/** What the charts leave to the results, if there are any. */
const MIN_RESULT_LINE_COUNT = 7;
/** A routine's name and details, and the space around them. */
const MIN_ROUTINE_LINE_COUNT = 4;
const MAX_CHANGE_COUNT = 4;
/** More would let a daily weight push out the lab results. */
const RESULTS_PER_SERIES = 2;

/** The results taken at one time, such as those of one blood draw. */
export type ResultGroup = {
  measurements: [Measurement, ...Measurement[]];
  timings: InjectionTiming[];
};

/** How much of a report its first page holds. */
export type ReportSummary = {
  /** The latest plans and amounts of each routine. */
  changeCount: number;
  chartCount: number;
  /** Newest first. */
  resultGroups: ResultGroup[];
};

/** The results of each time, newest first. */
export const groupResults = (measurements: Measurement[]) =>
  Object.values(groupBy(measurements, 'takenAt'))
    .map((group) => group as ResultGroup['measurements'])
    .sort(([first], [second]) => second.takenAt.localeCompare(first.takenAt));

/** A report on one compound names no other. */
export const listTimings = (record: RecordTime, { filter }: Report, source: TimingSource) =>
  listInjectionTimings(record, source).filter(
    ({ log }) => filter.compoundId === null || log.compoundId === filter.compoundId,
  );

const countGroupLines = ({ measurements, timings }: ResultGroup): number =>
  Math.max(measurements.length, timings.length) + 1;

/** Each name's latest result has precedence over earlier ones. The newest shows even if it does not fit. */
function selectResultGroups(
  report: Report,
  lineCount: number,
  source: TimingSource,
): ResultGroup[] {
  const latestResults = new Set(report.series.map(({ latest }) => latest));
  const groups = groupResults(
    report.series.flatMap(({ measurements }) => measurements.slice(-RESULTS_PER_SERIES)),
  ).map((measurements) => ({
    measurements,
    timings: listTimings(measurements[0], report, source),
  }));
  const rankedGroups = partition(groups, ({ measurements }) =>
    measurements.some((measurement) => latestResults.has(measurement)),
  ).flat();
  const fittingGroups = rankedGroups.filter(
    (_group, index) =>
      index === 0 || sumBy(rankedGroups.slice(0, index + 1), countGroupLines) <= lineCount,
  );
  return groups.filter((group) => fittingGroups.includes(group));
}

/** The routines come first, then as many charts and results as fit. */
export function summarizeReport(
  report: Report,
  availableChartCount: number,
  source: TimingSource,
): ReportSummary {
  const routineCount = report.routines.length;
  const changeCount = routineCount > 2 ? 2 : MAX_CHANGE_COUNT;
  const routineLineCount = routineCount * Math.max(MIN_ROUTINE_LINE_COUNT, changeCount + 2);
  const hasResults = report.series.length > 0;

  const chartRowLineCount = CHART_ROW_LINE_COUNT + (hasResults ? 2 * routineCount : 0);
  const spareLineCount =
    PAGE_LINE_COUNT - routineLineCount - (hasResults ? MIN_RESULT_LINE_COUNT : 0);
  const chartRowCount = Math.min(
    clamp(Math.floor(spareLineCount / chartRowLineCount), 0, MAX_CHART_ROW_COUNT),
    Math.ceil(availableChartCount / CHARTS_PER_ROW),
  );

  const resultLineCount = PAGE_LINE_COUNT - routineLineCount - chartRowCount * chartRowLineCount;
  const resultGroups = selectResultGroups(report, resultLineCount, source);
  return { changeCount, chartCount: chartRowCount * CHARTS_PER_ROW, resultGroups };
}
