import { View } from 'react-native';

import type { ColorToken } from '../../theme/colors';
import { RADIUS } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';

const DEFAULT_SIZE = 8;

type ColorDotProps = { color: ColorToken; size?: number };

/** Decorative: the text beside it, or its control's label, names what the colour stands for. */
export function ColorDot({ color, size = DEFAULT_SIZE }: ColorDotProps) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: RADIUS.pill,
        backgroundColor: colors[color],
      }}
    />
  );
}
