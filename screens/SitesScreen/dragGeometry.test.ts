import {
  clampDragOffset,
  findDropIndex,
  getAutoScrollVelocity,
  getDropOffset,
  getSiblingOffset,
} from './dragGeometry';

const ROW_HEIGHTS = [60, 100, 60, 80];
const VIEWPORT = { top: 100, bottom: 600 };

test.each([
  [0, 2, 160],
  [3, 1, -160],
  [1, 1, 0],
])('a row moved from %i to %i travels the heights that it passes', (from, to, expected) => {
  expect(getDropOffset(ROW_HEIGHTS, from, to)).toBe(expected);
});

test.each([
  [-500, -60],
  [30, 30],
  [500, 140],
])('an offset of %i keeps the row inside the list', (offsetY, expected) => {
  expect(clampDragOffset(ROW_HEIGHTS, 1, offsetY)).toBe(expected);
});

test.each([
  [-51, 1],
  [-49, 2],
  [39, 2],
  [41, 3],
])('a row passes a sibling at its middle: offset %i is index %i', (offsetY, expected) => {
  expect(findDropIndex(ROW_HEIGHTS, 2, offsetY)).toBe(expected);
});

test.each([
  [1, 2, [0, 0, -100, 0]],
  [3, 1, [0, 80, 80, 0]],
])('only the rows between %i and %i move, by the dragged height', (from, to, expected) => {
  const offsets = ROW_HEIGHTS.map((_height, index) =>
    getSiblingOffset(ROW_HEIGHTS, from, to, index),
  );

  expect(offsets).toEqual(expected);
});

test.each([
  [400, 50, 0],
  [570, 50, 0.6],
  [700, 50, 1],
  [130, -50, -0.6],
])('scrolling accelerates towards an edge: a touch at %i', (absoluteY, translationY, expected) => {
  expect(getAutoScrollVelocity(VIEWPORT, { absoluteY, translationY })).toBeCloseTo(expected);
});

test('a row that is dragged away from an edge does not scroll', () => {
  expect(getAutoScrollVelocity(VIEWPORT, { absoluteY: 570, translationY: -10 })).toBeCloseTo(0);
});
