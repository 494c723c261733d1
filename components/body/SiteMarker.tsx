import { useTranslation } from 'react-i18next';
import { Circle, G, Path, Text } from 'react-native-svg';

import type { ColorToken } from '../../theme/colors';
import { useTheme } from '../../theme/themeContext';
import { FONT_FAMILIES } from '../../theme/typography';
import { FIGURE_WIDTH, SITE_POSITIONS } from './bodyGeometry';
import { type BodyMarker, MARKER_COLORS } from './bodyMarkers';

/** The largest count that fits the marker together with its unit. */
const MAX_DAY_COUNT = 99;
const BADGE_OFFSET = 14;
const CHECK_PATH = 'M-3.5 0.3l2.4 2.4L3.5 -2.4';
const PAUSE_PATH = 'M-1.8 -2.6v5.2M1.8 -2.6v5.2';

export function SiteMarker({
  locationKey,
  variant,
  daysSinceUse,
  isResting,
  isChecked,
}: BodyMarker) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { x, y } = SITE_POSITIONS[locationKey];
  const outwardOffset = x < FIGURE_WIDTH / 2 ? -BADGE_OFFSET : BADGE_OFFSET;

  function formatDayCount(): string {
    // Beside a check mark, a dash would read as a button that removes the site.
    if (daysSinceUse === null) return isChecked ? '' : '–';
    if (daysSinceUse > MAX_DAY_COUNT) return `${MAX_DAY_COUNT}+`;
    return t('sites.shortDayCount', { days: daysSinceUse });
  }

  return (
    <G transform={`translate(${x} ${y})`}>
      {variant === 'next' && (
        <Circle r={21} fill={colors.background} stroke={colors.primary} strokeWidth={2} />
      )}
      {variant === 'inactive' ? (
        <Circle
          r={7.5}
          fill="none"
          stroke={colors.textSecondary}
          strokeWidth={1.2}
          strokeDasharray="2.6 2.6"
        />
      ) : (
        <>
          <Circle
            r={17}
            fill={colors[MARKER_COLORS[variant].fill]}
            stroke={colors[MARKER_COLORS[variant].stroke]}
            strokeWidth={1.4}
          />
          <Text
            y={4.5}
            textAnchor="middle"
            fontFamily={FONT_FAMILIES.bold}
            fontSize={12.5}
            fill={colors[MARKER_COLORS[variant].text]}
          >
            {formatDayCount()}
          </Text>
        </>
      )}
      {isResting && <MarkerBadge x={-outwardOffset} path={PAUSE_PATH} fill="textSecondary" />}
      {isChecked && <MarkerBadge x={outwardOffset} path={CHECK_PATH} fill="text" />}
    </G>
  );
}

function MarkerBadge({ x, path, fill }: { x: number; path: string; fill: ColorToken }) {
  const { colors } = useTheme();
  return (
    <G transform={`translate(${x} ${-BADGE_OFFSET})`}>
      <Circle r={8} fill={colors[fill]} stroke={colors.card} strokeWidth={1.5} />
      <Path
        d={path}
        fill="none"
        stroke={colors.card}
        strokeWidth={1.8}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
