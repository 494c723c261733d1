import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

import type { DateTickUnit } from '../../domain/charts/chartAxes';
import {
  type ChartGeometry,
  type ChartPoint,
  type ChartSize,
  computeChartGeometry,
} from '../../domain/charts/chartGeometry';
import { listAmountRuns } from '../../domain/logs/amountRuns';
import { listLogs, type LogGroup } from '../../domain/logs/logGroup';
import { getLogGroup, type LogIndex } from '../../domain/logs/logIndex';
import { getLogDate } from '../../domain/logs/logTimeZone';
import { type MeasurementSeries, toChartPoint } from '../../domain/measurements/measurementSeries';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import type { InjectionLog } from '../../types/injectionLog';
import type { Measurement } from '../../types/measurement';
import type { RecordTime } from '../../types/recordTime';
import type { TimeRange } from '../../types/slot';
import type { Formatter } from '../format/formatter';
import { formatResult } from '../format/measurementText';

/** `records` are those in the chart's range, oldest first. `summary` is for a screen reader. */
export type Chart<Item> = {
  geometry: ChartGeometry;
  records: Item[];
  toPoint(record: Item): ChartPoint;
  summary: string;
};

type ChartOptions = { range: TimeRange; size: ChartSize; formatter: Formatter };

const getAxisInput = ({ range, size, formatter }: ChartOptions) => ({
  ...size,
  range,
  timeZone: formatter.timeZone,
  formatValue: (value: number) => formatter.formatNumber(value),
  formatDate: (date: LocalDate, unit: DateTickUnit) =>
    unit === 'year'
      ? date.slice(0, 4)
      : formatter.formatDate(date, unit === 'day' ? 'dayMonth' : 'shortMonth'),
});

function summarizeRecords<Item extends RecordTime>(
  records: Item[],
  getValue: (record: Item) => number,
  formatValue: (record: Item) => string,
  { t, formatDate, timeZone }: Formatter,
): string {
  const first = records[0];
  const latest = records.at(-1);
  if (!first || !latest) return t('measurements.chart.empty');
  return t('measurements.chart.summary', {
    count: records.length,
    firstDate: formatDate(getLogDate(first, timeZone), 'dayMonthYear'),
    lastDate: formatDate(getLogDate(latest, timeZone), 'dayMonthYear'),
    latest: formatValue(latest),
    lowest: formatValue(minBy(records, getValue) ?? latest),
    highest: formatValue(maxBy(records, getValue) ?? latest),
  });
}

const getAmountMg = ({ amountMg }: InjectionLog): number => amountMg ?? 0;

/** The steps of one compound's amounts in mg. A log without `amountMg` is left out. */
export function createAmountChart(logs: LogGroup, options: ChartOptions): Chart<InjectionLog> {
  const { range, formatter } = options;
  const records = listLogs(logs, range).filter(({ amountMg }) => amountMg !== null);
  const segments: ChartPoint[][] = [[]];
  for (const { firstLog, fromMs, toMs, isFollowedByPause } of listAmountRuns(logs, range)) {
    const value = firstLog.amountMg;
    if (value !== null) segments.at(-1)?.push({ timeMs: fromMs, value }, { timeMs: toMs, value });
    if (value === null || isFollowedByPause) segments.push([]);
  }
  return {
    geometry: computeChartGeometry({
      ...getAxisInput(options),
      curve: 'step',
      segments: segments.filter((points) => points.length > 0),
      bandRows: [],
    }),
    records,
    toPoint: (log) => ({ timeMs: Date.parse(log.takenAt), value: getAmountMg(log) }),
    summary: summarizeRecords(records, getAmountMg, formatter.formatAmount, formatter),
  };
}

/** The results above one band of logged amounts for each of `bandCompounds`, in their order. */
export function createMeasurementChart(
  { measurements }: MeasurementSeries,
  { compounds, logIndex }: { compounds: Compound[]; logIndex: LogIndex },
  options: ChartOptions,
): Chart<Measurement> & { bandCompounds: Compound[] } {
  const { range, formatter } = options;
  const records = listLogs(measurements, range);
  const bandRows = compounds
    .map((compound) => ({
      compound,
      color: compound.color,
      bands: listAmountRuns(getLogGroup(logIndex.byCompoundId, compound.id), range).map((run) => ({
        ...run,
        label: formatter.formatAmount(run.firstLog),
      })),
    }))
    .filter(({ bands }) => bands.length > 0);
  const getValue = ({ value }: Measurement) => value;
  const formatValue = (measurement: Measurement) => formatResult(measurement, formatter);
  return {
    geometry: computeChartGeometry({
      ...getAxisInput(options),
      curve: 'linear',
      segments: [records.map(toChartPoint)],
      bandRows,
    }),
    records,
    toPoint: toChartPoint,
    summary: summarizeRecords(records, getValue, formatValue, formatter),
    bandCompounds: bandRows.map(({ compound }) => compound),
  };
}
