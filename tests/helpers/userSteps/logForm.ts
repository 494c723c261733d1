import { act, fireEvent, screen } from '@testing-library/react-native';

import { pickDateTime } from '../pickDateTime';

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
