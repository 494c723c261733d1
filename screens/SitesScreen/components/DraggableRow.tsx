import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';

import { Icon } from '../../../components/content/Icon';
import { Divider } from '../../../components/layout/Divider';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { getSiblingOffset } from '../dragGeometry';
import type { RowDrag } from '../useRowDrag';

const HELD_ROW_SCALE = 1.03;
const TIMING_CONFIG = { duration: MOTION_MS.short };

type DraggableRowProps = {
  id: string;
  index: number;
  drag: RowDrag;
  onHeightChange(height: number): void;
  renderContent(dragHandle: ReactNode): ReactNode;
};

export function DraggableRow({
  id,
  index,
  drag,
  onHeightChange,
  renderContent,
}: DraggableRowProps) {
  const styles = useStyles();
  const { rowHeights, draggedIndex, dropIndex, activeTouch, offsetY } = drag;

  const isHeld = useDerivedValue(() => draggedIndex.get() === index && activeTouch.get() !== null);
  const heldProgress = useDerivedValue(() => withTiming(isHeld.get() ? 1 : 0, TIMING_CONFIG));
  const siblingOffsetY = useDerivedValue(() => {
    const fromIndex = draggedIndex.get();
    const toIndex = dropIndex.get();
    const isIdle = fromIndex === null || toIndex === null;
    const targetY = isIdle ? 0 : getSiblingOffset(rowHeights, fromIndex, toIndex, index);
    return withTiming(targetY, TIMING_CONFIG);
  });

  const rowStyle = useAnimatedStyle(() => {
    const isDragged = draggedIndex.get() === index;
    return {
      zIndex: isDragged ? 1 : 0,
      transform: [
        { translateY: isDragged ? offsetY.get() : siblingOffsetY.get() },
        { scale: 1 + heldProgress.get() * (HELD_ROW_SCALE - 1) },
      ],
    };
  });
  const shadowStyle = useAnimatedStyle(() => ({ opacity: heldProgress.get() }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
      style={[styles.row, rowStyle]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.shadow, shadowStyle]} />
      {index > 0 && <Divider style={styles.divider} />}
      {renderContent(
        <GestureDetector gesture={drag.createGesture(index)}>
          <View testID={`drag-handle-${id}`} style={styles.handle}>
            <Icon icon={GripVertical} color="textSecondary" />
          </View>
        </GestureDetector>,
      )}
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  shadow: { borderRadius: RADIUS.card, boxShadow: `0 4px 12px ${colors.shadow}` },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
