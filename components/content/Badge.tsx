import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { type Tone, useToneColors } from '../../theme/tones';
import { AppText } from './AppText';

type BadgeProps = { label: string; tone?: Tone };

export function Badge({ label, tone = 'neutral' }: BadgeProps) {
  const { colors } = useTheme();
  const { fill, foreground } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <AppText
        variant="badge"
        weight="semibold"
        color={tone === 'neutral' ? 'textSecondary' : foreground}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: SPACING.sm, paddingVertical: 2, borderRadius: RADIUS.badge },
});
