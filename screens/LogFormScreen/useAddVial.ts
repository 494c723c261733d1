import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';

/** Opens the vial form, which returns to the log form with `newVialId`. */
export function useAddVial(compoundId: string): () => void {
  const navigateWithinLimit = useLimitedNavigation();
  return () =>
    navigateWithinLimit({ name: 'VialForm', params: { compoundId, returnsToLogForm: true } });
}
