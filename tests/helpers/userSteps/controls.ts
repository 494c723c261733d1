import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

import { pickDateTime } from '../pickDateTime';

export const pressButton = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('button', { name }));

export const chooseOption = (name: string | RegExp) =>
  userEvent.press(screen.getByRole('radio', { name }));

/** A native switch handles its own touches, and reports only the new value. */
export async function toggleSwitch(name: string | RegExp): Promise<void> {
  const isOn = screen.queryByRole('switch', { name, checked: true }) !== null;
  await act(async () => fireEvent(screen.getByRole('switch', { name }), 'valueChange', !isOn));
}

/** Sets the date or time row named `label`. */
export async function setPickerRow(label: string, value: string): Promise<void> {
  await pressButton(new RegExp(`^${label}, `));
  pickDateTime(value);
}
