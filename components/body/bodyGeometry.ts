import minBy from 'lodash/minBy';

import type { SiteLocationKey } from '../../types/site';

export type BodyView = 'front' | 'back';

type Point = { x: number; y: number };

/** The drawn part of the figure, in its own units. It ends at the knees, below the lowest site. */
export const FIGURE_WIDTH = 240;
export const FIGURE_HEIGHT = 380;
export const FIGURE_VIEW_BOX = `0 0 ${FIGURE_WIDTH} ${FIGURE_HEIGHT}`;

const MAX_TAP_DISTANCE = 56;

/** The user's left is on the left in both views. */
export const SITE_POSITIONS: Record<SiteLocationKey, Point & { view: BodyView }> = {
  'shoulder-L': { view: 'front', x: 60, y: 122 },
  'shoulder-R': { view: 'front', x: 180, y: 122 },
  'upperAbdomen-L': { view: 'front', x: 99, y: 190 },
  'upperAbdomen-R': { view: 'front', x: 141, y: 190 },
  'lowerAbdomen-L': { view: 'front', x: 99, y: 231 },
  'lowerAbdomen-R': { view: 'front', x: 141, y: 231 },
  'hip-L': { view: 'front', x: 75, y: 262 },
  'hip-R': { view: 'front', x: 165, y: 262 },
  'thigh-L': { view: 'front', x: 88, y: 320 },
  'thigh-R': { view: 'front', x: 152, y: 320 },
  'upperArm-L': { view: 'back', x: 54, y: 164 },
  'upperArm-R': { view: 'back', x: 186, y: 164 },
  'flank-L': { view: 'back', x: 90, y: 212 },
  'flank-R': { view: 'back', x: 150, y: 212 },
  'glute-L': { view: 'back', x: 89, y: 260 },
  'glute-R': { view: 'back', x: 151, y: 260 },
};

/**
 * Returns the candidate in `view` nearest to `tap`, which is in points on a figure drawn
 * `drawnHeight` points high. A tap far from every candidate returns undefined.
 */
export function findNearestSite<Candidate extends { locationKey: SiteLocationKey }>(
  candidates: readonly Candidate[],
  view: BodyView,
  tap: Point,
  drawnHeight: number,
): Candidate | undefined {
  const scale = FIGURE_HEIGHT / drawnHeight;

  function measureDistance({ locationKey }: Candidate): number {
    const position = SITE_POSITIONS[locationKey];
    if (position.view !== view) return Infinity;
    return Math.hypot(position.x - tap.x * scale, position.y - tap.y * scale);
  }

  const nearbyCandidates = candidates.filter(
    (candidate) => measureDistance(candidate) <= MAX_TAP_DISTANCE,
  );
  return minBy(nearbyCandidates, measureDistance);
}
