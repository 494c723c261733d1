import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { Divider } from '../layout/Divider';

type RowListProps<Item> = {
  items: readonly Item[];
  header: ReactNode;
  ref?: Ref<FlashListRef<Item>>;
  renderRow(item: Item): ReactElement;
};

/** A `RowGroup` of any length. It fills the panel of a screen that is not scrollable itself. */
export function RowList<Item>({ items, header, ref, renderRow }: RowListProps<Item>) {
  const styles = useStyles();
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
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider style={styles.divider} />}
          {renderRow(item)}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, paddingBottom: SPACING.md },
  row: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { marginHorizontal: SPACING.lg },
}));
