import { fireEvent, screen } from '@testing-library/react-native';

import type { renderApp } from '../../helpers/renderApp';
import { pressButton } from '../../helpers/userSteps/controls';
import { pressSave } from '../../helpers/userSteps/logForm';
import { openVials } from '../../helpers/userSteps/vials';

export type App = Awaited<ReturnType<typeof renderApp>>;

const ENGLISH_LOG_FORM_LABELS = { amount: 'Amount', save: 'Save' };

const listReminders = (app: App) =>
  app.services.notifications.getPendingRequests().filter(({ id }) => id.startsWith('reminder/'));

/** The fire time of each pending reminder in UTC, as `2027-01-04T07:00Z`. */
export const listReminderTimes = (app: App): string[] =>
  listReminders(app).map(({ fireAtMs }) => `${new Date(fireAtMs).toISOString().slice(0, 16)}Z`);

/** For each of the next `count` reminders: moves the clock to it, presses its Log action and saves. */
export async function logNextReminders(
  app: App,
  options: { count: number; amountText: string; labels?: typeof ENGLISH_LOG_FORM_LABELS },
): Promise<void> {
  const { count, amountText, labels = ENGLISH_LOG_FORM_LABELS } = options;
  for (let index = 0; index < count; index += 1) {
    const [{ fireAtMs, target }] = listReminders(app);
    await app.setTime(new Date(fireAtMs).toISOString());
    await app.respondToNotification({ action: 'log', target });
    fireEvent.changeText(screen.getByLabelText(labels.amount), amountText);
    fireEvent.press(screen.getByText(labels.save));
    await app.runTimers();
  }
}

export function openToday(): void {
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
}

/** Adds a vial of the preselected compound and returns to Today. */
export async function addVial(totalLabel: string, totalText: string): Promise<void> {
  openVials();
  await pressButton('Add vial');
  fireEvent.changeText(screen.getByLabelText(totalLabel), totalText);
  await pressSave();
  openToday();
}
