import isEqual from 'lodash/isEqual';
import { useCallback, useState } from 'react';

import { getCompoundFields, type LogDraft } from '../../domain/logs/logDraft';
import { suggestSite } from '../../domain/sites/rotation';
import { useAppStore } from '../../hooks/useAppStore';
import type { Compound } from '../../types/compound';

export type UpdateLogDraft = (fields: Partial<LogDraft>) => void;

/** Every returned function is stable. `newVialId` is the vial just added from the form. */
export function useLogDraft(initialDraft: LogDraft, newVialId: string | undefined) {
  const { state } = useAppStore();
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = useCallback<UpdateLogDraft>(
    (fields) => setDraft((previous) => ({ ...previous, ...fields })),
    [],
  );

  const [appliedVialId, setAppliedVialId] = useState(newVialId);
  if (newVialId !== appliedVialId) {
    setAppliedVialId(newVialId);
    if (newVialId) updateDraft({ chosenVialId: newVialId, concentrationText: undefined });
  }

  const changeCompound = useCallback(
    (compound: Compound) => {
      const suggestedSite = suggestSite(compound, state.getState());
      updateDraft(getCompoundFields(compound, suggestedSite?.id ?? null));
    },
    [state, updateDraft],
  );

  const changeTime = useCallback(
    (takenAtMs: number, isTimeKnown: boolean) =>
      updateDraft({ takenAtMs, isTimeKnown, isTimeEdited: true }),
    [updateDraft],
  );

  return { draft, isDirty: !isEqual(draft, initialDraft), updateDraft, changeCompound, changeTime };
}
