import union from 'lodash/union';
import { memo, type Ref, useState } from 'react';

import { SelectField } from '../../../components/fields/SelectField';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { MAX_AMOUNT_LENGTH } from '../../../constants/limits';
import { PEPTIDE_UNITS } from '../../../constants/presets';
import { hasOwnUnit } from '../../../domain/logs/amountUnit';
import type { LogDraft } from '../../../domain/logs/logDraft';
import { useFormatter } from '../../../hooks/useFormatter';
import type { UpdateLogDraft } from '../useLogDraft';

/** A peptide's amount is kept as typed, so the keyboard must not change it. */
export const VERBATIM_INPUT_PROPS = {
  autoCapitalize: 'none',
  autoCorrect: false,
  spellCheck: false,
  smartInsertDelete: false,
} as const;

type PeptideFieldsProps = {
  draft: LogDraft;
  error: string | undefined;
  autoFocus: boolean;
  amountRef: Ref<TextFieldHandle>;
  onChange: UpdateLogDraft;
};

export function PeptideFields({
  draft,
  error,
  autoFocus,
  amountRef,
  onChange,
}: PeptideFieldsProps) {
  const { t } = useFormatter();
  return (
    <>
      <TextField
        ref={amountRef}
        label={t('logForm.amount')}
        value={draft.amountText}
        onChangeText={(amountText) => onChange({ amountText })}
        characterLimit={MAX_AMOUNT_LENGTH}
        {...VERBATIM_INPUT_PROPS}
        autoFocus={autoFocus}
        isLarge
        error={error}
      />
      <AfterFirstFrame>
        {!hasOwnUnit(draft.amountText) && <UnitField unit={draft.unit} onChange={onChange} />}
      </AfterFirstFrame>
    </>
  );
}

type UnitFieldProps = Pick<LogDraft, 'unit'> & { onChange: UpdateLogDraft };

const UnitField = memo(function UnitField({ unit, onChange }: UnitFieldProps) {
  const { t, formatUnit } = useFormatter();
  // A restored record may carry a unit outside the list.
  const [units] = useState(() => union<string>(PEPTIDE_UNITS, [unit]).filter(Boolean));
  return (
    <SelectField
      label={t('logForm.unit')}
      options={[
        { value: null, label: t('logForm.noUnit') },
        ...units.map((value) => ({ value, label: formatUnit(value) })),
      ]}
      value={unit || null}
      onChange={(value) => onChange({ unit: value ?? '' })}
    />
  );
});
