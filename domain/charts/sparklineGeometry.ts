import type { ChartPoint } from './chartGeometry';
import { createLinearScale } from './linearScale';
import { createLinePath } from './svgPaths';

type SparklineSize = { width: number; height: number; inset: number };

/** A line without axes that fills its box, and the position of its last point. */
export function computeSparklineGeometry(points: ChartPoint[], size: SparklineSize) {
  const { width, height, inset } = size;
  const firstPoint = points[0];
  const lastPoint = points.at(-1);
  if (!firstPoint || !lastPoint) return null;
  const values = points.map(({ value }) => value);
  const getX = createLinearScale([firstPoint.timeMs, lastPoint.timeMs], [inset, width - inset]);
  const getY = createLinearScale(
    [Math.min(...values), Math.max(...values)],
    [height - inset, inset],
  );
  return {
    linePath: createLinePath(
      points.map(({ timeMs, value }) => ({ x: getX(timeMs), y: getY(value) })),
    ),
    lastX: getX(lastPoint.timeMs),
    lastY: getY(lastPoint.value),
  };
}
