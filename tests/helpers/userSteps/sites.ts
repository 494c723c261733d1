import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { chooseOption, pressButton, toggleSwitch } from './controls';
import { pressSave } from './logForm';

export const openSites = () => userEvent.press(screen.getByRole('tab', { name: 'Sites' }));

export const toggleSite = (name: string) => toggleSwitch(name);

/** The rows of the rotation, as "1. Left thigh". */
export const listRotation = (): string[] =>
  screen
    .queryAllByRole('button', { name: /, number \d+, / })
    .map(({ props }) => props.accessibilityLabel.replace(/^(.+), number (\d+), .*/, '$2. $1'))
    .sort();

/** Completes the open site form. */
export async function saveSiteName(name: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
  await pressSave();
}

export async function addOwnSite(name: string, side?: 'Left' | 'Right'): Promise<void> {
  await pressButton('Add your own site');
  if (side) await chooseOption(side);
  await saveSiteName(name);
}
