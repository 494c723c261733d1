import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { NeutralFillContext } from '../../theme/tones';
import { Touchable } from '../controls/Touchable';

type CardProps = {
  children: ReactNode;
  fill?: ColorToken;
  isHero?: boolean;
  /** Makes the whole card one button, which must then hold no other control. */
  onPress?(): void;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Card({
  children,
  fill = 'card',
  isHero,
  onPress,
  accessibilityLabel,
  style,
}: CardProps) {
  const { colors } = useTheme();
  const cardStyle = [styles.card, isHero && styles.hero, style];
  return (
    <NeutralFillContext value="panel">
      {onPress ? (
        <Touchable
          aria-label={accessibilityLabel}
          onPress={() => onPress()}
          fill={fill}
          style={cardStyle}
        >
          {children}
        </Touchable>
      ) : (
        <View style={[{ backgroundColor: colors[fill] }, cardStyle]}>{children}</View>
      )}
    </NeutralFillContext>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card },
  hero: { borderRadius: RADIUS.heroCard },
});
