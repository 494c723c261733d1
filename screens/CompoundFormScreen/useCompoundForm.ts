import { useNavigation } from '@react-navigation/native';

import { useCompoundDraft } from '../../components/compoundFields/useCompoundDraft';
import { createCompoundDraft, toCompoundDraft } from '../../domain/compounds/compoundDraft';
import { useActions } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import type { Compound } from '../../types/compound';

/** Edits `compound`, or without one adds an as-needed compound. */
export function useCompoundForm(compound: Compound | undefined) {
  const { t, decimalSeparator } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit, isBusy, errorMessage } = useSubmit();
  const state = useCompoundDraft(
    () => (compound ? toCompoundDraft(compound, decimalSeparator) : createCompoundDraft('oil')),
    compound?.id,
  );
  const { allowLeaving } = useDiscardGuard(state.isDirty);

  async function saveCompound() {
    const { input } = state;
    if (!input) return state.revealErrors();
    if (compound && !state.isDirty) return navigation.goBack();
    await submit(async () => {
      await (compound ? actions.updateCompound(input) : actions.addRoutine(input, null));
      allowLeaving();
      navigation.goBack();
      showSnackbar({ message: t('routines.compound.saved') });
    });
  }

  return { state, isBusy, errorMessage, saveCompound };
}
