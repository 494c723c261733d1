import { View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { useNeutralFill } from '../../theme/tones';
import { COLUMN_MAX_FONT_SCALE } from '../../theme/typography';
import { AppText } from '../content/AppText';
import type { SingleChoiceProps } from './option';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
const MIN_SEGMENT_WIDTH = 78;

type SegmentedControlProps<Value> = SingleChoiceProps<Value> & {
  /** Narrow segments, for labels of a few characters. */
  isCompact?: boolean;
};

export function SegmentedControl<Value extends string | number | null>({
  accessibilityLabel,
  options,
  value,
  onChange,
  isCompact,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const { colors } = useTheme();
  const trackFill = useNeutralFill();
  const thumbColor = trackFill === 'card' ? colors.primaryTint : colors.card;
  return (
    <View
      role="radiogroup"
      aria-label={accessibilityLabel}
      style={[styles.track, { backgroundColor: colors[trackFill] }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.accessibilityLabel}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isCompact && styles.compactSegment]}
          >
            {isSelected && <View style={[styles.thumb, { backgroundColor: thumbColor }]} />}
            <AppText
              variant="label"
              color={isSelected ? 'primary' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={COLUMN_MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // With large text a segment wraps before a word breaks.
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.field },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: MIN_SEGMENT_WIDTH,
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.field,
  },
  compactSegment: { minWidth: SIZES.touchTarget, paddingHorizontal: SPACING.sm },
  thumb: {
    position: 'absolute',
    inset: THUMB_INSET,
    borderRadius: RADIUS.field - THUMB_INSET,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
