import { useRef } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { useInvalidSubmitEffect } from '../../hooks/useInvalidSubmitEffect';
import { TextField, type TextFieldHandle } from '../fields/TextField';
import { NUMBER_FIELDS, type NumberFieldName, type TimingDraftState } from './useTimingDraft';

type NumberFieldProps = {
  state: TimingDraftState;
  name: NumberFieldName;
  label: string;
  hint?: string;
  style?: StyleProp<ViewStyle>;
};

/** A typed number of the timing. The first one that is refused takes the focus on saving. */
export function NumberField({ state, name, label, hint, style }: NumberFieldProps) {
  const inputRef = useRef<TextFieldHandle>(null);
  const draftKey = NUMBER_FIELDS[name];

  useInvalidSubmitEffect(state.invalidSubmitCount, () => {
    if (state.firstRefusedNumber === name) inputRef.current?.focus();
  });

  return (
    <TextField
      ref={inputRef}
      label={label}
      value={state.draft[draftKey]}
      onChangeText={(text) => state.updateDraft({ [draftKey]: text })}
      error={state.getError(name)}
      hint={hint}
      inputMode={name === 'interval' ? 'decimal' : 'numeric'}
      style={style}
    />
  );
}
