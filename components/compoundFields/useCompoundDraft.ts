import mapValues from 'lodash/mapValues';
import { useState } from 'react';

import { type CompoundDraft, parseCompoundDraft } from '../../domain/compounds/compoundDraft';
import { useServices } from '../../hooks/useAppStore';
import { useDraft } from '../../hooks/useDraft';
import { useFormatter } from '../../hooks/useFormatter';
import { formatFieldError } from '../../utils/i18n/fieldError';

const AMOUNT_FIELDS = ['kind', 'amountText', 'peptideUnit'] as const;

/** The state of the compound fields. A new compound gets one id for the life of the form. */
export function useCompoundDraft(createDraft: () => CompoundDraft, compoundId?: string) {
  const formatter = useFormatter();
  const { generateId } = useServices();
  const [id] = useState(() => compoundId ?? generateId());
  const { draft, initialDraft, isDirty, updateDraft } = useDraft(createDraft);
  const [invalidSubmitCount, setInvalidSubmitCount] = useState(0);
  const { fields, input } = parseCompoundDraft(draft, id, formatter.decimalSeparator);

  return {
    id,
    draft,
    input,
    invalidSubmitCount,
    errors: mapValues(fields, (field) =>
      invalidSubmitCount > 0 ? formatFieldError(field, formatter) : undefined,
    ),
    isDirty,
    isAmountEdited: AMOUNT_FIELDS.some((field) => draft[field] !== initialDraft[field]),
    updateDraft,
    /** Shows the errors and focuses the first refused field. */
    revealErrors: () => setInvalidSubmitCount((count) => count + 1),
    hideErrors: () => setInvalidSubmitCount(0),
  };
}

export type CompoundDraftState = ReturnType<typeof useCompoundDraft>;
