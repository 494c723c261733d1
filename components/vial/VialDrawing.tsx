import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/themeContext';

const WIDTH = 56;
const HEIGHT = 96;
const SMALL_SCALE = 0.36;
const GLASS_PATH =
  'M18 14v7c0 6-14 8-14 19v45a8 8 0 0 0 8 8h32a8 8 0 0 0 8-8V40c0-11-14-13-14-19v-7z';
const BOTTOM_Y = 93;
const FULL_HEIGHT = 59;
const LIQUID_OPACITY = 0.6;
/** Keeps the last drops visible above the outline. */
const MIN_LIQUID_HEIGHT = 3;

type VialDrawingProps = { fillRatio: number; liquidColor?: ColorToken; isSmall?: boolean };

/** Decorative: the text beside it states what is left. */
export function VialDrawing({ fillRatio, liquidColor = 'primary', isSmall }: VialDrawingProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const scale = isSmall ? SMALL_SCALE : 1;
  const liquidHeight =
    fillRatio > 0 ? Math.max(MIN_LIQUID_HEIGHT, Math.min(1, fillRatio) * FULL_HEIGHT) : 0;
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Defs>
          <ClipPath id={clipId}>
            <Path d={GLASS_PATH} />
          </ClipPath>
        </Defs>
        <Path d={GLASS_PATH} fill={colors.panel} />
        <Rect
          y={BOTTOM_Y - liquidHeight}
          width={WIDTH}
          height={liquidHeight}
          fill={colors[liquidColor]}
          fillOpacity={LIQUID_OPACITY}
          clipPath={`url(#${clipId})`}
        />
        <Rect x={10} y={43} width={3} height={38} rx={1.5} fill={colors.glassHighlight} />
        <Path d={GLASS_PATH} fill="none" stroke={colors.outline} strokeWidth={1.5 / scale} />
        <Rect x={13} y={2} width={30} height={13} rx={4} fill={colors.textSecondary} />
      </Svg>
    </View>
  );
}
