import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { VialStatus } from '../../../domain/supplies/vials';
import { SIZES, SPACING } from '../../../theme/metrics';
import { VialListItem } from './VialListItem';

const FINISHED_HEADING = 'finishedHeading';
/** FlashList computes a layout for every item of its data, so finished vials come in pages. */
const PAGE_SIZE = 20;

type ListRow = VialStatus | typeof FINISHED_HEADING;

type VialListProps = {
  usableVials: VialStatus[];
  finishedVials: VialStatus[];
  onPressVial(vialId: string): void;
};

export function VialList({ usableVials, finishedVials, onPressVial }: VialListProps) {
  const { t } = useTranslation();
  const [finishedCount, setFinishedCount] = useState(PAGE_SIZE);
  const rows = useMemo(
    (): ListRow[] =>
      finishedVials.length > 0
        ? [...usableVials, FINISHED_HEADING, ...finishedVials.slice(0, finishedCount)]
        : usableVials,
    [usableVials, finishedVials, finishedCount],
  );

  function showOlderVials() {
    if (finishedCount < finishedVials.length) setFinishedCount(finishedCount + PAGE_SIZE);
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => (row === FINISHED_HEADING ? row : row.vial.id)}
      getItemType={(row) => (row === FINISHED_HEADING ? row : 'vial')}
      // The default would keep the old first row in view and hide a vial added above it.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={showOlderVials}
      onEndReachedThreshold={1}
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.row}>
          {item === FINISHED_HEADING ? (
            <SectionLabel label={t('vials.finished')} />
          ) : (
            <VialListItem status={item} onPress={onPressVial} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: SPACING.lg, paddingBottom: SIZES.floatingButtonClearance },
  row: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
