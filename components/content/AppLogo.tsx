import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { LOGO_COLORS } from '../../theme/colors';

const BLADE_PATH = 'M2 -2V-42C13 -42 22 -33 22 -22S13 -2 2 -2Z';
const BLADE_ANGLES = [20, 110, 200, 290];

export function AppLogo({ size }: { size: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-64 -64 128 128">
        <Rect x={-64} y={-64} width={128} height={128} rx={30} fill={LOGO_COLORS.background} />
        {BLADE_ANGLES.map((angle, index) => (
          <Path
            key={angle}
            d={BLADE_PATH}
            transform={`rotate(${angle})`}
            fill={index === 0 ? LOGO_COLORS.leadingBlade : LOGO_COLORS.blade}
          />
        ))}
      </Svg>
    </View>
  );
}
