import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { AppText } from '../content/AppText';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', foreground: 'onPrimary' },
  tinted: { fill: 'primaryTint', foreground: 'primary' },
  danger: { fill: 'danger', foreground: 'onDanger' },
  text: { fill: 'transparent', foreground: 'primary' },
  secondaryText: { fill: 'transparent', foreground: 'textSecondary' },
  dangerText: { fill: 'transparent', foreground: 'danger' },
} satisfies Record<string, { fill: ColorToken; foreground: ColorToken }>;

type ButtonProps = {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  icon?: IconComponent;
  isCompact?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one label. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, foreground } = VARIANTS[variant];
  const contentColor = isDisabled ? 'textSecondary' : foreground;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      fill={isDisabled && fill !== 'transparent' ? 'divider' : fill}
      style={[styles.button, isCompact && styles.compact, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon icon={icon} color={contentColor} />}
      <AppText
        variant={isCompact ? 'label' : 'cardTitle'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.control,
    minWidth: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  compact: {
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
