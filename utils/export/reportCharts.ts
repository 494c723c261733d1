import compact from 'lodash/compact';
import escape from 'lodash/escape';
import sortBy from 'lodash/sortBy';

import { MEASUREMENT_COLOR, MEASUREMENT_PRESET_KEYS } from '../../constants/measurementPresets';
import type { RoutineColor } from '../../constants/routineColors';
import type { ChartGeometry } from '../../domain/charts/chartGeometry';
import { fitChartRange } from '../../domain/charts/chartPeriod';
import type { Report } from '../../domain/export/report';
import { getLogGroup, type LogIndex } from '../../domain/logs/logIndex';
import type { MeasurementSeries } from '../../domain/measurements/measurementSeries';
import { getDateRange } from '../../domain/time/localTime';
import { COLORS } from '../../theme/colors';
import { CHART_SIZES } from '../../theme/metrics';
import type { Compound } from '../../types/compound';
import { createAmountChart, createMeasurementChart } from '../charts/createCharts';
import { joinDetails } from '../format/joinDetails';
import { formatMeasurementName } from '../format/measurementText';
import type { ReportContext } from './reportRoutines';

const colors = COLORS.light;
/** In CSS pixels, for half the width of a page. */
const CHART_SIZE = { width: 330, plotHeight: 76, fontSize: 10 };

type Attributes = Record<string, string | number>;

const renderElement = (name: string, attributes: Attributes, html = ''): string =>
  `<${name} ${Object.entries(attributes)
    .map(([key, value]) => `${key}="${escape(String(value))}"`)
    .join(' ')}>${html}</${name}>`;

const renderLabel = (label: string, attributes: Attributes): string =>
  renderElement(
    'text',
    { 'text-anchor': 'middle', fill: colors.textSecondary, ...attributes },
    escape(label),
  );

/** The counterpart of `ChartDrawing` for the page. */
function renderDrawing(geometry: ChartGeometry, color: RoutineColor, summary: string): string {
  const { width, height, fontSize, plot } = geometry;
  const stroke = {
    stroke: colors[color],
    'stroke-width': CHART_SIZES.lineWidth,
    'stroke-linejoin': 'round',
  };
  const elements = [
    renderElement('path', { d: geometry.areaPath, fill: colors[`${color}Tint`] }),
    ...geometry.valueTicks.flatMap(({ label, x, y, lineY }) => [
      renderElement('path', { d: `M${plot.left} ${lineY}H${plot.right}`, stroke: colors.divider }),
      renderLabel(label, { x, y, 'text-anchor': 'end' }),
    ]),
    ...geometry.dateTicks.map(({ label, x, y }) => renderLabel(label, { x, y })),
    ...geometry.bands.flatMap(({ label, labelX, labelY, color: bandColor, ...box }) => [
      renderElement('rect', {
        ...box,
        rx: CHART_SIZES.bandRadius,
        fill: colors[`${bandColor}Tint`],
      }),
      renderLabel(label, { x: labelX, y: labelY, fill: colors[bandColor] }),
    ]),
    renderElement('path', { d: geometry.linePath, fill: 'none', ...stroke }),
    ...geometry.markers.map(({ path, transform }) =>
      renderElement('path', { d: path, transform, fill: colors.card, ...stroke }),
    ),
  ];
  return renderElement(
    'svg',
    {
      viewBox: `0 0 ${width} ${height}`,
      'font-size': fontSize,
      role: 'img',
      'aria-label': summary,
    },
    elements.join(''),
  );
}

const renderFigure = (title: string, html: string): string =>
  `<figure><figcaption dir="auto">${escape(title)}</figcaption>${html}</figure>`;

/** In the order of the bands, which a print in black and white keeps. */
const renderLegendLine = ({ id, color }: Compound, context: ReportContext): string =>
  `<small><b style="color:${colors[color]}">■</b> ${escape(
    context.t('measurements.chart.band', { name: context.getCompoundName(id) }),
  )}</small>`;

/** The presets are listed most common first. The user's own names follow them. */
const getPresetIndex = ({ latest: { presetKey } }: MeasurementSeries): number =>
  presetKey ? MEASUREMENT_PRESET_KEYS.indexOf(presetKey) : Infinity;

/** One figure for each name with several results, then for each hormone, on one time axis. */
export function listChartFigures(report: Report, logIndex: LogIndex, context: ReportContext) {
  const { filter, routines, series, logs } = report;
  const chartedSeries = sortBy(
    series.filter(({ measurements }) => measurements.length > 1),
    getPresetIndex,
  );
  const firstRecords = compact([
    logs[0],
    ...chartedSeries.map(({ measurements }) => measurements[0]),
  ]);
  const range = fitChartRange(
    getDateRange(filter.firstDate, filter.lastDate, context.timeZone),
    sortBy(firstRecords, 'takenAt'),
  );
  const options = { range, size: CHART_SIZE, formatter: context };
  const compounds = routines.map(({ compound }) => compound);

  const resultFigures = chartedSeries.map((results) => {
    const chart = createMeasurementChart(results, { compounds, logIndex }, options);
    return renderFigure(
      joinDetails([formatMeasurementName(results.latest, context), results.latest.unit]),
      renderDrawing(chart.geometry, MEASUREMENT_COLOR, chart.summary) +
        chart.bandCompounds.map((compound) => renderLegendLine(compound, context)).join(''),
    );
  });
  const amountFigures = routines
    .filter((routine) => routine.logs.some(({ amountMg }) => amountMg !== null))
    .map(({ compound: { id, color } }) => {
      const chart = createAmountChart(getLogGroup(logIndex.byCompoundId, id), options);
      return renderFigure(
        joinDetails([context.getCompoundName(id), context.t('measurements.chart.amounts')]),
        renderDrawing(chart.geometry, color, chart.summary),
      );
    });
  return [...resultFigures, ...amountFigures];
}

/** Empty without `figures`. */
export const renderFigures = (title: string, figures: string[]): string =>
  figures.length > 0
    ? `<h2>${escape(title)}</h2><div class="figures">${figures.join('')}</div>`
    : '';
