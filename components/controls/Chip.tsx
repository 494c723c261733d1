import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useNeutralFill } from '../../theme/tones';
import { AppText } from '../content/AppText';
import { ColorDot } from '../content/ColorDot';
import { Icon } from '../content/Icon';
import { Touchable } from './Touchable';

const SELECTED_COLORS = {
  button: { fill: 'primaryTint', foreground: 'primary' },
  checkbox: { fill: 'primaryTint', foreground: 'primary' },
  radio: { fill: 'primary', foreground: 'onPrimary' },
} as const;

type ChipProps = {
  label: string;
  onPress(): void;
  role?: keyof typeof SELECTED_COLORS;
  isSelected?: boolean;
  accessibilityLabel?: string;
  dotColor?: ColorToken;
};

export function Chip({
  label,
  onPress,
  role = 'button',
  isSelected = false,
  accessibilityLabel,
  dotColor,
}: ChipProps) {
  const styles = useStyles();
  const neutralFill = useNeutralFill();
  const { fill, foreground } = SELECTED_COLORS[role];
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel ?? label}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      fill={isSelected ? fill : neutralFill}
      style={[styles.chip, isSelected && styles.selected]}
    >
      {isSelected && role === 'checkbox' && (
        <Icon icon={Check} color={foreground} size={SIZES.smallIcon} strokeWidth={2.5} />
      )}
      {dotColor && (
        <View style={styles.dot}>
          <ColorDot color={dotColor} />
        </View>
      )}
      <AppText
        variant="label"
        weight={isSelected ? 'semibold' : 'medium'}
        color={isSelected ? foreground : 'text'}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    minHeight: SIZES.touchTarget,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: SIZES.touchTarget / 2,
    borderWidth: 1.5,
    borderColor: colors.transparent,
  },
  selected: { borderColor: colors.primary },
  // The ring keeps the dot visible on a selected chip of the same colour.
  dot: { padding: 2, borderRadius: RADIUS.pill, backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
