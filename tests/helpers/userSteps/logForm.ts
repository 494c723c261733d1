import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime } from '../pickDateTime';
import { pressButton } from './controls';

export function openLogForm(): void {
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  fireEvent.press(screen.getAllByRole('button', { name: 'Log an injection' })[0]!);
}

/** Opens the newest entry of History for editing. */
export function openLatestEntry(): void {
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  fireEvent.press(screen.getAllByRole('button', { name: /, Logged, \d/ })[0]!);
}

/** Deletes the entry that the form is editing. */
export async function deleteOpenEntry(): Promise<void> {
  await pressButton('Delete entry');
  await pressButton('Delete');
}

export function enterAmount(amountText: string): void {
  fireEvent.changeText(screen.getByLabelText('Amount'), amountText);
}

/** Chooses `value` in the route, syringe or unit field. */
export function selectOption(label: string, value: string): void {
  fireEvent(screen.getAllByLabelText(label)[0]!, 'valueChange', value, 0);
}

export function pickLogTime(date: string, time: string): void {
  fireEvent.press(screen.getByRole('button', { name: /^When/ }));
  pickDateTime(date);
  pickDateTime(time);
}

/** Resolves once the write and the notification sync have finished. */
export async function pressSave(): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await act(() => jest.advanceTimersByTimeAsync(0));
}

/** Completes the open log form. */
export async function saveAmount(amountText: string): Promise<void> {
  enterAmount(amountText);
  await pressSave();
}
