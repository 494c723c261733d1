import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { parseRemainingAmount } from '../../domain/supplies/vialDraft';
import { correctVial, getVialStatus } from '../../domain/supplies/vials';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import type { Vial } from '../../types/vial';
import { formatFieldError } from '../../utils/i18n/fieldError';

export function useVialCorrection(vial: Vial) {
  const formatter = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const showSnackbar = useSnackbar();
  const logIndex = useAppState((state) => state.logIndex);
  const today = useToday();
  const status = getVialStatus(vial, logIndex, today);

  const [initialText] = useState(formatter.formatNumber(status.remainingAmount));
  const [text, setText] = useState(initialText);
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const { allowLeaving } = useDiscardGuard(text !== initialText);
  const { submit, isBusy, errorMessage } = useSubmit();
  const remainingAmount = parseRemainingAmount(text, status, formatter.decimalSeparator);

  function handleSave() {
    setIsSaveAttempted(true);
    if (!remainingAmount.ok) return;
    void submit(async () => {
      await actions.correctVial(vial.id, remainingAmount.value);
      allowLeaving();
      navigation.goBack();
      showSnackbar({ message: formatter.t('vials.correction.saved') });
    });
  }

  return {
    text,
    setText,
    /** The vial as it will be after saving. */
    previewStatus: remainingAmount.ok
      ? getVialStatus(correctVial(vial, remainingAmount.value, logIndex), logIndex, today)
      : status,
    fieldError: isSaveAttempted ? formatFieldError(remainingAmount, formatter) : undefined,
    saveError: errorMessage,
    isBusy,
    handleSave,
  };
}
