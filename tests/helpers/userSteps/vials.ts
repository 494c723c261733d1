import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from './controls';

export function openVials(): void {
  fireEvent.press(screen.getByRole('tab', { name: 'Vials' }));
}

/** `cardName` matches the accessible name of the vial's card. */
export async function chooseVialAction(cardName: RegExp, action: string): Promise<void> {
  openVials();
  await pressButton(cardName);
  await pressButton(action);
}

export async function openFinishedVials(): Promise<void> {
  openVials();
  await pressButton(/^Finished vials/);
}
