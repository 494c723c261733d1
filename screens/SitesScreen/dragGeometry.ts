/** The distance from an edge of the viewport within which a held row scrolls it. */
const AUTO_SCROLL_MARGIN = 75;
/** In points per millisecond, reached at the edge. */
const MAX_AUTO_SCROLL_VELOCITY = 1;

/** The vertical range of the scroll view on the screen. */
type Viewport = { top: number; bottom: number };

/** The translation that moves the row at `fromIndex` to `toIndex`. */
export function getDropOffset(rowHeights: number[], fromIndex: number, toIndex: number): number {
  'worklet';
  return toIndex >= fromIndex
    ? rowHeights.slice(fromIndex + 1, toIndex + 1).reduce((sum, height) => sum + height, 0)
    : rowHeights.slice(toIndex, fromIndex).reduce((sum, height) => sum - height, 0);
}

/** Limits `offsetY` so that the row at `fromIndex` stays inside the list. */
export function clampDragOffset(rowHeights: number[], fromIndex: number, offsetY: number): number {
  'worklet';
  const minOffsetY = getDropOffset(rowHeights, fromIndex, 0);
  const maxOffsetY = getDropOffset(rowHeights, fromIndex, rowHeights.length - 1);
  return Math.min(Math.max(offsetY, minOffsetY), maxOffsetY);
}

/** The index whose drop offset is nearest to `offsetY`. */
export function findDropIndex(rowHeights: number[], fromIndex: number, offsetY: number): number {
  'worklet';
  const distances = rowHeights.map((_height, toIndex) =>
    Math.abs(getDropOffset(rowHeights, fromIndex, toIndex) - offsetY),
  );
  return distances.indexOf(Math.min(...distances));
}

/** The translation of the row at `index` while the row at `fromIndex` is held over `toIndex`. */
export function getSiblingOffset(
  rowHeights: number[],
  fromIndex: number,
  toIndex: number,
  index: number,
): number {
  'worklet';
  const draggedHeight = rowHeights[fromIndex] ?? 0;
  if (fromIndex < index && index <= toIndex) return -draggedHeight;
  if (toIndex <= index && index < fromIndex) return draggedHeight;
  return 0;
}

/**
 * In points per millisecond, positive downwards. It follows the direction of `translationY`, so
 * that picking up a row near an edge does not scroll.
 */
export function getAutoScrollVelocity(
  viewport: Viewport,
  touch: { absoluteY: number; translationY: number },
): number {
  'worklet';
  const edgeDistance =
    touch.translationY > 0 ? viewport.bottom - touch.absoluteY : touch.absoluteY - viewport.top;
  const fraction = Math.min(Math.max(1 - edgeDistance / AUTO_SCROLL_MARGIN, 0), 1);
  return Math.sign(touch.translationY) * fraction * MAX_AUTO_SCROLL_VELOCITY;
}
