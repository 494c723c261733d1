import type { Compound } from '../types/compound';
import { useFormatter } from './useFormatter';

/** One chip option per compound, with its name and the dot of its colour. */
export function useRoutineOptions(compounds: readonly Compound[]) {
  const { formatCompoundName } = useFormatter();
  return compounds.map((compound) => ({
    value: compound.id,
    label: formatCompoundName(compound),
    dotColor: compound.color,
  }));
}
