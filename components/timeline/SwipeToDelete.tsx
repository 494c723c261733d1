import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { MOTION_MS, SIZES } from '../../theme/metrics';
import { Icon } from '../content/Icon';

const ACTION_WIDTH = 72;
/** A release counts as if the finger had moved on for this long, so that a flick opens the row. */
const VELOCITY_PROJECTION_SECONDS = 0.05;
const TIMING_CONFIG = { duration: MOTION_MS.medium };

type SwipeToDeleteProps = {
  /** A list recycles this component for other items, which must start closed. */
  itemId: string;
  /** The row stays open until the promise settles. */
  onDelete(): Promise<unknown>;
  children: ReactNode;
};

/**
 * Uses one gesture and one shared value, because a `ReanimatedSwipeable` in each row slows a list.
 * Its parent must clip it, as `GroupedRow` does.
 */
export function SwipeToDelete({ itemId, onDelete, children }: SwipeToDeleteProps) {
  const styles = useStyles();
  // The icon is costly to mount, and most rows are never swiped.
  const [hasBeenSwiped, setHasBeenSwiped] = useState(false);
  const offsetX = useSharedValue(0);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offsetX.get() }] }));

  useEffect(() => offsetX.set(0), [itemId, offsetX]);

  async function requestDeletion() {
    await onDelete();
    offsetX.set(withTiming(0, TIMING_CONFIG));
  }

  const swipeGesture = Gesture.Pan()
    .activeOffsetX(-SIZES.swipeSlop)
    .failOffsetY([-SIZES.swipeSlop, SIZES.swipeSlop])
    .onStart(() => scheduleOnRN(setHasBeenSwiped, true))
    .onUpdate(({ translationX }) => offsetX.set(Math.min(translationX, 0)))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const projectedX = translationX + velocityX * VELOCITY_PROJECTION_SECONDS;
      const isOpen = isCompleted && projectedX < -ACTION_WIDTH;
      offsetX.set(withTiming(isOpen ? -ACTION_WIDTH : 0, TIMING_CONFIG));
      if (isOpen) scheduleOnRN(requestDeletion);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <Animated.View style={offsetStyle}>
        {children}
        <View style={styles.action}>{hasBeenSwiped && <Icon icon={Trash} color="onDanger" />}</View>
      </Animated.View>
    </GestureDetector>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // As wide as the row, so that it fills the gap of a longer swipe.
  action: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: '100%',
    width: '100%',
    justifyContent: 'center',
    paddingLeft: (ACTION_WIDTH - SIZES.icon) / 2,
    backgroundColor: colors.danger,
  },
}));
