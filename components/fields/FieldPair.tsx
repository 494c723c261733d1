import type { PropsWithChildren } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../theme/metrics';

const MIN_FIELD_WIDTH = 120;

/** The style of a field in a `FieldPair`. Its basis grows with the text size, so the pair wraps. */
export function usePairedFieldStyle() {
  const { fontScale } = useWindowDimensions();
  return { flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale };
}

export function FieldPair({ children }: PropsWithChildren) {
  return <View style={styles.pair}>{children}</View>;
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
});
