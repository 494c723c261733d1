import Plus from 'lucide-react-native/icons/plus';
import { useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { FloatingButton } from '../../components/controls/FloatingButton';
import { TabScreen } from '../../components/layout/TabScreen';
import { NoCompoundsState } from '../../components/vial/NoCompoundsState';
import { VialDrawing } from '../../components/vial/VialDrawing';
import { groupVials } from '../../domain/supplies/vialList';
import { listVialStatuses } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useHasCompound } from '../../hooks/useHasCompound';
import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';
import { useToday } from '../../hooks/useToday';
import type { TabRouteProps } from '../../navigation/routes';
import { VialActionSheet } from './components/VialActionSheet';
import { VialList } from './components/VialList';

const ILLUSTRATION_FILL_RATIO = 0.6;

/** The route's `vialId` is the vial whose sheet is open, so another screen can open one too. */
export function VialsScreen({ route, navigation }: TabRouteProps<'Vials'>) {
  const { t } = useTranslation();
  const navigateWithinLimit = useLimitedNavigation();
  const hasCompound = useHasCompound();
  const vials = useAppState((state) => state.vials);
  const logIndex = useAppState((state) => state.logIndex);
  const today = useToday();
  const statuses = useMemo(
    () => listVialStatuses(vials, logIndex, today),
    [vials, logIndex, today],
  );
  const groups = useMemo(() => groupVials(statuses), [statuses]);
  const selectedStatus = statuses.find(({ vial }) => vial.id === route.params?.vialId);
  const selectVial = useCallback(
    (vialId?: string) => navigation.setParams({ vialId }),
    [navigation],
  );
  const addVial = () => navigateWithinLimit({ name: 'VialForm' });

  if (statuses.length === 0) {
    return (
      <TabScreen title={t('ui.tabs.vials')}>
        {hasCompound ? (
          <EmptyState
            illustration={<VialDrawing fillRatio={ILLUSTRATION_FILL_RATIO} />}
            title={t('vials.noVials.title')}
            message={t('vials.noVials.message')}
            action={{ label: t('vials.add'), icon: Plus, onPress: addVial }}
          />
        ) : (
          <NoCompoundsState />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('ui.tabs.vials')}
      eyebrow={t('vials.inUse', { count: groups.usableVials.length })}
      floatingButton={<FloatingButton label={t('vials.add')} onPress={addVial} />}
      isScrollable={false}
    >
      <VialList {...groups} onPressVial={selectVial} />
      {selectedStatus && <VialActionSheet status={selectedStatus} onClose={() => selectVial()} />}
    </TabScreen>
  );
}
