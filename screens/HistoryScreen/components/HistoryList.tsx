import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import { memo, type ReactElement, type RefObject } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/content/AppText';
import { Card } from '../../../components/layout/Card';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { SPACING } from '../../../theme/metrics';
import type { LocalDate } from '../../../types/fields';
import type { HistoryItem } from '../useHistoryPage';

/** Keeping the position would leave a new first entry hidden above the viewport. */
const CONTENT_POSITION = { disabled: true };

type HistoryListProps = {
  listRef: RefObject<FlashListRef<HistoryItem> | null>;
  items: HistoryItem[];
  header: ReactElement;
  emptyState: ReactElement;
  onEndReached(): void;
};

export function HistoryList({
  listRef,
  items,
  header,
  emptyState,
  onEndReached,
}: HistoryListProps) {
  useScrollToTop(listRef);
  return (
    <FlashList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={CONTENT_POSITION}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

function renderItem({ item }: { item: HistoryItem }) {
  if ('entry' in item) {
    return (
      <View style={item.isLast && styles.item}>
        <TimelineRow entry={item.entry} isFirst={item.isFirst} isLast={item.isLast} />
      </View>
    );
  }
  return (
    <View style={styles.item}>
      {item.type === 'heading' ? (
        <DayHeading date={item.date} />
      ) : (
        <EmptyDayCard date={item.date} />
      )}
    </View>
  );
}

const DayHeading = memo(function DayHeading({ date }: { date: LocalDate }) {
  const { formatRelativeDate } = useFormatter();
  return (
    <SectionLabel label={upperFirst(formatRelativeDate(date, useToday(), { style: 'long' }))} />
  );
});

function EmptyDayCard({ date }: { date: LocalDate }) {
  const { t } = useFormatter();
  const isFuture = date > useToday();
  return (
    <Card>
      <AppText color="textSecondary">
        {t(isFuture ? 'history.emptyFutureDay' : 'history.emptyPastDay')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: SPACING.lg },
  item: { paddingBottom: SPACING.md },
});
