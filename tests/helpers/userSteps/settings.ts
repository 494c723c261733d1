import { screen, userEvent } from '@testing-library/react-native';

export async function openSettings(): Promise<void> {
  await userEvent.press(screen.getByRole('button', { name: 'Settings' }));
}

/** Opens Settings from Today and presses the row whose name starts with `label`. */
export async function openSettingsRow(label: string): Promise<void> {
  await openSettings();
  await userEvent.press(screen.getByRole('button', { name: new RegExp(`^${label}`) }));
}

export async function deleteAllData(): Promise<void> {
  await openSettingsRow('Delete all data');
  await userEvent.press(screen.getByRole('button', { name: 'Delete everything' }));
}
