import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { LANGUAGE_NAMES } from '../../../constants/languageNames';
import { useAppState } from '../../../hooks/useAppStore';
import { HomeTimeRow } from './HomeTimeRow';

export function AppRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colorScheme = useAppState((state) => state.settings.colorScheme);
  const language = useAppState((state) => state.settings.language);

  return (
    <RowGroup>
      <Row
        icon={Palette}
        label={t('settings.appearance.title')}
        value={
          colorScheme === 'system' ? t('settings.system') : t(`settings.appearance.${colorScheme}`)
        }
        onPress={() => navigation.navigate('Appearance')}
      />
      <Row
        icon={Languages}
        label={t('settings.language.title')}
        value={language === 'system' ? t('settings.system') : LANGUAGE_NAMES[language]}
        onPress={() => navigation.navigate('Language')}
      />
      <HomeTimeRow />
    </RowGroup>
  );
}
