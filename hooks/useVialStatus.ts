import type { VialStatus } from '../domain/supplies/vials';
import { selectVialStatuses } from '../store/stockSelectors';
import { useAppState } from './useAppStore';

/** Null where the vial is gone or sealed. */
export const useVialStatus = (vialId: string | undefined): VialStatus | null =>
  useAppState((state) => selectVialStatuses(state).find(({ vial }) => vial.id === vialId) ?? null);
