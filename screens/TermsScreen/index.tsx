import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';

import { LegalDocument } from '../../components/layout/LegalDocument';

const SECTION_KEYS = [
  'use',
  'medical',
  'plans',
  'billing',
  'cancelling',
  'records',
  'warranty',
] as const;

export function TermsScreen() {
  const { t } = useTranslation();
  return (
    <LegalDocument
      title={t('legal.terms.title')}
      icon={FileText}
      summary={{ title: t('legal.terms.summary.title'), text: t('legal.terms.summary.text') }}
      sections={SECTION_KEYS.map((key) => t(`legal.terms.${key}`, { returnObjects: true }))}
    />
  );
}
