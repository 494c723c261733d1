import { useNavigation } from '@react-navigation/native';
import FileInput from 'lucide-react-native/icons/file-input';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';

export function ImportButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('import.title')}
      icon={FileInput}
      variant="text"
      onPress={() => navigation.navigate('Import')}
    />
  );
}
