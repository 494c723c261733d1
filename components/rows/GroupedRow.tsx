import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SPACING } from '../../theme/metrics';
import { NeutralFillContext } from '../../theme/tones';
import { Divider } from '../layout/Divider';

/** A row is a card of its own unless these say otherwise. */
export type GroupPosition = { isFirst?: boolean; isLast?: boolean };

/** One row of what looks like a `RowGroup`, for a list that mounts its rows one by one. */
export function GroupedRow({
  isFirst = true,
  isLast = true,
  children,
}: GroupPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.divider} />}
      <NeutralFillContext value="panel">{children}</NeutralFillContext>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  first: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  divider: { marginHorizontal: SPACING.lg },
}));
