import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../theme/metrics';

export const rowStyles = StyleSheet.create({
  /** A row of a `RowGroup`, inset like its dividers. */
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  /** Pads the text alone, so that a 44-point control beside it adds no height. */
  content: { flex: 1, paddingVertical: SPACING.md },
});
