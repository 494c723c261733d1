import countBy from 'lodash/countBy';
import sortBy from 'lodash/sortBy';

import { ROUTINE_COLORS, type RoutineColor } from '../../constants/routineColors';

type ColoredRecord = { color: RoutineColor; archivedAt: string | null };

/**
 * The first colour that the fewest current compounds have. Among those, one that no deleted
 * compound has is preferred, because History still shows a deleted compound in its colour.
 */
export function getNextRoutineColor(compounds: readonly ColoredRecord[]): RoutineColor {
  const currentCounts = countBy(
    compounds.filter(({ archivedAt }) => !archivedAt),
    'color',
  );
  const totalCounts = countBy(compounds, 'color');
  const [color = 'green'] = sortBy(ROUTINE_COLORS, [
    (candidate) => currentCounts[candidate] ?? 0,
    (candidate) => totalCounts[candidate] ?? 0,
  ]);
  return color;
}
