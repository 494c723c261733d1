import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { View } from './view';

async function openReminders(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('today.settings') }).tap();
  await page.getByRole('button', { name: `${t('settings.notifications.label')},` }).tap();
  await page.getByRole('switch', { name: t('reminders.text.showNames') }).waitFor();
}

const SCENARIOS_BY_VIEW_NAME = {
  reminders: 'mixed,notificationsGranted',
  'reminders-undetermined': 'empty',
  'reminders-denied': 'mixed,notificationsDenied',
  'reminders-failed': 'mixed,notificationsGranted,schedulingFails',
  'reminders-storage-blocked': 'mixed,notificationsGranted,unreadableLogs',
  'reminders-exact-alarms-off': 'longNames,notificationsGranted,exactAlarmsOff',
};

export const REMINDERS_VIEWS: View[] = Object.entries(SCENARIOS_BY_VIEW_NAME).map(
  ([name, scenario]) => ({ name, scenario, open: openReminders }),
);
