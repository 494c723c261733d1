import { useNavigation } from '@react-navigation/native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { useAppState } from '../../../hooks/useAppStore';

/** Shows only on a phone without compounds. */
export function RestoreButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasCompounds = useAppState((state) => state.compounds.length > 0);
  if (hasCompounds) return null;

  return (
    <Button
      label={t('routines.setup.restore')}
      icon={ArchiveRestore}
      variant="text"
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
