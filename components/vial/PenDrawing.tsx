import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../../theme/themeContext';
import {
  type DrawingProps,
  getLiquidHeight,
  HEIGHT,
  LIQUID_OPACITY,
  SCALES,
  WIDTH,
} from './drawingGeometry';

const CARTRIDGE = { x: 18, y: 38, width: 20, height: 42 };

/** Decorative: the text beside it states what is left. */
export function PenDrawing({ fillRatio, liquidColor = 'primary', size = 'large' }: DrawingProps) {
  const { colors } = useTheme();
  const scale = SCALES[size];
  const liquidHeight = getLiquidHeight(fillRatio, CARTRIDGE.height);
  const outline = { fill: 'none', stroke: colors.outline, strokeWidth: 1.5 / scale };
  return (
    <View aria-hidden>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Rect {...CARTRIDGE} fill={colors.panel} />
        <Rect
          {...CARTRIDGE}
          y={CARTRIDGE.y + CARTRIDGE.height - liquidHeight}
          height={liquidHeight}
          fill={colors[liquidColor]}
          fillOpacity={LIQUID_OPACITY}
        />
        <Rect x={21} y={44} width={3} height={28} rx={1.5} fill={colors.glassHighlight} />
        <Rect {...CARTRIDGE} rx={2} {...outline} />
        <Path d="M28 86v9" {...outline} />
        <Rect x={22} y={80} width={12} height={7} rx={2} fill={colors.outline} />
        <Rect x={21} y={1} width={14} height={10} rx={3} fill={colors.outline} />
        <Rect x={16} y={8} width={24} height={32} rx={5} fill={colors.textSecondary} />
        <Rect x={23} y={17} width={10} height={8} rx={2} fill={colors.panel} />
      </Svg>
    </View>
  );
}
