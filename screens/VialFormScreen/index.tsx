import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { StackScreen } from '../../components/layout/StackScreen';
import { NoCompoundsState } from '../../components/vial/NoCompoundsState';
import { useAppState } from '../../hooks/useAppStore';
import { useVialStatus } from '../../hooks/useVialStatus';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { VialForm } from './components/VialForm';

export function VialFormScreen({ route }: RootScreenProps<'VialForm'>) {
  const { vialId, compoundId, returnsToLogForm = false } = route.params ?? {};
  const { t } = useTranslation();
  const editedVial = useVialStatus(vialId);
  const initialCompound = useAppState(
    ({ compounds }) =>
      findById(compounds, editedVial?.vial.compoundId ?? compoundId) ??
      compounds.find(({ archivedAt }) => !archivedAt),
  );

  if (vialId && !editedVial) {
    return (
      <MissingRecord
        screenTitle={t('vials.actions.edit')}
        title={t('vials.missingVial.title')}
        message={t('vials.missingVial.message')}
      />
    );
  }
  if (!initialCompound) {
    return (
      <StackScreen title={t('vials.add')} leadingButton="close">
        <NoCompoundsState />
      </StackScreen>
    );
  }
  return (
    <VialForm
      editedVial={editedVial}
      initialCompound={initialCompound}
      returnsToLogForm={returnsToLogForm}
    />
  );
}
