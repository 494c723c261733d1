import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Line, Path } from 'react-native-svg';

import type { RoutineColor } from '../../constants/routineColors';
import { findNearestRecord } from '../../domain/logs/logGroup';
import { CHART_SIZES, SIZES } from '../../theme/metrics';
import { useTheme } from '../../theme/themeContext';
import type { RecordTime } from '../../types/recordTime';
import type { Chart } from '../../utils/charts/createCharts';
import { AppText } from '../content/AppText';
import { ChartDrawing } from './ChartDrawing';

type ChartCanvasProps<Item> = {
  chart: Chart<Item>;
  /** Spoken before the chart's summary. */
  title: string;
  color: RoutineColor;
  selectedRecord: Item | undefined;
  onSelect(record: NoInfer<Item> | undefined): void;
  onWidthChange(width: number): void;
};

/** A tap or a sideways drag selects the nearest record. A vertical drag scrolls the screen. */
export function ChartCanvas<Item extends RecordTime>({
  chart: { geometry, records, toPoint, summary },
  title,
  color,
  selectedRecord,
  onSelect,
  onWidthChange,
}: ChartCanvasProps<Item>) {
  const { colors } = useTheme();
  const { width, height, plot, getX } = geometry;
  const selectAt = ({ x }: { x: number }) => onSelect(findNearestRecord(records, getX.invert(x)));
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-SIZES.swipeSlop, SIZES.swipeSlop])
      .failOffsetY([-SIZES.swipeSlop, SIZES.swipeSlop])
      .onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).maxDistance(SIZES.swipeSlop).onStart(selectAt),
  );
  const selection = selectedRecord && geometry.createSelectedMarker(toPoint(selectedRecord));

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={`${title}. ${summary}`}
        onLayout={(event) => onWidthChange(event.nativeEvent.layout.width)}
        style={{ height }}
      >
        <Svg width={width} height={height} style={styles.drawing}>
          <ChartDrawing geometry={geometry} color={color} />
          {selection && (
            <>
              <Line
                x1={selection.x}
                x2={selection.x}
                y1={selection.y}
                y2={plot.bottom}
                stroke={colors[color]}
                strokeDasharray={CHART_SIZES.dashLength}
              />
              <Path d={selection.path} transform={selection.transform} fill={colors[color]} />
            </>
          )}
        </Svg>
        {records.length === 0 && (
          <View style={[styles.message, { height: plot.bottom }]}>
            <AppText color="textSecondary" align="center">
              {summary}
            </AppText>
          </View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Out of the flow, so that the drawing's width follows the view's and never sets it.
  drawing: { position: 'absolute' },
  message: { justifyContent: 'center' },
});
