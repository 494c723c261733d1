import { useId } from 'react';
import { View } from 'react-native';
import Svg, { ClipPath, Defs, Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/themeContext';
import {
  type DrawingProps,
  getLiquidHeight,
  HEIGHT,
  LIQUID_OPACITY,
  SCALES,
  WIDTH,
} from './drawingGeometry';

const GLASS_PATH =
  'M18 14v7c0 6-14 8-14 19v45a8 8 0 0 0 8 8h32a8 8 0 0 0 8-8V40c0-11-14-13-14-19v-7z';
const BOTTOM_Y = 93;
const FULL_HEIGHT = 59;

/** Decorative: the text beside it states what is left. */
export function VialDrawing({ fillRatio, liquidColor = 'primary', size = 'large' }: DrawingProps) {
  const { colors } = useTheme();
  const clipId = useId();
  const scale = SCALES[size];
  const liquidHeight = getLiquidHeight(fillRatio, FULL_HEIGHT);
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
