import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapTab } from '../helpers/steps';
import { swipeLeft } from '../helpers/touch';
import type { View } from './view';

const tapFirstButton = (page: Page, name: string) =>
  page.getByRole('button', { name }).first().tap();

async function openHistory(page: Page, t: TFunction) {
  await tapTab(page, t('ui.tabs.history'));
  await page.getByRole('button', { name: t('history.calendar.label'), exact: true }).waitFor();
}

async function openCalendar(page: Page, t: TFunction) {
  await openHistory(page, t);
  await page.getByRole('button', { name: t('history.calendar.label'), exact: true }).tap();
  await page.getByRole('button', { name: t('history.calendar.nextMonth') }).waitFor();
}

/** Taps the first day with `status` in the month before or after the current one. */
async function selectDay(
  page: Page,
  t: TFunction,
  month: 'previousMonth' | 'nextMonth',
  status: 'missed' | 'upcoming',
) {
  await openCalendar(page, t);
  await tapFirstButton(page, t(`history.calendar.${month}`));
  await page
    .getByRole('radio', { name: t(`ui.dayStatus.${status}`) })
    .first()
    .tap();
  await page.getByRole('button', { name: t('history.showLatest') }).waitFor();
}

export const HISTORY_VIEWS: View[] = [
  { name: 'history', scenario: 'mixed', open: openHistory },
  { name: 'history-long-names', scenario: 'longNames', open: openHistory },
  { name: 'history-overdue', scenario: 'overdue', open: openHistory },
  { name: 'history-empty', scenario: 'empty', open: openHistory },
  {
    name: 'history-empty-filter',
    scenario: 'peptides',
    async open(page, t) {
      await openHistory(page, t);
      await page.getByRole('radio', { name: 'PT-141' }).tap();
      await page.getByText(t('history.empty.title')).waitFor();
    },
  },
  { name: 'history-calendar', scenario: 'mixed', open: openCalendar },
  {
    name: 'history-month-picker',
    scenario: 'mixed',
    async open(page, t) {
      await openCalendar(page, t);
      await tapFirstButton(page, t('history.calendar.chooseMonth'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'history-past-day',
    scenario: 'peptides',
    open: (page, t) => selectDay(page, t, 'previousMonth', 'missed'),
  },
  {
    name: 'history-future-day',
    scenario: 'mixed',
    open: (page, t) => selectDay(page, t, 'nextMonth', 'upcoming'),
  },
  {
    name: 'history-empty-day',
    scenario: 'hormone',
    async open(page, t) {
      await openCalendar(page, t);
      await page.getByRole('radio').nth(1).tap();
      await page.getByText(t('history.emptyPastDay')).waitFor();
    },
  },
  {
    name: 'history-skipped-sheet',
    scenario: 'overdue',
    async open(page, t) {
      await openHistory(page, t);
      await page.getByRole('radio', { name: t('format.preset.ev') }).tap();
      await tapFirstButton(page, t('ui.dayStatus.skipped'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'history-delete-dialog',
    scenario: 'mixed',
    async open(page, t) {
      await openHistory(page, t);
      const name = `, ${t('ui.dayStatus.logged')}, `;
      await swipeLeft(page, page.getByRole('button', { name }).first());
      await page.getByText(t('history.delete.title')).waitFor();
    },
  },
];
