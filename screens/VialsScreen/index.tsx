import Archive from 'lucide-react-native/icons/archive';
import Bell from 'lucide-react-native/icons/bell';
import Plus from 'lucide-react-native/icons/plus';
import sortBy from 'lodash/sortBy';

import { IconButton } from '../../components/controls/IconButton';
import { EmptyState } from '../../components/feedback/EmptyState';
import { TabScreen } from '../../components/layout/TabScreen';
import { Row } from '../../components/rows/Row';
import { RowGroup } from '../../components/rows/RowGroup';
import { NoCompoundsState } from '../../components/vial/NoCompoundsState';
import { PenDrawing } from '../../components/vial/PenDrawing';
import { VialActionSheet } from '../../components/vial/VialActionSheet';
import { VialDrawing } from '../../components/vial/VialDrawing';
import { isUntracked } from '../../domain/supplies/routineStock';
import { isUsable } from '../../domain/supplies/vials';
import { useAppState } from '../../hooks/useAppStore';
import { useLimitedNavigation } from '../../hooks/useLimitedNavigation';
import { useIsPen, useVialFormatter } from '../../hooks/useVialFormatter';
import { useVialStatus } from '../../hooks/useVialStatus';
import type { TabRouteProps } from '../../navigation/routes';
import { selectRoutineStocks, selectVialStatuses } from '../../store/stockSelectors';
import { RoutineStockCard } from './components/RoutineStockCard';
import { SupplyList } from './components/SupplyList';

const ILLUSTRATION_FILL_RATIO = 0.6;

/** The route's `vialId` is the vial whose sheet is open, so another screen can open one too. */
export function VialsScreen({ route, navigation }: TabRouteProps<'Vials'>) {
  const { t } = useVialFormatter();
  const Drawing = useIsPen() ? PenDrawing : VialDrawing;
  const navigateWithinLimit = useLimitedNavigation();
  const stocks = useAppState(selectRoutineStocks);
  const statuses = useAppState(selectVialStatuses);
  const hasVials = useAppState(({ vials }) => vials.length > 0);
  const hasSupplies = useAppState(({ supplies }) => supplies.length > 0);
  const leadDayCount = useAppState(({ settings }) => settings.reorderLeadDayCount);
  const selectedVial = useVialStatus(route.params?.vialId);
  const usableCount = statuses.filter(isUsable).length;
  const finishedCount = statuses.length - usableCount;
  const selectVial = (vialId?: string) => navigation.setParams({ vialId });
  const addVial = () => navigateWithinLimit({ name: 'VialForm' });

  if (!hasVials && !hasSupplies) {
    return (
      <TabScreen title={t('ui.tabs.vials')}>
        {stocks.length > 0 ? (
          <>
            <EmptyState
              illustration={<Drawing fillRatio={ILLUSTRATION_FILL_RATIO} />}
              title={t('vials.noVials.title')}
              message={t('vials.noVials.message')}
              action={{ label: t('vials.add'), icon: Plus, onPress: addVial }}
            />
            <SupplyList />
          </>
        ) : (
          <NoCompoundsState />
        )}
      </TabScreen>
    );
  }

  return (
    <TabScreen
      title={t('ui.tabs.vials')}
      eyebrow={t('vials.inUse', { count: usableCount })}
      headerButtons={
        <IconButton icon={Plus} accessibilityLabel={t('vials.add')} onPress={addVial} />
      }
    >
      {sortBy(stocks, isUntracked).map((stock) => (
        <RoutineStockCard key={stock.compound.id} stock={stock} onPressVial={selectVial} />
      ))}
      <SupplyList />
      <RowGroup>
        <Row
          icon={Bell}
          label={t('supplies.reorder.title')}
          value={
            leadDayCount === 0
              ? t('supplies.reorder.off')
              : t('supplies.reorder.daysBefore', { count: leadDayCount })
          }
          onPress={() => navigation.navigate('ReorderWarning')}
        />
        {finishedCount > 0 && (
          <Row
            icon={Archive}
            label={t('vials.finished')}
            value={String(finishedCount)}
            onPress={() => navigation.navigate('FinishedVials')}
          />
        )}
      </RowGroup>
      {selectedVial && <VialActionSheet status={selectedVial} onClose={() => selectVial()} />}
    </TabScreen>
  );
}
