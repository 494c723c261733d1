import range from 'lodash/range';
import { View } from 'react-native';

import { createThemedStyles } from '../../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../../theme/metrics';

type ProgressBarProps = { filledCount: number; segmentCount: number };

/** Decorative: the title states the same progress in words. */
export function ProgressBar({ filledCount, segmentCount }: ProgressBarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.bar}>
      {range(segmentCount).map((index) => (
        <View key={index} style={[styles.segment, index < filledCount && styles.filled]} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    width: '100%',
    maxWidth: 150,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  segment: { flex: 1, height: 5, borderRadius: RADIUS.pill, backgroundColor: colors.divider },
  filled: { backgroundColor: colors.primary },
}));
