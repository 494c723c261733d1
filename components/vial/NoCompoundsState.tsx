import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../feedback/EmptyState';
import { VialDrawing } from './VialDrawing';

/** Shown where a vial cannot be added yet, because it needs a compound. */
export function NoCompoundsState() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<VialDrawing fillRatio={0} />}
      title={t('vials.noCompounds.title')}
      message={t('vials.noCompounds.message')}
      action={{
        label: t('vials.noCompounds.action'),
        icon: Plus,
        onPress: () => navigation.navigate('CompoundForm'),
      }}
    />
  );
}
