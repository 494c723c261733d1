import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { View } from './view';

const selectDay = (page: Page, t: TFunction, dayIndex: number) =>
  page
    .getByRole('radiogroup', { name: t('today.week.label') })
    .getByRole('radio')
    .nth(dayIndex)
    .tap();

async function openCardMenu(page: Page, t: TFunction) {
  const name = t('today.card.moreActions', { name: t('format.preset.cyp') });
  await page.getByRole('button', { name }).tap();
  await page.getByRole('button', { name: t('today.menu.skip') }).waitFor();
}

async function openSnoozeMenu(page: Page, t: TFunction) {
  await openCardMenu(page, t);
  await page.getByRole('button', { name: t('today.menu.snooze') }).tap();
  await page.getByRole('heading', { name: t('today.menu.snoozeTitle') }).waitFor();
}

async function logFirstRoutine(page: Page, t: TFunction) {
  await page
    .getByRole('button', { name: t('today.card.logNowFor', { name: '' }) })
    .first()
    .tap();
  await page.getByRole('textbox', { name: t('logForm.amount') }).fill('100');
  await page.getByRole('button', { name: t('ui.save'), exact: true }).tap();
  await page.getByRole('heading', { name: t('today.section.done') }).waitFor();
}

export const TODAY_VIEWS: View[] = [
  { name: 'today', scenario: 'mixed,notificationsGranted' },
  { name: 'today-one-routine', scenario: 'hormoneMeasurements,recentBackup,notificationsGranted' },
  {
    name: 'today-done',
    scenario: 'hormone,notificationsGranted',
    open: logFirstRoutine,
  },
  { name: 'today-done-several', scenario: 'peptides,notificationsGranted', open: logFirstRoutine },
  { name: 'today-empty', scenario: 'empty' },
  { name: 'today-overdue', scenario: 'overdue' },
  { name: 'today-several-overdue', scenario: 'severalOverdue,notificationsGranted' },
  { name: 'today-peptides', scenario: 'peptides,notificationsGranted' },
  { name: 'today-ended', scenario: 'endedSchedule' },
  { name: 'today-long-names', scenario: 'longNames,notificationsGranted' },
  { name: 'today-vial-warnings', scenario: 'vials,notificationsGranted' },
  {
    name: 'today-notices',
    scenario: 'hormone,corruptLogs,notificationsGranted,exactAlarmsOff,schedulingFails',
  },
  { name: 'today-time-zone', scenario: 'hormone,notificationsGranted,timeZoneChanged' },
  { name: 'today-card-menu', scenario: 'mixed,notificationsGranted', open: openCardMenu },
  { name: 'today-snooze-menu', scenario: 'mixed,notificationsGranted', open: openSnoozeMenu },
  {
    name: 'today-snoozed',
    scenario: 'mixed,notificationsGranted',
    async open(page, t) {
      await openSnoozeMenu(page, t);
      await page.getByRole('button', { name: t('today.menu.hours', { count: 1 }) }).tap();
      await page.getByRole('status').waitFor();
    },
  },
  {
    name: 'today-skipped',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await openCardMenu(page, t);
      await page.getByRole('button', { name: t('today.menu.skip') }).tap();
      await page.getByRole('button', { name: t('ui.undo'), exact: true }).waitFor();
    },
  },
  { name: 'today-other-day', scenario: 'peptides', open: (page, t) => selectDay(page, t, 1) },
  { name: 'today-empty-day', scenario: 'hormone', open: (page, t) => selectDay(page, t, 5) },
];
