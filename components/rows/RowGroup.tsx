import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Card } from '../layout/Card';
import { Divider } from '../layout/Divider';

/** A card with a divider between its direct children. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <>
          {index > 0 && <Divider style={styles.divider} />}
          {row}
        </>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  divider: { marginHorizontal: SPACING.lg },
});
