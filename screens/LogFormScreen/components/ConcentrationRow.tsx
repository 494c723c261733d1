import FlaskConical from 'lucide-react-native/icons/flask-conical';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '../../../components/fields/TextField';
import { Row } from '../../../components/rows/Row';
import { HORMONE_UNIT } from '../../../constants/presets';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { SPACING } from '../../../theme/metrics';
import type { Vial } from '../../../types/vial';
import type { UpdateLogDraft } from '../useLogDraft';

type ConcentrationRowProps = {
  concentrationMgPerMl: number | null;
  /** Undefined until the user changes the concentration. */
  typedText: string | undefined;
  isEditing: boolean;
  vial: Vial | undefined;
  error: string | undefined;
  onEdit(): void;
  onChange: UpdateLogDraft;
};

/**
 * The log's concentration. A tap turns it into a field that changes it for this log only. Until
 * the user types there, the value keeps following the vial.
 */
export const ConcentrationRow = memo(function ConcentrationRow(props: ConcentrationRowProps) {
  const { concentrationMgPerMl, typedText, isEditing, vial, error, onEdit, onChange } = props;
  const { t, formatConcentration, formatNumber } = useVialFormatter(vial?.compoundId);
  const vialValue = vial?.concentrationMgPerMl;
  const mismatchText =
    vialValue && vialValue !== concentrationMgPerMl
      ? t('logForm.vial.ownStrength', { concentration: formatConcentration(vialValue) })
      : undefined;

  if (!isEditing) {
    return (
      <Row
        icon={FlaskConical}
        label={t('vials.form.concentration')}
        value={concentrationMgPerMl ? formatConcentration(concentrationMgPerMl) : t('ui.notSet')}
        caption={mismatchText}
        onPress={onEdit}
      />
    );
  }
  return (
    <TextField
      label={t('vials.form.concentration')}
      value={typedText ?? (concentrationMgPerMl ? formatNumber(concentrationMgPerMl) : '')}
      onChangeText={(concentrationText) => onChange({ concentrationText })}
      hint={mismatchText ?? t('logForm.vial.onlyThisEntry')}
      suffix={`${HORMONE_UNIT}/ml`}
      inputMode="decimal"
      autoFocus
      selectTextOnFocus
      error={error}
      style={styles.field}
    />
  );
});

const styles = StyleSheet.create({
  field: { margin: SPACING.md },
});
