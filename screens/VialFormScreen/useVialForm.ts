import { StackActions, useNavigation } from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import { useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import type { TextFieldHandle } from '../../components/fields/TextField';
import {
  createVialDraft,
  getDefaultVialUnit,
  parseVialDraft,
  toVialDraft,
  type VialDraft,
} from '../../domain/supplies/vialDraft';
import { useActions, useAppState, useServices } from '../../hooks/useAppStore';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormatter } from '../../hooks/useFormatter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useSubmit } from '../../hooks/useSubmit';
import { useToday } from '../../hooks/useToday';
import { findById } from '../../store/recordLists';
import type { Compound } from '../../types/compound';
import type { Vial, VialInput } from '../../types/vial';
import { formatFieldError } from '../../utils/i18n/fieldError';

export type VialFormOptions = {
  editedVial: Vial | undefined;
  initialCompound: Compound;
  returnsToLogForm: boolean;
};

export function useVialForm({ editedVial, initialCompound, returnsToLogForm }: VialFormOptions) {
  const formatter = useFormatter();
  const { t, decimalSeparator } = formatter;
  const navigation = useNavigation();
  const actions = useActions();
  const services = useServices();
  const showSnackbar = useSnackbar();
  const today = useToday();
  const compounds = useAppState((state) => state.compounds);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const totalRef = useRef<TextFieldHandle>(null);
  const lowThresholdRef = useRef<TextFieldHandle>(null);

  const [vialId] = useState(() => editedVial?.id ?? services.generateId());
  const [initialDraft] = useState(() =>
    editedVial
      ? toVialDraft(editedVial, decimalSeparator)
      : createVialDraft(initialCompound, today),
  );
  const [draft, setDraft] = useState(initialDraft);
  const [isSaveAttempted, setIsSaveAttempted] = useState(false);
  const { allowLeaving } = useDiscardGuard(!isEqual(draft, initialDraft));
  const { submit, isBusy, errorMessage } = useSubmit();
  const hasLogs = useAppState(({ logIndex }) => logIndex.byVialId.has(vialId));
  const { total, expiry, lowThreshold, input } = parseVialDraft(vialId, draft, decimalSeparator);

  const updateDraft = (fields: Partial<VialDraft>) =>
    setDraft((previous) => ({ ...previous, ...fields }));

  function changeCompound(compoundId: string) {
    const compound = findById(compounds, compoundId);
    if (compound) updateDraft({ compoundId, unit: getDefaultVialUnit(compound) });
  }

  async function saveVial(vial: VialInput) {
    await actions.saveVial(vial);
    allowLeaving();
    if (returnsToLogForm) {
      navigation.dispatch(StackActions.popTo('LogForm', { newVialId: vial.id }, { merge: true }));
      return;
    }
    navigation.goBack();
    showSnackbar({ message: t(editedVial ? 'vials.form.updated' : 'vials.form.added') });
  }

  function handleSave() {
    setIsSaveAttempted(true);
    if (input) {
      void submit(() => saveVial(input));
    } else if (!total.ok) {
      totalRef.current?.focus();
    } else if (!expiry.ok) {
      Keyboard.dismiss();
      scrollRef.current?.scrollToEnd();
    } else {
      lowThresholdRef.current?.focus();
    }
  }

  return {
    vialId,
    draft,
    compound: findById(compounds, draft.compoundId) ?? initialCompound,
    compoundOptions: compounds.filter(
      ({ id, archivedAt }) => !archivedAt || id === initialCompound.id,
    ),
    hasLogs,
    errors: {
      total: isSaveAttempted ? formatFieldError(total, formatter) : undefined,
      expiry: formatFieldError(expiry, formatter),
      lowThreshold: isSaveAttempted ? formatFieldError(lowThreshold, formatter) : undefined,
      save: errorMessage,
    },
    scrollRef,
    totalRef,
    lowThresholdRef,
    isBusy,
    updateDraft,
    changeCompound,
    handleSave,
  };
}
