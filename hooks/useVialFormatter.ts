import { findById } from '../store/recordLists';
import type { Formatter } from '../utils/format/formatter';
import { applyPenWording } from '../utils/format/penWording';
import { useAppState } from './useAppStore';
import { useFormatter } from './useFormatter';

/** The formatter for text about one compound's vials, which says "pen" where it is one. */
export function useVialFormatter(compoundId: string | undefined): Formatter {
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  return applyPenWording(useFormatter(), compound);
}
