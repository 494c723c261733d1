import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { RADIUS, SIZES } from '../../theme/metrics';
import { useToneColors } from '../../theme/tones';
import { Icon, type IconComponent } from '../content/Icon';
import { Touchable } from './Touchable';

type IconButtonProps = {
  icon: IconComponent;
  accessibilityLabel: string;
  accessibilityHint?: string;
  onPress(): void;
  /** Draws the icon without its circle. */
  isPlain?: boolean;
  /** Set it on a button that unfolds something. */
  isExpanded?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  icon,
  accessibilityLabel,
  accessibilityHint,
  onPress,
  isPlain,
  isExpanded,
  style,
}: IconButtonProps) {
  const { fill, foreground } = useToneColors(isExpanded ? 'primary' : 'neutral');
  return (
    <Touchable
      aria-label={accessibilityLabel}
      accessibilityHint={accessibilityHint}
      aria-expanded={isExpanded}
      onPress={() => onPress()}
      fill={isPlain ? 'transparent' : fill}
      style={[styles.button, style]}
    >
      <Icon icon={icon} color={isPlain ? 'textSecondary' : foreground} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.touchTarget,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
});
