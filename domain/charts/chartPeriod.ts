import type { LocalDate } from '../../types/fields';
import type { RecordTime } from '../../types/recordTime';
import type { TimeRange } from '../../types/slot';
import { DAY_MS } from '../../constants/time';
import { getDateRange } from '../time/localTime';

export const CHART_PERIODS = ['threeMonths', 'year', 'all'] as const;
export type ChartPeriod = (typeof CHART_PERIODS)[number];

const DAY_COUNTS: Record<ChartPeriod, number> = { threeMonths: 92, year: 366, all: Infinity };
/** Keeps the ticks of the date axis at least a day apart. */
const MIN_DURATION_MS = 14 * DAY_MS;

type Moment = { today: LocalDate; timeZone: string };

/** `range` without the time before the first of `records`, which are ordered by `takenAt`. */
export function fitChartRange(range: TimeRange, records: readonly RecordTime[]): TimeRange {
  const firstMs = records[0] ? Date.parse(records[0].takenAt) : range.toMs;
  const fromMs = Math.min(Math.max(range.fromMs, firstMs), range.toMs - MIN_DURATION_MS);
  return { fromMs, toMs: range.toMs };
}

/** Ends with `today`, or with the last of `records` where that is dated later. */
export function getChartRange(
  period: ChartPeriod,
  records: readonly RecordTime[],
  { today, timeZone }: Moment,
): TimeRange {
  const todayEndMs = getDateRange(today, today, timeZone).toMs;
  const lastRecord = records.at(-1);
  const toMs = Math.max(todayEndMs, lastRecord ? Date.parse(lastRecord.takenAt) + 1 : 0);
  return fitChartRange({ fromMs: todayEndMs - DAY_COUNTS[period] * DAY_MS, toMs }, records);
}

/** A year, unless that would hide the last of `records`. */
export function getDefaultChartPeriod(records: readonly RecordTime[], moment: Moment): ChartPeriod {
  const lastRecord = records.at(-1);
  const { fromMs } = getChartRange('year', records, moment);
  return lastRecord && Date.parse(lastRecord.takenAt) < fromMs ? 'all' : 'year';
}
