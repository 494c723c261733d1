import { StyleSheet } from 'react-native';

import { RADIUS, SIZES, SPACING } from '../../theme/metrics';
import { SwitchTrack } from './SwitchTrack';
import { Touchable } from './Touchable';

type SwitchProps = { accessibilityLabel: string; isOn: boolean; onChange(isOn: boolean): void };

export function Switch({ accessibilityLabel, isOn, onChange }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={accessibilityLabel}
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.target}
    >
      <SwitchTrack isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZES.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.pill,
  },
});
