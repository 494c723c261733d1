import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DAY_MS, HOUR_MS } from '../../../constants/time';
import { tapButton, tapExactButton, waitForText } from '../helpers/steps';
import type { View } from './view';

async function logTestosterone(page: Page, t: TFunction) {
  await tapButton(page, t('today.card.logNowFor', { name: t('format.preset.cyp') }));
  await page.getByRole('textbox', { name: t('logForm.amount') }).fill('100');
  await tapExactButton(page, t('ui.save'));
  await waitForText(page, t('logForm.logged'));
}

export const CARD_STATE_VIEWS: View[] = [
  {
    name: 'today-due-now',
    scenario: 'hormone,notificationsGranted',
    open: (page) => page.clock.fastForward(HOUR_MS),
  },
  {
    name: 'today-several-due-now',
    scenario: 'peptides,notificationsGranted',
    open: (page) => page.clock.fastForward(15 * HOUR_MS),
  },
  {
    name: 'today-last-logged',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await logTestosterone(page, t);
      await page.clock.fastForward(11 * HOUR_MS);
    },
  },
  {
    name: 'today-last-logged-compact',
    scenario: 'mixed,notificationsGranted',
    async open(page, t) {
      await logTestosterone(page, t);
      await page.clock.fastForward(4 * HOUR_MS);
    },
  },
  {
    name: 'today-future-entry',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await page.evaluate((timeMs) => pinwheelFakes.clock.advanceTime(timeMs), 364 * DAY_MS);
      await page.clock.fastForward(HOUR_MS);
      await logTestosterone(page, t);
      await page.evaluate((timeMs) => pinwheelFakes.clock.advanceTime(timeMs), -364 * DAY_MS);
      await page.clock.fastForward(3 * HOUR_MS);
      await waitForText(page, t('today.futureLog.title'));
    },
  },
  {
    name: 'today-logged-on-other-day',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await page.clock.fastForward(DAY_MS);
      await logTestosterone(page, t);
      await page.getByRole('radio', { name: '14' }).tap();
    },
  },
];
