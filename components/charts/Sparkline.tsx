import { useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { MEASUREMENT_COLOR } from '../../constants/measurementPresets';
import { computeSparklineGeometry } from '../../domain/charts/sparklineGeometry';
import { type MeasurementSeries, toChartPoint } from '../../domain/measurements/measurementSeries';
import { CHART_SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';

const MAX_POINT_COUNT = 12;
const DOT_RADIUS = 3.5;

type SparklineProps = { series: MeasurementSeries; style?: StyleProp<ViewStyle> };

/** The latest results, as wide as its parent. Decorative: the latest value must stand beside it. */
export function Sparkline({ series, style }: SparklineProps) {
  const color = useTheme().colors[MEASUREMENT_COLOR];
  const [width, setWidth] = useState(0);
  const height = CHART_SIZES.sparklineHeight;
  const points = series.measurements.slice(-MAX_POINT_COUNT).map(toChartPoint);
  const geometry = computeSparklineGeometry(points, { width, height, inset: DOT_RADIUS });
  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[{ height }, style]}
    >
      {geometry && width > 0 && (
        <Svg width={width} height={height} style={styles.drawing}>
          <Path
            d={geometry.linePath}
            fill="none"
            stroke={color}
            strokeWidth={CHART_SIZES.lineWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={geometry.lastX} cy={geometry.lastY} r={DOT_RADIUS} fill={color} />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ drawing: { position: 'absolute' } });
