import { useNavigation } from '@react-navigation/native';
import findKey from 'lodash/findKey';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import type { DecimalSeparator } from '../domain/input/decimal';
import type { FieldResult } from '../domain/input/fieldValidation';
import { formatFieldError } from '../utils/i18n/fieldError';
import { useDiscardGuard } from './useDiscardGuard';
import { useDraft } from './useDraft';
import { useFormatter } from './useFormatter';
import { useSnackbar } from './useSnackbar';
import { useSubmit } from './useSubmit';
import { useVialFormatter } from './useVialFormatter';

type Focusable = { focus(): void };

/** `fields` are in the order of the form. `input` is null while any of them is refused. */
type ParsedDraft<Field extends string, Input> = {
  fields: Partial<Record<Field, FieldResult<unknown>>>;
  input: Input | null;
};

export type FieldProps = { error: string | undefined; ref(handle: Focusable | null): void };

/** The state of a form: its draft, the errors after a refused save, and the question on leaving. */
export function useDraftForm<Draft extends object, Field extends string, Input>(
  createDraft: (separator: DecimalSeparator) => Draft,
  parseDraft: (draft: Draft, separator: DecimalSeparator) => ParsedDraft<Field, Input>,
  /** For a form about vials: their compound, whose wording the errors follow. */
  getCompoundId?: (draft: Draft) => string | undefined,
) {
  const { decimalSeparator } = useFormatter();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const { draft, isDirty, updateDraft } = useDraft(() => createDraft(decimalSeparator));
  const formatter = useVialFormatter(getCompoundId?.(draft));
  const [isSaveRefused, setIsSaveRefused] = useState(false);
  const [handles] = useState(() => new Map<string, Focusable | null>());
  const { allowLeaving } = useDiscardGuard(isDirty);
  const { submit, isBusy, errorMessage } = useSubmit();
  const { fields, input } = parseDraft(draft, decimalSeparator);

  const getFieldProps = (field: Field): FieldProps => ({
    error: isSaveRefused && fields[field] ? formatFieldError(fields[field], formatter) : undefined,
    ref: (handle) => void handles.set(field, handle),
  });

  /** Runs `saveInput`, or shows the errors and focuses the first refused field. */
  function submitInput(saveInput: (validInput: Input) => Promise<unknown>) {
    if (input !== null) return void submit(() => saveInput(input));
    setIsSaveRefused(true);
    const handle = handles.get(findKey(fields, (result) => result?.ok === false) ?? '');
    if (handle) handle.focus();
    else Keyboard.dismiss();
  }

  function closeForm(message: string, action?: { label: string; onPress(): void }) {
    allowLeaving();
    navigation.goBack();
    showSnackbar({ message, action });
  }

  return {
    draft,
    input,
    isBusy,
    saveError: errorMessage,
    updateDraft,
    getFieldProps,
    submitInput,
    allowLeaving,
    closeForm,
  };
}
