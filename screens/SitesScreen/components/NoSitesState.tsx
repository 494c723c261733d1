import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../../components/feedback/EmptyState';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';

type NoSitesStateProps = { hasRoutines: boolean; isRoutineSelected: boolean };

export function NoSitesState({ hasRoutines, isRoutineSelected }: NoSitesStateProps) {
  const { t } = useTranslation();
  const openLimitedRoute = useLimitedNavigation();
  const heading = { icon: MapPinOff, title: t('sites.empty.title') };

  if (hasRoutines) {
    const message = t(isRoutineSelected ? 'sites.empty.routine' : 'sites.empty.allRoutines');
    return <EmptyState {...heading} message={message} />;
  }
  return (
    <EmptyState
      {...heading}
      message={t('sites.empty.noRoutines')}
      action={{
        label: t('today.empty.action'),
        icon: Plus,
        onPress: () => openLimitedRoute({ name: 'Setup' }),
      }}
    />
  );
}
