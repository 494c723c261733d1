import type { RoutineStock } from '../domain/supplies/routineStock';
import { selectRoutineStocks } from '../store/stockSelectors';
import { useAppState } from './useAppStore';

/** Undefined for a deleted routine. */
export const useRoutineStock = (compoundId: string | null): RoutineStock | undefined =>
  useAppState((state) =>
    selectRoutineStocks(state).find(({ compound }) => compound.id === compoundId),
  );
