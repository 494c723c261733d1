import { HORMONE_UNIT } from '../../constants/presets';
import type { LabelDraft } from '../../domain/supplies/vialDraft';
import type { FieldProps } from '../../hooks/useDraftForm';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import { SegmentedControl } from '../controls/SegmentedControl';
import { TextField } from '../fields/TextField';

type LabelFieldsProps = {
  form: {
    draft: LabelDraft;
    updateDraft(changes: Partial<LabelDraft>): void;
    getFieldProps(field: 'total' | 'concentration'): FieldProps;
  };
  isUnitFixed?: boolean;
};

/** A vial's size and, for a hormone, its concentration. */
export function LabelFields({ form, isUnitFixed }: LabelFieldsProps) {
  const { t } = useVialFormatter(form.draft.compoundId);
  const { draft, updateDraft, getFieldProps } = form;
  const isMl = draft.unit === 'ml';
  return (
    <>
      {draft.concentrationText !== null && !isUnitFixed && (
        <SegmentedControl
          accessibilityLabel={t('vials.form.unit')}
          options={[
            { value: 'ml', label: t('vials.form.unitMl') },
            { value: 'doses', label: t('vials.form.unitDoses') },
          ]}
          value={draft.unit}
          onChange={(unit) => updateDraft({ unit })}
        />
      )}
      <TextField
        label={t(isMl ? 'vials.form.totalMl' : 'vials.form.totalDoses')}
        value={draft.totalText}
        onChangeText={(totalText) => updateDraft({ totalText })}
        suffix={isMl ? 'ml' : undefined}
        inputMode={isMl ? 'decimal' : 'numeric'}
        isLarge
        {...getFieldProps('total')}
      />
      {draft.concentrationText !== null && (
        <TextField
          label={t('vials.form.concentration')}
          value={draft.concentrationText}
          onChangeText={(concentrationText) => updateDraft({ concentrationText })}
          hint={t('vials.form.checkLabel')}
          suffix={`${HORMONE_UNIT}/ml`}
          inputMode="decimal"
          {...getFieldProps('concentration')}
        />
      )}
    </>
  );
}
