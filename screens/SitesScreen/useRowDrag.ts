import { Platform } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import type Animated from 'react-native-reanimated';
import {
  type AnimatedRef,
  measure,
  scrollTo,
  type SharedValue,
  useDerivedValue,
  useFrameCallback,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_MS } from '../../theme/metrics';
import {
  clampDragOffset,
  findDropIndex,
  getAutoScrollVelocity,
  getDropOffset,
} from './dragGeometry';

const DROP_TIMING = { duration: MOTION_MS.medium };
/** On Android a `scrollTo` in every frame stutters, so it scrolls in animated steps. */
const AUTO_SCROLL_INTERVAL_MS = Platform.OS === 'android' ? 300 : 0;

/** The scroll view that holds the list. */
export type ScrollContainer = {
  ref: AnimatedRef<Animated.ScrollView>;
  offsetY: SharedValue<number>;
};

type Touch = { absoluteY: number; translationY: number; startScrollY: number };

export type RowDrag = ReturnType<typeof useRowDrag>;

/**
 * One drag in a list, on the UI thread. After `onDrop` the rows stay translated and no further drag
 * starts, so the caller must remount the list in the new order.
 */
export function useRowDrag(
  rowHeights: number[],
  { ref: scrollRef, offsetY: scrollY }: ScrollContainer,
  onDrop: (fromIndex: number, toIndex: number) => void,
) {
  /** Set from the start of the touch until the row has settled. */
  const draggedIndex = useSharedValue<number | null>(null);
  const activeTouch = useSharedValue<Touch | null>(null);
  const releasedOffsetY = useSharedValue(0);
  const lastScrollAtMs = useSharedValue(0);

  const offsetY = useDerivedValue(() => {
    const fromIndex = draggedIndex.get();
    const touch = activeTouch.get();
    if (fromIndex === null || touch === null) return releasedOffsetY.get();
    const scrollDistance = scrollY.get() - touch.startScrollY;
    return clampDragOffset(rowHeights, fromIndex, touch.translationY + scrollDistance);
  });

  const dropIndex = useDerivedValue(() => {
    const fromIndex = draggedIndex.get();
    return fromIndex === null ? null : findDropIndex(rowHeights, fromIndex, offsetY.get());
  });

  const autoScroll = useFrameCallback(({ timestamp, timeSincePreviousFrame }) => {
    const fromIndex = draggedIndex.get();
    const touch = activeTouch.get();
    if (fromIndex === null || touch === null) return;
    if (timestamp - lastScrollAtMs.get() < AUTO_SCROLL_INTERVAL_MS) return;
    const layout = measure(scrollRef);
    if (layout === null) return;

    const viewport = { top: layout.pageY, bottom: layout.pageY + layout.height };
    const durationMs = Math.max(AUTO_SCROLL_INTERVAL_MS, timeSincePreviousFrame ?? 0);
    const nextOffsetY = offsetY.get() + getAutoScrollVelocity(viewport, touch) * durationMs;
    const distance = clampDragOffset(rowHeights, fromIndex, nextOffsetY) - offsetY.get();
    if (distance === 0) return;
    lastScrollAtMs.set(timestamp);
    scrollTo(scrollRef, 0, scrollY.get() + distance, AUTO_SCROLL_INTERVAL_MS > 0);
  }, false);
  const setAutoScrollActive = (isActive: boolean) => autoScroll.setActive(isActive);

  const createGesture = (index: number) =>
    Gesture.Pan()
      .enabled(rowHeights.every((height) => height > 0))
      // Activates before the scroll view does.
      .minDistance(0)
      .onStart(({ absoluteY }) => {
        if (draggedIndex.get() !== null) return;
        draggedIndex.set(index);
        activeTouch.set({ absoluteY, translationY: 0, startScrollY: scrollY.get() });
        scheduleOnRN(setAutoScrollActive, true);
      })
      .onUpdate(({ absoluteY, translationY }) => {
        const touch = activeTouch.get();
        if (touch === null || draggedIndex.get() !== index) return;
        activeTouch.set({ ...touch, absoluteY, translationY });
      })
      .onEnd((_event, isCompleted) => {
        if (activeTouch.get() === null || draggedIndex.get() !== index) return;
        const toIndex = isCompleted ? findDropIndex(rowHeights, index, offsetY.get()) : index;
        releasedOffsetY.set(offsetY.get());
        activeTouch.set(null);
        scheduleOnRN(setAutoScrollActive, false);
        releasedOffsetY.set(
          withTiming(getDropOffset(rowHeights, index, toIndex), DROP_TIMING, () => {
            if (toIndex === index) draggedIndex.set(null);
            else scheduleOnRN(onDrop, index, toIndex);
          }),
        );
      });

  return { rowHeights, draggedIndex, dropIndex, activeTouch, offsetY, createGesture };
}
