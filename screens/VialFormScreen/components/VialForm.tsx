import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { DateRow } from '../../../components/rows/DateRow';
import { FieldError } from '../../../components/fields/FieldError';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { StackScreen } from '../../../components/layout/StackScreen';
import { TextField } from '../../../components/fields/TextField';
import { useToday } from '../../../hooks/useToday';
import { useVialForm, type VialFormOptions } from '../useVialForm';
import { VialCompoundFields } from './VialCompoundFields';

export function VialForm(options: VialFormOptions) {
  const { t } = useTranslation();
  const today = useToday();
  const { scrollRef, totalRef, lowThresholdRef, ...form } = useVialForm(options);
  const { draft, compound, hasLogs, errors, updateDraft } = form;
  const isMl = draft.unit === 'ml';

  return (
    <StackScreen
      title={t(options.editedVial ? 'vials.actions.edit' : 'vials.add')}
      leadingButton="close"
      scrollRef={scrollRef}
      footer={
        <>
          <FieldError message={errors.save} />
          <Button label={t('ui.save')} isBusy={form.isBusy} onPress={form.handleSave} />
        </>
      }
    >
      <VialCompoundFields
        vialId={form.vialId}
        compound={compound}
        options={form.compoundOptions}
        isFixed={hasLogs || options.returnsToLogForm}
        fixedCaption={hasLogs ? t('vials.form.fixedFields') : undefined}
        onChange={form.changeCompound}
      />
      <SectionLabel label={t('vials.form.contents')} />
      {compound.kind === 'oil' && !hasLogs && (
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
        ref={totalRef}
        label={t(isMl ? 'vials.form.totalMl' : 'vials.form.totalDoses')}
        value={draft.totalText}
        onChangeText={(totalText) => updateDraft({ totalText })}
        suffix={isMl ? 'ml' : undefined}
        inputMode={isMl ? 'decimal' : 'numeric'}
        isLarge
        error={errors.total}
      />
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
          error={errors.expiry}
        />
      </RowGroup>
      <TextField
        ref={lowThresholdRef}
        label={t('vials.form.lowThreshold')}
        value={draft.lowThresholdText}
        onChangeText={(lowThresholdText) => updateDraft({ lowThresholdText })}
        hint={t(isMl ? 'vials.form.lowThresholdHintMl' : 'vials.form.lowThresholdHint')}
        inputMode="numeric"
        error={errors.lowThreshold}
      />
    </StackScreen>
  );
}
