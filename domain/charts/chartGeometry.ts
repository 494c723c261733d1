import clamp from 'lodash/clamp';
import max from 'lodash/max';

import type { RoutineColor } from '../../constants/routineColors';
import type { LocalDate } from '../../types/fields';
import type { MeasurementValue } from '../../types/measurement';
import type { TimeRange } from '../../types/slot';
import { type DateTickUnit, listDateTicks, listValueTicks } from './chartAxes';
import { createLinearScale } from './linearScale';
import { reducePoints } from './reducePoints';
import {
  addStepCorners,
  createAreaPath,
  createCirclePath,
  createLinePath,
  createTrianglePath,
  type Position,
} from './svgPaths';

/** The mean width of a character in units of the font size, since no text can be measured here. */
const CHARACTER_WIDTH_EM = 0.58;
/** A digit is wider than the mean. */
const DIGIT_WIDTH_EM = 0.68;
/** The room that a date label takes, with the space to the next one. */
const DATE_LABEL_WIDTH_EM = 4.5;
/** Keeps a marker at either end of the range inside the drawing. */
const HORIZONTAL_INSET = 8;
const GAP = 8;
const BAND_GAP = 2;
const MIN_BAND_WIDTH = 6;
const MARKER_AREA = 44;
const SELECTED_MARKER_AREA = 100;
/** With less room for each point, markers would hide the line. */
const MIN_MARKER_SPACING = 10;

export type ChartPoint = { timeMs: number; value: number } & Partial<MeasurementValue>;
type BandRow = { color: RoutineColor; bands: (TimeRange & { label: string })[] };
export type ChartSize = { width: number; plotHeight: number; fontSize: number };

type ChartInput = ChartSize & {
  /** A `step` chart starts at zero and is filled. */
  curve: 'linear' | 'step';
  /** Each is drawn as one line, in order of time. */
  segments: ChartPoint[][];
  bandRows: BandRow[];
  range: TimeRange;
  timeZone: string;
  formatValue(value: number): string;
  formatDate(date: LocalDate, unit: DateTickUnit): string;
};

type Scale = (value: number) => number;

const estimateTextWidth = (text: string, fontSize: number): number =>
  text.length * fontSize * CHARACTER_WIDTH_EM;

/** A limit such as `<5` is a triangle that points to where the value lies. */
function createMarker({ x, y, comparator }: ChartPoint & Position, markerArea: number) {
  const angle = comparator === '<' || comparator === '≤' ? 180 : 0;
  return {
    path: comparator ? createTrianglePath(markerArea) : createCirclePath(markerArea),
    transform: `translate(${x} ${y}) rotate(${angle})`,
  };
}

/** Bands that are too narrow to tell apart are joined. A label that does not fit is left out. */
function layOutBands({ bands }: BandRow, getX: Scale, fontSize: number) {
  const boxes: { x: number; width: number; label: string }[] = [];
  let wasNarrow = false;
  for (const { fromMs, toMs, label } of bands) {
    const x = getX(fromMs);
    const width = getX(toMs) - x - BAND_GAP;
    const isNarrow = width < MIN_BAND_WIDTH;
    const previous = boxes.at(-1);
    if (previous && wasNarrow && isNarrow && x < previous.x + previous.width + MIN_BAND_WIDTH) {
      previous.width = Math.max(previous.width, x + width - previous.x);
    } else {
      const fits = estimateTextWidth(label, fontSize) <= width;
      boxes.push({ x, width: Math.max(width, MIN_BAND_WIDTH), label: fits ? label : '' });
    }
    wasNarrow = isNarrow;
  }
  return boxes;
}

/** Everything that the screen and the PDF draw. A label's `y` is its baseline. */
export function computeChartGeometry(input: ChartInput) {
  const { width, plotHeight, fontSize, range, segments } = input;
  const isStep = input.curve === 'step';
  const tickValues = listValueTicks(
    segments.flat().map(({ value }) => value),
    isStep,
  );
  const labelWidth = max(
    tickValues.map((value) => input.formatValue(value).length * fontSize * DIGIT_WIDTH_EM),
  );
  const left = labelWidth === undefined ? 0 : labelWidth + GAP;
  const plot = { left, right: width, top: GAP, bottom: GAP + plotHeight };
  const getX = createLinearScale(
    [range.fromMs, range.toMs],
    [left + HORIZONTAL_INSET, width - HORIZONTAL_INSET],
  );
  const getY = createLinearScale(
    [tickValues[0] ?? 0, tickValues.at(-1) ?? 1],
    [plot.bottom, plot.top],
  );

  const locatePoint = (point: ChartPoint) => ({
    ...point,
    x: getX(point.timeMs),
    y: getY(point.value),
  });
  const lines = segments.map((points) => reducePoints(points.map(locatePoint)));
  const outlines = isStep ? lines.map(addStepCorners) : lines;
  const points = lines.flat();
  const hasMarkers = !isStep && points.length * MIN_MARKER_SPACING <= width - left;

  const baselineOffset = fontSize / 3;
  const bandHeight = fontSize + GAP;
  const getBandY = (rowIndex: number) => plot.bottom + GAP + rowIndex * (bandHeight + 2 * BAND_GAP);
  const dateLabelY = getBandY(input.bandRows.length) + fontSize;
  const maxDateCount = Math.max(1, Math.floor((width - left) / (fontSize * DATE_LABEL_WIDTH_EM)));

  return {
    width,
    height: dateLabelY + baselineOffset,
    fontSize,
    plot,
    getX,
    getY,
    createSelectedMarker(point: ChartPoint) {
      const position = locatePoint(point);
      return { ...position, ...createMarker(position, SELECTED_MARKER_AREA) };
    },
    linePath: outlines.map(createLinePath).join(''),
    areaPath: isStep
      ? outlines.map((outline) => createAreaPath(outline, plot.bottom)).join('')
      : '',
    /** A line without length, as that of a single log, shows only as its marker. */
    markers: (hasMarkers
      ? points
      : lines.flatMap((positions) =>
          positions[0]?.x === positions.at(-1)?.x ? positions.slice(-1) : [],
        )
    ).map((point) => createMarker(point, MARKER_AREA)),
    /** The label ends at `x`. */
    valueTicks: tickValues.map((value) => ({
      label: input.formatValue(value),
      x: left - GAP,
      y: getY(value) + baselineOffset,
      lineY: getY(value),
    })),
    /** The label is centred on `x`. */
    dateTicks: listDateTicks(range, input.timeZone, maxDateCount).map(({ timeMs, date, unit }) => {
      const label = input.formatDate(date, unit);
      const halfWidth = estimateTextWidth(label, fontSize) / 2;
      return { label, x: clamp(getX(timeMs), halfWidth, width - halfWidth), y: dateLabelY };
    }),
    bands: input.bandRows.flatMap((row, rowIndex) =>
      layOutBands(row, getX, fontSize).map((box) => ({
        ...box,
        y: getBandY(rowIndex),
        height: bandHeight,
        color: row.color,
        labelX: box.x + box.width / 2,
        labelY: getBandY(rowIndex) + bandHeight / 2 + baselineOffset,
      })),
    ),
  };
}

export type ChartGeometry = ReturnType<typeof computeChartGeometry>;
