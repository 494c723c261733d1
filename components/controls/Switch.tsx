import { Switch as NativeSwitch, Platform, Pressable, StyleSheet } from 'react-native';

import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';

export type SwitchProps = {
  accessibilityLabel: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The phone's switch is lower than a touch target, so the area around it toggles it too. */
export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps) {
  const { colors } = useTheme();
  // Android's thumb is larger than its track and carries the colour.
  const colorProps = Platform.select({
    android: {
      trackColor: { true: colors.accent, false: colors.divider },
      thumbColor: isOn ? colors.primary : colors.outline,
    },
    default: {
      trackColor: { true: colors.primary, false: colors.outline },
      thumbColor: colors.card,
      ios_backgroundColor: colors.outline,
    },
  });

  return (
    <Pressable
      accessible={false}
      focusable={false}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <NativeSwitch
        {...colorProps}
        accessibilityLabel={accessibilityLabel}
        value={isOn}
        onValueChange={onChange}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
