import { fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';

const tap = (name, pageX = 100) =>
  fireEvent.press(screen.getByRole('button', { name }), {
    timeStamp: Date.now(),
    nativeEvent: { pageX, pageY: 700 },
  });

jest.useFakeTimers();
beforeEach(() => jest.advanceTimersByTime(1000));

/** Taps "Pause", which "Resume" then replaces. */
function tapAndReplaceButton() {
  const onResume = jest.fn();
  render(<Button label="Pause" onPress={() => {}} />);
  tap('Pause');
  screen.rerender(<Button label="Resume" onPress={onResume} />);
  return onResume;
}

test('a double tap does not reach the button that replaces the first', () => {
  const onResume = tapAndReplaceButton();
  jest.advanceTimersByTime(200);
  tap('Resume');
  expect(onResume).not.toHaveBeenCalled();
});

test('a later tap reaches it', () => {
  const onResume = tapAndReplaceButton();
  jest.advanceTimersByTime(400);
  tap('Resume');
  expect(onResume).toHaveBeenCalledTimes(1);
});

test('a quick tap at another position reaches it', () => {
  const onResume = tapAndReplaceButton();
  tap('Resume', 200);
  expect(onResume).toHaveBeenCalledTimes(1);
});

test('quick taps on one button all count', () => {
  const onPress = jest.fn();
  render(<Button label="Next month" onPress={onPress} />);
  tap('Next month');
  tap('Next month');
  expect(onPress).toHaveBeenCalledTimes(2);
});
