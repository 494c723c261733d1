import { type Ref } from 'react';

import { FieldError } from '../../../components/fields/FieldError';
import { FieldPair, usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { MethodFields } from '../../../components/compoundFields/MethodFields';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { HORMONE_UNIT } from '../../../constants/presets';
import type { Amount, LogDraft } from '../../../domain/logs/logDraft';
import { useFormatter } from '../../../hooks/useFormatter';
import type { UpdateLogDraft } from '../useLogDraft';
import { AmountWarnings } from './AmountWarnings';
import { SyringeDrawing } from './SyringeDrawing';
import { VolumeTile } from './VolumeTile';

type HormoneFieldsProps = {
  draft: LogDraft;
  concentrationMgPerMl: number | null;
  /** Null while the typed amount is empty or invalid. */
  amount: Amount | null;
  usualAmountMg: number | null;
  isPen: boolean;
  error: string | undefined;
  autoFocus: boolean;
  amountRef: Ref<TextFieldHandle>;
  onChange: UpdateLogDraft;
  onEditConcentration(): void;
};

export function HormoneFields({
  draft: { amountText, route, syringeMl, syringeScale },
  concentrationMgPerMl,
  amount,
  usualAmountMg,
  isPen,
  error,
  autoFocus,
  amountRef,
  onChange,
  onEditConcentration,
}: HormoneFieldsProps) {
  const { t } = useFormatter();
  const fieldStyle = usePairedFieldStyle();

  return (
    <>
      <FieldPair>
        <TextField
          ref={amountRef}
          label={t('logForm.amount')}
          value={amountText}
          onChangeText={(text) => onChange({ amountText: text })}
          suffix={HORMONE_UNIT}
          inputMode="decimal"
          autoFocus={autoFocus}
          isLarge
          error={error}
          isErrorTextHidden
          style={fieldStyle}
        />
        {concentrationMgPerMl !== null && (
          <VolumeTile
            amount={amount}
            concentrationMgPerMl={concentrationMgPerMl}
            syringeMl={syringeMl}
            syringeScale={syringeScale}
            onEditConcentration={onEditConcentration}
          />
        )}
      </FieldPair>
      <FieldError message={error} />
      <AmountWarnings
        amount={amount}
        syringe={{ syringeMl, syringeScale }}
        usualAmountMg={usualAmountMg}
      />
      {concentrationMgPerMl !== null && syringeMl !== null && (
        <SyringeDrawing amount={amount} syringeMl={syringeMl} syringeScale={syringeScale} />
      )}
      <MethodFields
        route={route}
        syringeMl={syringeMl}
        syringeScale={syringeScale}
        hasSyringe={!isPen || syringeMl !== null}
        onChange={onChange}
      />
    </>
  );
}
