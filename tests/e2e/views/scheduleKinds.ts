import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab } from '../helpers/steps';
import { openScheduleForm, openSetup, tapRadio } from './routines';
import type { View } from './view';

const TRAVELLER = 'cycles,pro,notificationsGranted,awayFromHome';

const fillField = (page: Page, label: string, text: string) =>
  page.getByLabel(label, { exact: true }).fill(text);

const tapSwitch = (page: Page, name: string) => page.getByRole('switch', { name }).tap();

const scrollToPreview = (page: Page, t: TFunction) =>
  page.getByLabel(t('routines.timing.preview')).evaluate((list) => list.scrollIntoView());

async function openMoreOptions(page: Page, t: TFunction, pattern: string) {
  await openSetup(page, t, 3);
  await tapExactButton(page, t('routines.timing.moreOptions'));
  await tapRadio(page, pattern);
}

export const SCHEDULE_KIND_VIEWS: View[] = [
  {
    name: 'kinds-long-interval',
    async open(page, t) {
      await openMoreOptions(page, t, t('routines.timing.long'));
      await fillField(page, t('routines.timing.longInterval.weeks'), '12');
      await scrollToPreview(page, t);
    },
  },
  {
    name: 'kinds-once',
    async open(page, t) {
      await openMoreOptions(page, t, t('format.frequency.once'));
      await scrollToPreview(page, t);
    },
  },
  {
    name: 'kinds-week-cycle-error',
    async open(page, t) {
      await openMoreOptions(page, t, t('format.frequency.weekly'));
      await tapSwitch(page, t('routines.timing.weekCycle'));
      await fillField(page, t('routines.timing.onWeeks'), '8');
      await tapExactButton(page, t('routines.setup.finish'));
    },
  },
  {
    name: 'kinds-weekday-times',
    async open(page, t) {
      await openMoreOptions(page, t, t('format.frequency.daily'));
      await tapSwitch(page, t('routines.timing.weekdayTimes'));
      await page.getByRole('checkbox').nth(5).tap();
      await page.getByRole('checkbox').nth(6).tap();
      await scrollToPreview(page, t);
    },
  },
  {
    name: 'kinds-count-from-last',
    scenario: 'overdue',
    async open(page, t) {
      await openScheduleForm(page, t, t('format.preset.ev'));
      await tapExactButton(page, t('routines.timing.moreOptions'));
      await tapSwitch(page, t('routines.timing.countsFromLastLog'));
      await scrollToPreview(page, t);
    },
  },
  { name: 'kinds-today', scenario: 'cycles,pro,notificationsGranted' },
  {
    name: 'kinds-routines',
    scenario: 'cycles,pro',
    open: (page, t) => tapTab(page, t('ui.tabs.routines')),
  },
  { name: 'kinds-home-time-today', scenario: TRAVELLER },
  {
    name: 'kinds-home-time-form',
    scenario: TRAVELLER,
    async open(page, t) {
      await openScheduleForm(page, t, 'BPC-157');
      await scrollToPreview(page, t);
    },
  },
  {
    name: 'kinds-home-time-setting',
    scenario: TRAVELLER,
    async open(page, t) {
      await tapExactButton(page, t('settings.title'));
      await tapButton(page, t('homeTime.title'));
      await page.getByRole('dialog').waitFor();
    },
  },
];
