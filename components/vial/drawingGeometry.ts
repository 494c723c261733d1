import type { ColorToken } from '../../theme/colors';

export const WIDTH = 56;
export const HEIGHT = 96;
export const SCALES = { small: 0.36, medium: 0.66, large: 1 };
export const LIQUID_OPACITY = 0.6;
/** Keeps the last drops visible above the outline. */
const MIN_LIQUID_HEIGHT = 3;

export type DrawingProps = {
  fillRatio: number;
  liquidColor?: ColorToken;
  size?: keyof typeof SCALES;
};

export const getLiquidHeight = (fillRatio: number, fullHeight: number): number =>
  fillRatio > 0 ? Math.max(MIN_LIQUID_HEIGHT, Math.min(1, fillRatio) * fullHeight) : 0;
