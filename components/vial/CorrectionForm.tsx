import type { ReactNode } from 'react';

import type { DecimalSeparator } from '../../domain/input/decimal';
import type { FieldResult } from '../../domain/input/fieldValidation';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import { TextField } from '../fields/TextField';
import { FormScreen } from '../layout/FormScreen';

type CorrectionFormProps = {
  /** That of the vial. A counted supply has none. */
  compoundId?: string;
  remainingAmount: number;
  isMl?: boolean;
  texts: { label: string; hint: string; saved: string };
  parseAmount(text: string, separator: DecimalSeparator): FieldResult<number>;
  /** Draws the vial or supply as it will be after saving. */
  renderPreview(amount: number): ReactNode;
  /** Resolves to false where the amount was not saved. */
  saveAmount(amount: number): Promise<boolean>;
};

/** "Correct what's left", for a vial and for a counted supply. */
export function CorrectionForm(props: CorrectionFormProps) {
  const { remainingAmount, isMl, texts, parseAmount, renderPreview, saveAmount } = props;
  const { t, formatNumber } = useFormatter();
  const form = useDraftForm(
    () => ({ text: formatNumber(remainingAmount) }),
    ({ text }, separator) => {
      const amount = parseAmount(text, separator);
      return { fields: { amount }, input: amount.ok ? amount.value : null };
    },
    () => props.compoundId,
  );

  const handleSave = () =>
    form.submitInput(async (amount) => {
      if (await saveAmount(amount)) form.closeForm(texts.saved);
    });

  return (
    <FormScreen title={t('vials.actions.correct')} form={form} onSave={handleSave}>
      {renderPreview(form.input ?? remainingAmount)}
      <TextField
        label={texts.label}
        value={form.draft.text}
        onChangeText={(text) => form.updateDraft({ text })}
        suffix={isMl ? 'ml' : undefined}
        inputMode={isMl ? 'decimal' : 'numeric'}
        hint={texts.hint}
        autoFocus
        selectTextOnFocus
        isLarge
        {...form.getFieldProps('amount')}
      />
    </FormScreen>
  );
}
