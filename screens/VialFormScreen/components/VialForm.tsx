import CalendarClock from 'lucide-react-native/icons/calendar-clock';

import { MoreOptions } from '../../../components/controls/MoreOptions';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/layout/FormScreen';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { getRoutineIcon } from '../../../components/routine/routineIcons';
import { DateRow } from '../../../components/rows/DateRow';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { LabelFields } from '../../../components/vial/LabelFields';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { useVialForm, type VialFormOptions } from '../useVialForm';

export function VialForm(options: VialFormOptions) {
  const today = useToday();
  const form = useVialForm(options);
  const { draft, compound, compoundOptions, hasLogs, updateDraft, getFieldProps } = form;
  const { t, formatCompoundName } = useVialFormatter(compound.id);
  const isCompoundFixed = hasLogs || options.returnsToLogForm || compoundOptions.length === 1;

  return (
    <FormScreen
      title={t(options.editedVial ? 'vials.actions.edit' : 'vials.add')}
      form={form}
      onSave={form.handleSave}
    >
      {isCompoundFixed ? (
        <RowGroup>
          <Row
            icon={getRoutineIcon(compound)}
            label={formatCompoundName(compound)}
            caption={hasLogs ? t('vials.form.fixedFields') : undefined}
          />
        </RowGroup>
      ) : (
        <SelectField
          label={t('vials.form.compound')}
          options={compoundOptions.map((option) => ({
            value: option.id,
            label: formatCompoundName(option),
          }))}
          value={compound.id}
          onChange={form.changeCompound}
        />
      )}
      <SectionLabel label={t('vials.form.contents')} />
      <LabelFields form={form} isUnitFixed={hasLogs} />
      <SectionLabel label={t('vials.form.datesAndWarnings')} />
      <RowGroup>
        <DateRow
          label={t('vials.form.opened')}
          value={draft.openedAt}
          maximumDate={today}
          onChange={(openedAt) => updateDraft({ openedAt })}
        />
        <DateRow
          label={t('vials.form.expires')}
          icon={CalendarClock}
          value={draft.expiresAt}
          minimumDate={draft.openedAt}
          onChange={(expiresAt) => updateDraft({ expiresAt })}
          onClear={() => updateDraft({ expiresAt: null })}
          error={getFieldProps('expiry').error}
        />
      </RowGroup>
      <TextField
        label={t('vials.form.lowThreshold')}
        value={draft.lowThresholdText}
        onChangeText={(lowThresholdText) => updateDraft({ lowThresholdText })}
        hint={t(
          draft.unit === 'ml' ? 'vials.form.lowThresholdHintMl' : 'vials.form.lowThresholdHint',
        )}
        inputMode="numeric"
        {...getFieldProps('lowThreshold')}
      />
      {/* Another compound can bring the days of its last vial, which must not be hidden. */}
      <MoreOptions key={compound.id} startsExpanded={draft.useWithinText !== ''}>
        <TextField
          label={t('vials.form.useWithin')}
          value={draft.useWithinText}
          onChangeText={(useWithinText) => updateDraft({ useWithinText })}
          hint={t('vials.form.useWithinHint')}
          inputMode="numeric"
          {...getFieldProps('useWithin')}
        />
      </MoreOptions>
    </FormScreen>
  );
}
