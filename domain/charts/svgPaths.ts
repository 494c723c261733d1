export type Position = { x: number; y: number };

const roundCoordinate = (value: number): number => Math.round(value * 1000) / 1000;

const formatPosition = ({ x, y }: Position): string =>
  `${roundCoordinate(x)},${roundCoordinate(y)}`;

/** A single position is closed, so that a round line cap draws it as a dot. */
export function createLinePath(positions: Position[]): string {
  if (positions.length === 0) return '';
  return `M${positions.map(formatPosition).join('L')}${positions.length === 1 ? 'Z' : ''}`;
}

const createPolygonPath = (corners: Position[]): string => `${createLinePath(corners)}Z`;

/** The area between the line through `positions` and `baselineY`. */
export function createAreaPath(positions: Position[], baselineY: number): string {
  const first = positions[0];
  const last = positions.at(-1);
  if (!first || !last) return '';
  return createPolygonPath([
    ...positions,
    { x: last.x, y: baselineY },
    { x: first.x, y: baselineY },
  ]);
}

/** Adds the corners of a line that keeps each `y` until the next `x`. */
export const addStepCorners = (positions: Position[]): Position[] =>
  positions.flatMap((position, index) => {
    const next = positions[index + 1];
    return next ? [position, { x: next.x, y: position.y }] : [position];
  });

/** Centred on the origin. */
export function createCirclePath(area: number): string {
  const radius = roundCoordinate(Math.sqrt(area / Math.PI));
  const arc = `A${radius},${radius},0,1,1`;
  return `M${radius},0${arc},${-radius},0${arc},${radius},0`;
}

/** Equilateral, centred on the origin and pointing up. */
export function createTrianglePath(area: number): string {
  const halfSide = Math.sqrt(area / Math.sqrt(3));
  const inradius = halfSide / Math.sqrt(3);
  return createPolygonPath([
    { x: 0, y: -2 * inradius },
    { x: halfSide, y: inradius },
    { x: -halfSide, y: inradius },
  ]);
}
