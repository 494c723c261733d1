import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';

import type { ChartPoint } from './chartGeometry';

type SparklineSize = { width: number; height: number; inset: number };

/** A line without axes that fills its box, and the position of its last point. */
export function computeSparklineGeometry(points: ChartPoint[], size: SparklineSize) {
  const { width, height, inset } = size;
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const values = points.map(({ value }) => value);
  // A scale whose domain is a single value maps it to the middle of the range.
  const getX = scaleLinear([firstPoint.timeMs, lastPoint.timeMs], [inset, width - inset]);
  const getY = scaleLinear([Math.min(...values), Math.max(...values)], [height - inset, inset]);
  return {
    linePath: line()(points.map(({ timeMs, value }) => [getX(timeMs), getY(value)])) ?? '',
    lastX: getX(lastPoint.timeMs),
    lastY: getY(lastPoint.value),
  };
}
