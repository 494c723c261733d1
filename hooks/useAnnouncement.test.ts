import { renderHook } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { useChangeAnnouncement } from './useAnnouncement';

jest.useFakeTimers();

/** Renders the hook with each of `messages` in turn, and returns what is spoken. */
function listAnnouncements([initialProps, ...messages], intervalMs) {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  const { rerender } = renderHook(useChangeAnnouncement, { initialProps });
  for (const message of messages) {
    jest.advanceTimersByTime(intervalMs);
    rerender(message);
  }
  jest.runOnlyPendingTimers();
  return announce.mock.calls.flat();
}

test('speaks each change, and not the first value', () => {
  expect(listAnnouncements(['May', 'June', 'May'], 1000)).toEqual(['June', 'May']);
});

test('speaks only the last of rapid changes', () => {
  expect(listAnnouncements([null, '0.01 ml', '0.05 ml', '0.50 ml'], 100)).toEqual(['0.50 ml']);
});
