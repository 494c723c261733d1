import {
  addStepCorners,
  createAreaPath,
  createCirclePath,
  createLinePath,
  createTrianglePath,
} from './svgPaths';

const POSITIONS = [
  { x: 0, y: 10 },
  { x: 20 / 3, y: 5 },
];

test('a line joins its positions, rounded to three decimals', () => {
  expect(createLinePath(POSITIONS)).toBe('M0,10L6.667,5');
});

test('a line of one position is closed', () => {
  expect(createLinePath([{ x: 1, y: 2 }])).toBe('M1,2Z');
});

test('a step keeps its value until the next position', () => {
  expect(createLinePath(addStepCorners(POSITIONS))).toBe('M0,10L6.667,10L6.667,5');
});

test('an area returns along the baseline', () => {
  expect(createAreaPath(POSITIONS, 30)).toBe('M0,10L6.667,5L6.667,30L0,30Z');
});

test('a circle has the given area', () => {
  expect(createCirclePath(Math.PI * 9)).toBe('M3,0A3,3,0,1,1,-3,0A3,3,0,1,1,3,0');
});

test('a triangle has the given area and points up', () => {
  expect(createTrianglePath(Math.sqrt(3) * 9)).toBe('M0,-3.464L3,1.732L-3,1.732Z');
});
