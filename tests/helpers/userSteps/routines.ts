import { screen, userEvent } from '@testing-library/react-native';

import { pressButton } from './controls';

/** From Welcome to the third question of Setup, with the default answers. */
export async function openTimingQuestion(): Promise<void> {
  await pressButton('I understand');
  await pressButton('Continue');
  await pressButton('Continue');
}

/** Returns to the tabs from a routine's page, if one is open. */
export async function closeRoutine(): Promise<void> {
  if (screen.queryByRole('button', { name: 'More actions' })) await pressButton('Back');
}

export async function openRoutines(): Promise<void> {
  await closeRoutine();
  await userEvent.press(screen.getByRole('tab', { name: 'Routines' }));
}

export async function openRoutine(compoundName: string): Promise<void> {
  await openRoutines();
  await pressButton(new RegExp(`^${compoundName}, `));
}

const PAGE_BUTTON_NAMES: Record<string, string | RegExp> = {
  'Log an injection': 'Log an injection',
  'Add schedule': 'Schedule, As needed',
  'Your plan': /^Your plan, /,
  'Edit schedule': /^Schedule, /,
};

/** Opens the routine's page, which stays open beneath any form that `action` leads to. */
export async function chooseRoutineAction(compoundName: string, action: string): Promise<void> {
  await openRoutine(compoundName);
  const pageButtonName = PAGE_BUTTON_NAMES[action];
  if (!pageButtonName) await pressButton('More actions');
  await pressButton(pageButtonName ?? action);
}
