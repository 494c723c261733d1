import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { GroupedRow } from './GroupedRow';

type RowListProps<Item> = {
  items: readonly Item[];
  header: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
  renderRow(item: Item): ReactElement;
};

/** A `RowGroup` of any length. It fills the panel of a screen that is not scrollable itself. */
export function RowList<Item>({ items, header, ref, renderRow }: RowListProps<Item>) {
  return (
    <FlashList
      ref={ref}
      data={items}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      renderItem={({ item, index }) => (
        <GroupedRow isFirst={index === 0} isLast={index === items.length - 1}>
          {renderRow(item)}
        </GroupedRow>
      )}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
});
