import { useAppState } from './useAppStore';

/** True where at least one compound is not archived. */
export const useHasCompound = (): boolean =>
  useAppState((state) => state.compounds.some(({ archivedAt }) => !archivedAt));
