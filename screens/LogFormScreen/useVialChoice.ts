import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';
import { useVialCommands } from '../../hooks/useVialCommands';
import type { Vial } from '../../types/vial';
import type { UpdateLogDraft } from './useLogDraft';

/** The ways to give the log another vial. Each drops a concentration that was typed for the log. */
export function useVialChoice(compoundId: string, updateDraft: UpdateLogDraft) {
  const navigateWithinLimit = useLimitedNavigation();
  const { openVial } = useVialCommands(compoundId);
  const chooseVial = (chosenVialId: string | null) =>
    updateDraft({ chosenVialId, concentrationText: undefined });

  return {
    chooseVial,
    openSealedVial: (vial: Vial) => openVial(vial, () => chooseVial(vial.id)),
    /** The vial form returns to the log form with `newVialId`. */
    addVial: () =>
      navigateWithinLimit({ name: 'VialForm', params: { compoundId, returnsToLogForm: true } }),
  };
}
