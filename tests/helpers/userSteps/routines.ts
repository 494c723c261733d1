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

/** From Welcome to the third question of Setup, with the default answers. */
export async function openTimingQuestion(): Promise<void> {
  await pressButton('I understand');
  await pressButton('Continue');
  await pressButton('Continue');
}

export const openRoutines = () => userEvent.press(screen.getByRole('tab', { name: 'Routines' }));

export async function chooseRoutineAction(compoundName: string, action: string): Promise<void> {
  await openRoutines();
  await pressButton(new RegExp(`^${compoundName}, `));
  await pressButton(action);
}
