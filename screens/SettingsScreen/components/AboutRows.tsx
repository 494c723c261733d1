import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Info from 'lucide-react-native/icons/info';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';

export function AboutRows() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <Row
        icon={Info}
        label={t('legal.disclaimer.title')}
        onPress={() => navigation.navigate('Disclaimer')}
      />
      <Row
        icon={FileText}
        label={t('legal.terms.title')}
        onPress={() => navigation.navigate('Terms')}
      />
      <Row
        icon={ShieldCheck}
        label={t('legal.privacy.title')}
        onPress={() => navigation.navigate('Privacy')}
      />
    </RowGroup>
  );
}
