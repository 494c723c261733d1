import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { getRoutineIcon } from '../../components/routine/routineIcons';
import { DateRow } from '../../components/rows/DateRow';
import { DeleteRow } from '../../components/rows/DeleteRow';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { LabelFields } from '../../components/vial/LabelFields';
import { useAppState } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useToday';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Compound } from '../../types/compound';
import { useRefillForm } from './useRefillForm';

/** Adds sealed vials, or edits the refill that the route's `vialId` belongs to. */
export function RefillFormScreen({ route: { params } }: RootScreenProps<'RefillForm'>) {
  const { t } = useVialFormatter();
  const compound = useAppState((state) => findById(state.compounds, params.compoundId));
  if (compound) return <RefillForm compound={compound} vialId={params.vialId} />;
  return (
    <MissingRecord
      screenTitle={t('supplies.refill.add')}
      title={t('vials.missingVial.title')}
      message={t('vials.missingVial.message')}
    />
  );
}

function RefillForm({ compound, vialId }: { compound: Compound; vialId: string | undefined }) {
  const { t, formatCompoundName } = useVialFormatter(compound.id);
  const today = useToday();
  const form = useRefillForm(compound, vialId);
  const { draft, updateDraft } = form;
  return (
    <FormScreen
      title={t(form.isEditing ? 'supplies.refill.edit' : 'supplies.refill.add')}
      form={form}
      onSave={form.handleSave}
    >
      <RowGroup>
        <Row icon={getRoutineIcon(compound)} label={formatCompoundName(compound)} />
      </RowGroup>
      <TextField
        label={t('supplies.refill.count')}
        value={draft.countText}
        onChangeText={(countText) => updateDraft({ countText })}
        inputMode="numeric"
        selectTextOnFocus
        isLarge
        {...form.getFieldProps('count')}
      />
      <SectionLabel label={t('supplies.refill.eachVial')} />
      <LabelFields form={form} />
      <RowGroup>
        <DateRow
          label={t('vials.form.expires')}
          icon={CalendarClock}
          value={draft.expiresAt}
          minimumDate={today}
          onChange={(expiresAt) => updateDraft({ expiresAt })}
          onClear={() => updateDraft({ expiresAt: null })}
        />
      </RowGroup>
      {form.isEditing && (
        <DeleteRow label={t('supplies.refill.delete')} onPress={form.handleDelete} />
      )}
    </FormScreen>
  );
}
