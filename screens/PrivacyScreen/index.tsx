import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '../../components/layout/LegalDocument';

const SECTION_KEYS = [
  'stored',
  'analytics',
  'crashes',
  'choice',
  'purchases',
  'reminders',
  'appLock',
  'files',
  'deleting',
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('legal.privacy.title')}
      icon={ShieldCheck}
      summary={{ title: t('legal.privacy.summary.title'), text: t('legal.privacy.summary.text') }}
      sections={SECTION_KEYS.map((key) => t(`legal.privacy.${key}`, { returnObjects: true }))}
    />
  );
}
