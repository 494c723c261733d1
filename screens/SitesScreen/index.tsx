import { useTranslation } from 'react-i18next';

import { TabScreen } from '../../components/TabScreen';

export function SitesScreen() {
  const { t } = useTranslation();
  return <TabScreen title={t('ui.tabs.sites')} />;
}
