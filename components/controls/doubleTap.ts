import type { GestureResponderEvent } from 'react-native';

import { DOUBLE_TAP_MS } from '../../constants/time';

const DOUBLE_TAP_DISTANCE = 24;

let previousTap: { controlId: string; x: number; y: number; timeMs: number } | null = null;

/**
 * False for the second half of a double tap that lands on another control than the first half: one
 * that has taken its position, and that the user has not had time to read.
 */
export function acceptTap(controlId: string, event?: GestureResponderEvent): boolean {
  const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
  // A press by a screen reader or a keyboard has no position.
  if (!event || !x || !y) return true;

  // The time of the touch itself, because rendering the next screen delays its handling.
  const timeMs = event.timeStamp;
  const isAccidental =
    previousTap !== null &&
    previousTap.controlId !== controlId &&
    timeMs - previousTap.timeMs < DOUBLE_TAP_MS &&
    Math.hypot(x - previousTap.x, y - previousTap.y) < DOUBLE_TAP_DISTANCE;
  if (!isAccidental) previousTap = { controlId, x, y, timeMs };
  return !isAccidental;
}
