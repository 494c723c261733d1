import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';

/**
 * Keeps the first, highest, lowest and last point of each pixel column, which draw the same line
 * as all of them. `points` are ordered by `x`, which is not negative.
 */
export const reducePoints = <Point extends { x: number; y: number }>(points: Point[]): Point[] =>
  Object.values(groupBy(points, ({ x }) => Math.floor(x))).flatMap((column) => {
    const keptPoints = [column[0], minBy(column, 'y'), maxBy(column, 'y'), column.at(-1)];
    return column.filter((point) => keptPoints.includes(point));
  });
