import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { CompoundForm } from './components/CompoundForm';

export function CompoundFormScreen({ route }: RootScreenProps<'CompoundForm'>) {
  const { t } = useTranslation();
  const compoundId = route.params?.compoundId;
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  if (compoundId && !compound) {
    return (
      <MissingRecord
        title={t('routines.missing.title')}
        message={t('routines.missing.message')}
        screenTitle={t('routines.compound.editTitle')}
      />
    );
  }
  return <CompoundForm key={compoundId} compound={compound} />;
}
