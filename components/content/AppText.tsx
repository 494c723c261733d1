import { memo } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/themeContext';
import {
  FONT_FAMILIES,
  type FontWeight,
  MAX_FONT_SCALES,
  type TextVariant,
  TYPOGRAPHY,
} from '../../theme/typography';
import { bindUnits } from '../../utils/format/bindUnits';

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorToken;
  weight?: FontWeight;
  align?: 'center' | 'right';
  /** Gives digits equal widths, for times and amounts. */
  isTabular?: boolean;
  /** Leaves the spaces as they are, for an amount that is kept as typed. */
  isVerbatim?: boolean;
};

export const AppText = memo(function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  isTabular,
  isVerbatim,
  style,
  children,
  ...textProps
}: AppTextProps) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      {...textProps}
      style={[
        styles[variant],
        { color: colors[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        align && styles[align],
        isTabular && styles.tabular,
        style,
      ]}
    >
      {typeof children === 'string' && !isVerbatim ? bindUnits(children) : children}
    </Text>
  );
});

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  tabular: { fontVariant: ['tabular-nums'] },
});
