import { addRoutineColors } from './addRoutineColors';

const CURRENT = { archivedAt: null };
const DELETED = { archivedAt: '2027-01-01T00:00:00.000Z' };

const listColors = (compounds) =>
  addRoutineColors({ compounds: compounds.map((compound) => ({ ...compound })) }, {}).compounds.map(
    ({ color }) => color,
  );

test('colours are assigned in turn and repeat after the sixth', () => {
  expect(listColors(Array(7).fill(CURRENT))).toEqual([
    'green',
    'violet',
    'teal',
    'pink',
    'blue',
    'slate',
    'green',
  ]);
});

test('current compounds get the first colours', () => {
  expect(listColors([DELETED, CURRENT])).toEqual(['violet', 'green']);
});
