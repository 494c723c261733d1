import { type Ref } from 'react';

import { Banner } from '../../../components/feedback/Banner';
import { FieldError } from '../../../components/fields/FieldError';
import { FieldPair, usePairedFieldStyle } from '../../../components/fields/FieldPair';
import { MethodFields } from '../../../components/compoundFields/MethodFields';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { HORMONE_UNIT } from '../../../constants/presets';
import type { LogDraft } from '../../../domain/logs/logDraft';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatter } from '../../../hooks/useFormatter';
import type { UpdateLogDraft } from '../useLogDraft';
import { SyringeDrawing } from './SyringeDrawing';
import { VolumeTile } from './VolumeTile';

type HormoneFieldsProps = {
  draft: LogDraft;
  concentrationMgPerMl: number | null;
  volumeMl: number | null;
  error: string | undefined;
  autoFocus: boolean;
  amountRef: Ref<TextFieldHandle>;
  onChange: UpdateLogDraft;
};

export function HormoneFields({
  draft: { amountText, route, syringeMl },
  concentrationMgPerMl,
  volumeMl,
  error,
  autoFocus,
  amountRef,
  onChange,
}: HormoneFieldsProps) {
  const { t, formatVolume } = useFormatter();
  const fieldStyle = usePairedFieldStyle();
  const capacityWarning =
    volumeMl !== null && syringeMl !== null && volumeMl > syringeMl
      ? t('logForm.exceedsSyringe', { volume: formatVolume(volumeMl), size: syringeMl })
      : null;
  useAnnouncement(capacityWarning);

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
            volumeMl={volumeMl}
            concentrationMgPerMl={concentrationMgPerMl}
            isOverCapacity={capacityWarning !== null}
          />
        )}
      </FieldPair>
      <FieldError message={error} />
      {capacityWarning && <Banner title={capacityWarning} text={t('logForm.checkAmount')} />}
      {volumeMl === 0 && <Banner title={t('logForm.amountInMg')} text={t('logForm.checkAmount')} />}
      {concentrationMgPerMl !== null && syringeMl !== null && (
        <SyringeDrawing volumeMl={volumeMl ?? 0} syringeMl={syringeMl} />
      )}
      <MethodFields route={route} syringeMl={syringeMl} onChange={onChange} />
    </>
  );
}
