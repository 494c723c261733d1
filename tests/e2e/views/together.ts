import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { HOUR_MS } from '../../../constants/time';
import type { View } from './view';

const TWO_ROUTINES = 'together,notificationsGranted';
const THREE_ROUTINES = 'mixedTogether,notificationsGranted';

const tapRow = (page: Page, label: string) =>
  page
    .getByRole('button', { name: new RegExp(`^${label}(,|$)`) })
    .last()
    .tap();

const passHours = (page: Page, hourCount: number) => page.clock.fastForward(hourCount * HOUR_MS);

async function openForm(page: Page, buttonLabel: string, amountText: string) {
  await tapRow(page, buttonLabel);
  await page.getByRole('textbox').first().fill(amountText);
}

async function openSameSiteForm(page: Page, t: TFunction) {
  await openForm(page, t('logGroup.logBoth'), '100');
  await page.getByRole('switch').click();
}

async function openDetails(page: Page, t: TFunction) {
  await openSameSiteForm(page, t);
  await tapRow(page, t('logForm.countsFor.label'));
  await tapRow(page, t('logGroup.vials'));
  await page.getByRole('button', { name: t('logForm.note.label') }).scrollIntoViewIfNeeded();
}

async function openMenu(page: Page, t: TFunction) {
  await page.getByRole('button', { name: t('today.card.moreActions', { name: 'CJC-1295' }) }).tap();
  await page.getByRole('dialog').waitFor();
}

async function refuseEmptyForm(page: Page, t: TFunction) {
  await openForm(page, t('logGroup.logBoth'), '');
  await tapRow(page, t('ui.save'));
}

async function logBoth(page: Page, t: TFunction) {
  await openForm(page, t('logGroup.logBoth'), '100');
  await page.getByRole('textbox').last().fill('200');
  await tapRow(page, t('ui.save'));
  await page.getByText(t('logGroup.loggedAll', { total: 2 })).waitFor();
}

export const TOGETHER_VIEWS: View[] = [
  { name: 'together-today', scenario: TWO_ROUTINES },
  { name: 'together-due', scenario: THREE_ROUTINES, open: (page) => passHours(page, 1) },
  { name: 'together-overdue', scenario: TWO_ROUTINES, open: (page) => passHours(page, 5) },
  { name: 'together-logged', scenario: TWO_ROUTINES, open: logBoth },
  { name: 'together-menu', scenario: TWO_ROUTINES, open: openMenu },
  { name: 'together-form', scenario: TWO_ROUTINES, open: openSameSiteForm },
  { name: 'together-form-empty', scenario: TWO_ROUTINES, open: refuseEmptyForm },
  { name: 'together-form-details', scenario: TWO_ROUTINES, open: openDetails },
  {
    name: 'together-form-hormone',
    scenario: THREE_ROUTINES,
    open: (page, t) => openForm(page, t('logGroup.logAll'), '300'),
  },
];
