import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Confirms `value`, such as `2027-01-14` or `08:00`, in the picker that is open. */
export function pickDateTime(value: string, doneLabel = 'Done'): void {
  fireEvent.changeText(screen.getByTestId('date-time-picker'), value);
  if (Platform.OS === 'ios') fireEvent.press(screen.getByRole('button', { name: doneLabel }));
}
