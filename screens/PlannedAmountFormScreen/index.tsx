import { MissingRecord } from '../../components/feedback/MissingRecord';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { getRoutineIcon } from '../../components/routine/routineIcons';
import { DateRow } from '../../components/rows/DateRow';
import { DeleteRow } from '../../components/rows/DeleteRow';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { MAX_AMOUNT_LENGTH } from '../../constants/limits';
import { hasOwnUnit } from '../../domain/logs/amountUnit';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Compound } from '../../types/compound';
import type { LocalDate } from '../../types/fields';
import { usePlannedAmountForm } from './usePlannedAmountForm';

export function PlannedAmountFormScreen({
  route: { params },
}: RootScreenProps<'PlannedAmountForm'>) {
  const { t } = useFormatter();
  const compound = useAppState((state) => findById(state.compounds, params.compoundId));
  if (compound) return <PlannedAmountForm compound={compound} startDate={params.startDate} />;
  return (
    <MissingRecord
      screenTitle={t('plan.title')}
      title={t('routines.missing.title')}
      message={t('routines.missing.message')}
    />
  );
}

type PlannedAmountFormProps = { compound: Compound; startDate: LocalDate | undefined };

function PlannedAmountForm({ compound, startDate }: PlannedAmountFormProps) {
  const { t, formatCompoundName, formatUnit } = useFormatter();
  const form = usePlannedAmountForm(compound, startDate);
  const { draft, editedAmount, updateDraft, getFieldProps } = form;
  const isOil = compound.kind === 'oil';
  const hasSuffix = isOil || (draft.unit !== '' && !hasOwnUnit(draft.amountText));
  return (
    <FormScreen
      title={t(editedAmount ? 'plan.form.editTitle' : 'plan.add')}
      form={form}
      onSave={form.handleSave}
    >
      <RowGroup>
        <Row icon={getRoutineIcon(compound)} label={formatCompoundName(compound)} />
      </RowGroup>
      <TextField
        label={t('plan.form.amount')}
        value={draft.amountText}
        onChangeText={(amountText) => updateDraft({ amountText })}
        hint={t('routines.compound.plannedAmountHint')}
        suffix={hasSuffix ? formatUnit(draft.unit) : undefined}
        characterLimit={MAX_AMOUNT_LENGTH}
        inputMode={isOil ? 'decimal' : 'text'}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={!editedAmount}
        isLarge
        {...getFieldProps('amount')}
      />
      <RowGroup>
        <DateRow
          label={t('plan.form.startDate')}
          value={draft.startDate}
          onChange={(date) => updateDraft({ startDate: date })}
          error={getFieldProps('startDate').error}
        />
      </RowGroup>
      {editedAmount && (
        <DeleteRow
          label={t('plan.form.delete')}
          onPress={() => void form.deleteAmount(editedAmount)}
        />
      )}
    </FormScreen>
  );
}
