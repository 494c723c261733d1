import { type ComponentType, memo } from 'react';
import { View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';

export type GlyphProps = { color: string; size: number; strokeWidth?: number };
export type IconComponent = ComponentType<GlyphProps>;

type IconProps = { icon: IconComponent; color?: ColorToken; size?: number; strokeWidth?: number };

/** Decorative: the control or text beside it carries the accessible name. */
export const Icon = memo(function Icon({
  icon: Glyph,
  color = 'text',
  size = SIZES.icon,
  strokeWidth = 2,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
});
