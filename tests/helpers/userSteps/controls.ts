import { screen, userEvent } from '@testing-library/react-native';

import { pickDateTime } from '../pickDateTime';

export const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));

export const chooseOption = (name: string) => userEvent.press(screen.getByRole('radio', { name }));

/** Sets the date or time row named `label`. */
export async function setPickerRow(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  pickDateTime(value);
}
