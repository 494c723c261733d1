import isEqual from 'lodash/isEqual';
import { useState } from 'react';

/** A form's values as typed. `createDraft` runs once, on mounting. */
export function useDraft<Draft extends object>(createDraft: () => Draft) {
  const [initialDraft] = useState(createDraft);
  const [draft, setDraft] = useState(initialDraft);
  const updateDraft = (changes: Partial<Draft>) =>
    setDraft((current) => ({ ...current, ...changes }));
  return { draft, initialDraft, isDirty: !isEqual(draft, initialDraft), updateDraft };
}
