import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import {
  createPlannedAmountDraft,
  parsePlannedAmountDraft,
} from '../../domain/compounds/plannedAmountDraft';
import { useActions } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import type { Compound, PlannedAmount } from '../../types/compound';
import type { LocalDate } from '../../types/fields';

/** Edits the amount that starts on `editedStartDate`, or without one adds an amount. */
export function usePlannedAmountForm(compound: Compound, editedStartDate: LocalDate | undefined) {
  const { t } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const { submit } = useSubmitWithSnackbar();
  const today = useToday();
  const [editedAmount] = useState(() =>
    compound.plannedAmounts.find(({ startDate }) => startDate === editedStartDate),
  );
  // The form's own save must not count as another amount on its date.
  const [target] = useState({ compound, editedStartDate });
  const form = useDraftForm(
    () => editedAmount ?? createPlannedAmountDraft(compound, today),
    (draft, separator) => parsePlannedAmountDraft(draft, target, separator),
  );

  const handleSave = () =>
    form.submitInput(async (input) => {
      await actions.savePlannedAmount(compound.id, input, editedStartDate);
      form.closeForm(t('plan.form.saved'));
    });

  const deleteAmount = (plannedAmount: PlannedAmount) =>
    submit(async () => {
      await actions.deletePlannedAmount(compound.id, plannedAmount.startDate);
      form.allowLeaving();
      navigation.goBack();
      const undoDeletion = () =>
        submit(() => actions.savePlannedAmount(compound.id, plannedAmount));
      showSnackbar({
        message: t('plan.form.deleted'),
        action: { label: t('ui.undo'), onPress: () => void undoDeletion() },
      });
    });

  return { ...form, editedAmount, handleSave, deleteAmount };
}
