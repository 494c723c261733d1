import type { ComponentProps } from 'react';

import type { Compound } from '../../types/compound';
import { IconTile } from '../content/IconTile';
import { getRoutineIcon } from './routineIcons';

type RoutineTileProps = Pick<ComponentProps<typeof IconTile>, 'size' | 'fill'> & {
  compound: Compound | null | undefined;
};

/** Decorative: the routine's name must stand beside it. */
export function RoutineTile({ compound, ...tileProps }: RoutineTileProps) {
  return <IconTile icon={getRoutineIcon(compound)} tone={compound?.color} {...tileProps} />;
}
