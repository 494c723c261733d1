import { FlashList } from '@shopify/flash-list';
import Archive from 'lucide-react-native/icons/archive';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EmptyState } from '../../components/feedback/EmptyState';
import { StackScreen } from '../../components/layout/StackScreen';
import { VialActionSheet } from '../../components/vial/VialActionSheet';
import { VialCard } from '../../components/vial/VialCard';
import { listFinishedVials } from '../../domain/supplies/routineStock';
import { useAppState } from '../../hooks/useAppStore';
import { useVialFormatter } from '../../hooks/useVialFormatter';
import { useVialStatus } from '../../hooks/useVialStatus';
import { selectVialStatuses } from '../../store/stockSelectors';
import { SPACING } from '../../theme/metrics';

/** FlashList computes a layout for every item of its data, so the vials come in pages. */
const PAGE_SIZE = 20;

export function FinishedVialsScreen() {
  const { t } = useVialFormatter();
  const insets = useSafeAreaInsets();
  const statuses = useAppState(selectVialStatuses);
  const finishedVials = useMemo(() => listFinishedVials(statuses), [statuses]);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const [selectedVialId, setSelectedVialId] = useState<string>();
  const selectedVial = useVialStatus(selectedVialId);

  if (finishedVials.length === 0) {
    return (
      <StackScreen title={t('vials.finished')}>
        <EmptyState
          icon={Archive}
          title={t('vials.noFinished.title')}
          message={t('vials.noFinished.message')}
        />
      </StackScreen>
    );
  }

  function showOlderVials() {
    if (visibleCount < finishedVials.length) setVisibleCount(visibleCount + PAGE_SIZE);
  }

  return (
    <StackScreen title={t('vials.finished')} isScrollable={false}>
      <FlashList
        data={finishedVials.slice(0, visibleCount)}
        keyExtractor={({ vial }) => vial.id}
        onEndReached={showOlderVials}
        onEndReachedThreshold={1}
        contentContainerStyle={{ paddingTop: SPACING.lg, paddingBottom: insets.bottom }}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <VialCard status={item} onPress={() => setSelectedVialId(item.vial.id)} />
          </View>
        )}
      />
      {selectedVial && (
        <VialActionSheet status={selectedVial} onClose={() => setSelectedVialId(undefined)} />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
