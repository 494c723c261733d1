import { ROUTINE_COLORS } from '../../constants/routineColors';
import { getNextRoutineColor } from './routineColor';

const buildCurrent = (color) => ({ color, archivedAt: null });
const buildDeleted = (color) => ({ color, archivedAt: '2027-01-01T00:00:00.000Z' });

test.each([
  ['is green for the first routine', [], 'green'],
  ['is the first unused one', ['green', 'teal'].map(buildCurrent), 'violet'],
  ['repeats after the sixth', ROUTINE_COLORS.map(buildCurrent), 'green'],
  ['avoids that of a deleted compound', [buildDeleted('green')], 'violet'],
  [
    'reuses that of a deleted compound before that of a current one',
    ROUTINE_COLORS.map((color) => (color === 'pink' ? buildDeleted(color) : buildCurrent(color))),
    'pink',
  ],
])('the next colour %s', (_name, compounds, expected) => {
  expect(getNextRoutineColor(compounds)).toBe(expected);
});
