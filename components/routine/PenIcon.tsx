import Svg, { G, Path, Rect } from 'react-native-svg';

import type { GlyphProps } from '../content/Icon';

/** An injection pen on Lucide's 24-point grid. Lucide's own pen is one for writing. */
export function PenIcon({ color, size, strokeWidth = 2 }: GlyphProps) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <G
        transform="rotate(45 12 12)"
        fill="none"
        stroke={color}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Rect x={8.5} y={2} width={7} height={17} rx={2} />
        <Path d="M10.5 2v-3h3v3M8.5 6.5h7M12 10.5v4M10.5 19v2h3v-2M12 21v4.5" />
      </G>
    </Svg>
  );
}
