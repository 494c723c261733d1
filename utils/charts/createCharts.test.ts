import { DAY_MS, HOUR_MS } from '../../constants/time';
import { buildHormone, buildLog, buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { getChartRange } from '../../domain/charts/chartPeriod';
import { createLogIndex } from '../../domain/logs/logIndex';
import { listMeasurementSeries } from '../../domain/measurements/measurementSeries';
import { toTimestamp } from '../../domain/time/localTime';
import { buildFormatter } from '../../tests/helpers/buildFormatter';
import { createAmountChart, createMeasurementChart } from './createCharts';

const formatter = buildFormatter();
const size = { width: 320, plotHeight: 100, fontSize: 12 };
const moment = { today: '2027-01-14', timeZone: 'Europe/Berlin' };
const LAST_MS = Date.parse('2027-01-11T07:00:00Z');

const listTimestamps = (count, gapMs) =>
  Array.from({ length: count }, (_, index) => toTimestamp(LAST_MS - (count - 1 - index) * gapMs));

const buildLogs = (amounts, gapMs = 7 * DAY_MS) =>
  listTimestamps(amounts.length, gapMs).map((takenAt, index) =>
    buildLog({ id: `log-${index}`, takenAt, amountMg: amounts[index] }),
  );

function chartResults(values, { logs = [], gapMs = 60 * DAY_MS, range } = {}) {
  const measurements = listTimestamps(values.length, gapMs).map((takenAt, index) =>
    buildMeasurement({ takenAt, value: values[index] }),
  );
  return createMeasurementChart(
    listMeasurementSeries(measurements)[0],
    { compounds: [buildHormone()], logIndex: createLogIndex(logs) },
    { range: range ?? getChartRange('all', measurements, moment), size, formatter },
  );
}

const chartAmounts = (logs) =>
  createAmountChart(logs, { range: getChartRange('all', logs, moment), size, formatter });

const listLabels = (items) => items.map(({ label }) => label);

test.each([
  ['one result', [712]],
  ['equal results', [80, 80, 80]],
  ['results of zero', [0, 0]],
  ['an outlier', [82, 81, 8240, 80]],
  ['negative results', [-1.2, -0.8]],
  ['close results', [0.431, 0.432]],
])('keeps %s inside the plot', (_name, values) => {
  const { plot, getY, linePath, markers } = chartResults(values).geometry;
  expect(linePath).not.toContain('NaN');
  expect(markers).toHaveLength(values.length);
  expect(getY(Math.max(...values))).toBeGreaterThanOrEqual(plot.top);
  expect(getY(Math.min(...values))).toBeLessThanOrEqual(plot.bottom);
});

test('says so where the period has no result', () => {
  const range = { fromMs: LAST_MS + DAY_MS, toMs: LAST_MS + 30 * DAY_MS };
  const { geometry, summary } = chartResults([712], { range });
  expect(geometry).toMatchObject({ linePath: '', markers: [], valueTicks: [] });
  expect(summary).toBe('Nothing recorded in this period.');
});

test('summarizes the results without judging them', () => {
  expect(chartResults([478, 724, 712]).summary).toBe(
    '3 values from 13 Sept 2026 to 11 Jan 2027. Latest 712 ng/dl, lowest 478 ng/dl, highest 724 ng/dl.',
  );
});

test('labels months within a year', () => {
  const { dateTicks } = chartResults([1, 2, 3, 4, 5]).geometry;
  expect(listLabels(dateTicks)).toEqual(['Jul', 'Sept', 'Nov', 'Jan']);
});

test('labels years in a longer range', () => {
  const { dateTicks } = chartResults([1, 2, 3, 4], { gapMs: 365 * DAY_MS }).geometry;
  expect(listLabels(dateTicks)).toEqual(['2025', '2026', '2027']);
});

test('draws one band for each run of an amount', () => {
  const logs = buildLogs([...Array(9).fill(50), ...Array(9).fill(60)]);
  expect(listLabels(chartResults([1, 2, 3], { logs }).geometry.bands)).toEqual(['50 mg', '60 mg']);
});

test('joins bands that are too narrow to tell apart', () => {
  const amounts = Array.from({ length: 200 }, (_, index) => 50 + (index % 2));
  const { bands } = chartResults([1, 2, 3], { logs: buildLogs(amounts, DAY_MS) }).geometry;
  expect(listLabels(bands)).toEqual(['']);
});

describe('a line of 20,000 results', () => {
  const values = Array.from({ length: 20_000 }, (_, index) => 80 + (index % 7));
  values[12_345] = 200;
  const { linePath, markers, plot } = chartResults(values, { gapMs: HOUR_MS }).geometry;

  test('has at most four points a pixel', () => {
    expect(linePath.split('L').length).toBeLessThan(4 * size.width);
  });

  test('keeps an outlier', () => {
    expect(linePath).toContain(`,${plot.top}L`);
  });

  test('has no markers', () => {
    expect(markers).toEqual([]);
  });
});

test('starts the axis of amounts at zero', () => {
  const { valueTicks } = chartAmounts(buildLogs([50, 60, 70])).geometry;
  expect(listLabels(valueTicks)).toEqual(['0', '20', '40', '60', '80']);
});

test('marks a single amount', () => {
  expect(chartAmounts(buildLogs([50])).geometry.markers).toHaveLength(1);
});

test('draws no amounts without logs', () => {
  expect(chartAmounts([]).geometry).toMatchObject({ linePath: '', areaPath: '', markers: [] });
});

test('leaves a gap in the amounts during a pause', () => {
  const logs = buildLogs(Array(20).fill(50)).filter((_log, index) => index < 5 || index > 14);
  expect(chartAmounts(logs).geometry.linePath.match(/M/g)).toHaveLength(2);
});
