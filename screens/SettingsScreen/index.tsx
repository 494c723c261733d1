import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/content/AppText';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppState, useServices } from '../../hooks/useAppStore';
import { AboutRows } from './components/AboutRows';
import { AppRows } from './components/AppRows';
import { DataRows } from './components/DataRows';
import { FreePlanCard } from './components/FreePlanCard';
import { PrivacyRows } from './components/PrivacyRows';
import { ProPlanCard } from './components/ProPlanCard';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { appVersion } = useServices();
  const isPro = useAppState((state) => state.settings.isPro);

  return (
    <StackScreen title={t('settings.title')}>
      {isPro ? <ProPlanCard /> : <FreePlanCard />}
      <SectionLabel label={t('settings.sections.privacy')} />
      <PrivacyRows />
      <SectionLabel label={t('settings.sections.data')} />
      <DataRows />
      <SectionLabel label={t('settings.sections.app')} />
      <AppRows />
      <SectionLabel label={t('settings.sections.about')} />
      <AboutRows />
      <AppText variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version: appVersion })}
      </AppText>
    </StackScreen>
  );
}
