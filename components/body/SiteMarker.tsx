import { Circle, G, Path, Text } from 'react-native-svg';

import { useTheme } from '../../theme/themeContext';
import { FONT_FAMILIES } from '../../theme/typography';
import type { SiteLocationKey } from '../../types/site';
import { SITE_POSITIONS } from './bodyGeometry';

export type BodyMarker = {
  siteId: string;
  locationKey: SiteLocationKey;
  /** `dashed` is a small ring, `outlined` a large one, `selected` filled, `next` filled with a halo. */
  variant: 'dashed' | 'outlined' | 'selected' | 'next';
  /** The position in the rotation. Without one, a selected marker shows a check mark. */
  number?: number;
};

export function SiteMarker({ locationKey, variant, number }: BodyMarker) {
  const { colors } = useTheme();
  const { x, y } = SITE_POSITIONS[locationKey];

  if (variant === 'dashed') {
    return (
      <Circle
        cx={x}
        cy={y}
        r={7.5}
        fill="none"
        stroke={colors.textSecondary}
        strokeWidth={1.2}
        strokeDasharray="2.6 2.6"
      />
    );
  }

  const isFilled = variant !== 'outlined';
  return (
    <G transform={`translate(${x} ${y})`}>
      {variant === 'next' && <Circle r={21} fill={colors.primary} fillOpacity={0.2} />}
      <Circle
        r={13}
        fill={isFilled ? colors.primary : colors.card}
        stroke={isFilled ? colors.card : colors.primary}
        strokeWidth={1.8}
      />
      {number !== undefined && (
        <Text
          y={4.5}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.bold}
          fontSize={13}
          fill={isFilled ? colors.onPrimary : colors.primary}
        >
          {number}
        </Text>
      )}
      {number === undefined && variant === 'selected' && (
        <Path
          d="M-5 0.5l3.5 3.5L5 -3.5"
          fill="none"
          stroke={colors.onPrimary}
          strokeWidth={2.2}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </G>
  );
}
