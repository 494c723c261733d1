import { useTranslation } from 'react-i18next';

import { TextField } from '../../components/fields/TextField';
import { FormScreen } from '../../components/layout/FormScreen';
import { MAX_REORDER_LEAD_DAY_COUNT } from '../../constants/limits';
import { limitValue, parseWholeNumber } from '../../domain/input/fieldValidation';
import { useAppStore } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';

export function ReorderWarningScreen() {
  const { t } = useTranslation();
  const { state, actions } = useAppStore();
  const form = useDraftForm(
    () => ({ text: String(state.getState().settings.reorderLeadDayCount) }),
    ({ text }, separator) => {
      const number = parseWholeNumber(text, separator, { allowsZero: true });
      const dayCount = limitValue(number, MAX_REORDER_LEAD_DAY_COUNT);
      return { fields: { dayCount }, input: dayCount.ok ? dayCount.value : null };
    },
  );

  const handleSave = () =>
    form.submitInput(async (reorderLeadDayCount) => {
      await actions.updateSettings({ reorderLeadDayCount });
      form.closeForm(t('supplies.reorder.saved'));
    });

  return (
    <FormScreen title={t('supplies.reorder.title')} form={form} onSave={handleSave}>
      <TextField
        label={t('supplies.reorder.label')}
        value={form.draft.text}
        onChangeText={(text) => form.updateDraft({ text })}
        hint={t('supplies.reorder.hint')}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        isLarge
        {...form.getFieldProps('dayCount')}
      />
    </FormScreen>
  );
}
