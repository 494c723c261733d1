import { useNavigation } from '@react-navigation/native';

import { useCompoundDraft } from '../../components/compoundFields/useCompoundDraft';
import { createCompoundDraft, toCompoundDraft } from '../../domain/compounds/compoundDraft';
import { findPlannedAmount } from '../../domain/compounds/plannedAmounts';
import { omitKeys } from '../../domain/records/omitKeys';
import { useActions } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import type { Compound } from '../../types/compound';

/** Edits `compound`, or without one adds an as-needed compound. */
export function useCompoundForm(compound: Compound | undefined) {
  const { t, decimalSeparator, formatPlannedAmount } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit, isBusy, errorMessage } = useSubmit();
  const today = useToday();

  function createDraft() {
    if (!compound) return createCompoundDraft('oil');
    const planned = findPlannedAmount(compound, today);
    // An amount that was planned in another unit than the form's has to name it.
    const amountText =
      planned?.unit === compound.defaultUnit ? planned.amountText : formatPlannedAmount(planned);
    return toCompoundDraft(compound, decimalSeparator, amountText ?? '');
  }

  const state = useCompoundDraft(createDraft, compound?.id);
  const { allowLeaving } = useDiscardGuard(state.isDirty);

  async function saveCompound() {
    const { input } = state;
    if (!input) return state.revealErrors();
    if (compound && !state.isDirty) return navigation.goBack();
    await submit(async () => {
      await (compound
        ? actions.updateCompound(state.isAmountEdited ? input : omitKeys(input, ['defaultAmount']))
        : actions.addRoutine(input, null));
      allowLeaving();
      navigation.goBack();
      showSnackbar({ message: t('routines.compound.saved') });
    });
  }

  return { state, isBusy, errorMessage, saveCompound };
}
