import Info from 'lucide-react-native/icons/info';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '../../components/layout/LegalDocument';

const SECTION_KEYS = ['amounts', 'reminders', 'help'] as const;

export function DisclaimerScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('legal.disclaimer.title')}
      icon={Info}
      summary={{ title: t('welcome.disclaimer.title'), text: t('welcome.disclaimer.text') }}
      sections={SECTION_KEYS.map((key) => t(`legal.disclaimer.${key}`, { returnObjects: true }))}
    />
  );
}
