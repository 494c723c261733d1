import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './controls';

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
