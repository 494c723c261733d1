import type { Formatter } from '../utils/format/formatter';
import { applyPenWording } from '../utils/format/penWording';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

/** Whether the compound is a pen or, without `compoundId`, every routine is. */
export const useIsPen = (compoundId?: string): boolean =>
  useAppState(({ compounds }) => {
    const subjects = compounds.filter(({ id, archivedAt }) =>
      compoundId ? id === compoundId : !archivedAt,
    );
    return subjects.length > 0 && subjects.every(({ isPen }) => isPen);
  });

/** The formatter for text about one compound's vials, or about all. It says "pen" where that fits. */
export function useVialFormatter(compoundId?: string): Formatter {
  const isPen = useIsPen(compoundId);
  return applyPenWording(useFormatter(), { isPen });
}
