import { Fragment, memo } from 'react';
import { G, Line, Path, Rect, Text } from 'react-native-svg';

import type { RoutineColor } from '../../constants/routineColors';
import type { ChartGeometry } from '../../domain/charts/chartGeometry';
import { CHART_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import { FONT_FAMILIES } from '../../theme/typography';

type ChartDrawingProps = { geometry: ChartGeometry; color: RoutineColor };

/** The SVG elements of `geometry`. Memoized, so that moving the selection draws none again. */
export const ChartDrawing = memo(function ChartDrawing({ geometry, color }: ChartDrawingProps) {
  const { colors } = useTheme();
  const { plot, fontSize } = geometry;
  const axisText = { fontSize, fontFamily: FONT_FAMILIES.regular, fill: colors.textSecondary };
  return (
    <G>
      <Path d={geometry.areaPath} fill={colors[`${color}Tint`]} />
      {geometry.valueTicks.map(({ label, x, y, lineY }) => (
        <Fragment key={label}>
          <Line x1={plot.left} x2={plot.right} y1={lineY} y2={lineY} stroke={colors.divider} />
          <Text x={x} y={y} textAnchor="end" {...axisText}>
            {label}
          </Text>
        </Fragment>
      ))}
      {geometry.dateTicks.map(({ label, x, y }) => (
        <Text key={x} x={x} y={y} textAnchor="middle" {...axisText}>
          {label}
        </Text>
      ))}
      {geometry.bands.map(({ label, labelX, labelY, color: bandColor, ...box }, index) => (
        <Fragment key={index}>
          <Rect {...box} rx={CHART_SIZES.bandRadius} fill={colors[`${bandColor}Tint`]} />
          <Text
            x={labelX}
            y={labelY}
            textAnchor="middle"
            fontSize={fontSize}
            fontFamily={FONT_FAMILIES.semibold}
            fill={colors[bandColor]}
          >
            {label}
          </Text>
        </Fragment>
      ))}
      <G stroke={colors[color]} strokeWidth={CHART_SIZES.lineWidth} strokeLinejoin="round">
        <Path d={geometry.linePath} fill="none" strokeLinecap="round" />
        {geometry.markers.map(({ path, transform }, index) => (
          <Path key={index} d={path} transform={transform} fill={colors.card} />
        ))}
      </G>
    </G>
  );
});
