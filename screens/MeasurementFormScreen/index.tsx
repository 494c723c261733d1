import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { ObservationForm } from '../../components/measurement/ObservationForm';
import { TimeFields } from '../../components/measurement/TimeFields';
import type { RootScreenProps } from '../../navigation/routes';
import { ResultCard } from './components/ResultCard';
import { useMeasurementForm } from './useMeasurementForm';

export function MeasurementFormScreen({ route }: RootScreenProps<'MeasurementForm'>) {
  const { t } = useTranslation();
  const form = useMeasurementForm(route.params);
  const { draft, editedMeasurement } = form;

  return (
    <ObservationForm collectionName="measurements" editedRecord={editedMeasurement} form={form}>
      {draft.results.map((result) => (
        <ResultCard
          key={result.id}
          result={result}
          suggestions={form.suggestions}
          usedNames={draft.results.map(({ nameText }) => nameText)}
          getFieldProps={form.getFieldProps}
          onChange={form.setResult}
          onRemove={draft.results.length > 1 ? () => form.removeResult(result.id) : undefined}
        />
      ))}
      {!editedMeasurement && (
        <Button
          label={t('measurements.form.addResult')}
          icon={Plus}
          variant="tinted"
          isCompact
          onPress={form.addResult}
        />
      )}
      <TimeFields
        time={draft.time}
        error={form.getFieldProps('time').error}
        onChange={(time) => form.updateDraft({ time })}
      />
    </ObservationForm>
  );
}
