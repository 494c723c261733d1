import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordOf } from '../../domain/records/collections';
import { useActions } from '../../hooks/useAppStore';
import { useDeleteObservation } from '../../hooks/useDeleteObservation';
import type { useDraftForm } from '../../hooks/useDraftForm';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';
import type { ObservationInput } from '../../store/actions/observationActions';
import type { ObservationCollectionName } from '../../types/observation';
import { IconButton } from '../controls/IconButton';
import { FormScreen } from '../layout/FormScreen';
import { RecordKindSwitch } from './RecordKindSwitch';

type ObservationFormProps<Name extends ObservationCollectionName> = {
  collectionName: Name;
  editedRecord: RecordOf<Name> | undefined;
  form: Pick<
    ReturnType<typeof useDraftForm<object, string, ObservationInput<Name>[]>>,
    'isBusy' | 'saveError' | 'submitInput' | 'allowLeaving' | 'closeForm'
  >;
  children: ReactNode;
};

/** The frame of the measurement and note forms: saving and deleting, each with Undo. */
export function ObservationForm<Name extends ObservationCollectionName>({
  collectionName,
  editedRecord,
  form,
  children,
}: ObservationFormProps<Name>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const actions = useActions();
  const deleteObservation = useDeleteObservation();
  const { submit } = useSubmitWithSnackbar();
  const textKey: `measurements.${ObservationCollectionName}` = `measurements.${collectionName}`;

  const undoSave = (inputs: ObservationInput<Name>[]) =>
    editedRecord
      ? actions.saveObservations(collectionName, [editedRecord])
      : actions.deleteObservations(
          collectionName,
          inputs.map(({ id }) => id),
        );

  const handleSave = () =>
    form.submitInput(async (inputs) => {
      await actions.saveObservations(collectionName, inputs);
      form.closeForm(t(`${textKey}.saved`, { count: inputs.length }), {
        label: t('ui.undo'),
        onPress: () => void submit(() => undoSave(inputs)),
      });
    });

  async function handleDelete(record: RecordOf<Name>) {
    if (!(await deleteObservation(record))) return;
    form.allowLeaving();
    navigation.goBack();
  }

  return (
    <FormScreen
      title={t(editedRecord ? `${textKey}.edit` : `${textKey}.add`)}
      headerTrailing={
        editedRecord && (
          <IconButton
            icon={Trash2}
            accessibilityLabel={t(`${textKey}.delete`)}
            onPress={() => void handleDelete(editedRecord)}
          />
        )
      }
      form={form}
      onSave={handleSave}
    >
      <RecordKindSwitch />
      {children}
    </FormScreen>
  );
}
