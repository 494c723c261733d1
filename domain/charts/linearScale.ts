type Interval = [start: number, end: number];

/** An interval without length maps to the middle of `to`. */
function mapValue(value: number, from: Interval, to: Interval): number {
  const fraction = from[0] === from[1] ? 0.5 : (value - from[0]) / (from[1] - from[0]);
  return to[0] * (1 - fraction) + to[1] * fraction;
}

/** Maps `domain` to `range`. Its `invert` maps back. */
export const createLinearScale = (domain: Interval, range: Interval) =>
  Object.assign((value: number) => mapValue(value, domain, range), {
    invert: (position: number) => mapValue(position, range, domain),
  });
