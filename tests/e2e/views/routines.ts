import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab } from '../helpers/steps';
import type { View } from './view';

export const tapRadio = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).tap();

export async function openSetup(page: Page, t: TFunction, questionNumber: number) {
  await tapExactButton(page, t('welcome.accept'));
  for (let number = 1; number < questionNumber; number++) {
    await tapExactButton(page, t('routines.setup.continue'));
  }
  await page
    .getByText(t('routines.setup.progress', { number: questionNumber, total: 3 }))
    .waitFor();
}

const openRoutines = (page: Page, t: TFunction) => tapTab(page, t('ui.tabs.routines'));

export async function openRoutine(page: Page, t: TFunction, name: string = t('format.preset.cyp')) {
  await openRoutines(page, t);
  await page
    .getByRole('button', { name: new RegExp(`^${name}, `) })
    .last()
    .tap();
  await page.getByRole('button', { name: t('routinePage.menu'), exact: true }).waitFor();
}

/** On a routine's page. */
async function chooseMenuAction(page: Page, t: TFunction, label: string) {
  await tapExactButton(page, t('routinePage.menu'));
  await tapExactButton(page, label);
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function chooseRoutineAction(page: Page, t: TFunction, label: string, name?: string) {
  await openRoutine(page, t, name);
  await chooseMenuAction(page, t, label);
}

export async function openScheduleForm(page: Page, t: TFunction, name?: string) {
  await openRoutine(page, t, name);
  await tapButton(page, `${t('routinePage.schedule')},`);
}

async function chooseNextDate(page: Page, t: TFunction, date: string, name?: string) {
  await openScheduleForm(page, t, name);
  await tapButton(page, `${t('routines.schedule.edit.date')},`);
  await page.getByTestId('date-time-picker').fill(date);
  await tapExactButton(page, t('ui.done'));
  await page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
}

export const ROUTINE_VIEWS: View[] = [
  { name: 'welcome' },
  { name: 'setup-kind', open: (page, t) => openSetup(page, t, 1) },
  { name: 'setup-hormone', open: (page, t) => openSetup(page, t, 2) },
  {
    name: 'setup-peptide-error',
    async open(page, t) {
      await openSetup(page, t, 1);
      await tapRadio(page, t('format.kind.peptide'));
      await tapExactButton(page, t('routines.setup.continue'));
      await tapExactButton(page, t('routines.setup.continue'));
    },
  },
  { name: 'setup-timing', open: (page, t) => openSetup(page, t, 3) },
  {
    name: 'setup-injected-question',
    async open(page, t) {
      await openSetup(page, t, 3);
      await tapButton(page, t('routines.timing.firstDate'));
      await page.getByTestId('date-time-picker').fill('2027-01-11');
      await tapExactButton(page, t('ui.done'));
      await page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
      await tapExactButton(page, t('routines.setup.finish'));
      await page.getByRole('alertdialog').waitFor();
    },
  },
  {
    name: 'setup-weekdays',
    async open(page, t) {
      await openSetup(page, t, 3);
      await tapExactButton(page, t('routines.timing.moreOptions'));
      await tapRadio(page, t('routines.timing.weekdays'));
    },
  },
  {
    name: 'setup-cycle-error',
    async open(page, t) {
      await openSetup(page, t, 3);
      await tapExactButton(page, t('routines.timing.moreOptions'));
      await tapRadio(page, t('routines.timing.cycle'));
      await tapExactButton(page, t('routines.setup.finish'));
    },
  },
  {
    name: 'setup-as-needed',
    async open(page, t) {
      await openSetup(page, t, 3);
      await tapExactButton(page, t('routines.timing.moreOptions'));
      await tapRadio(page, t('format.frequency.asNeeded'));
    },
  },
  {
    name: 'setup-sites',
    async open(page, t) {
      await openSetup(page, t, 3);
      await tapExactButton(page, t('routines.sites.all'));
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'routines-empty', scenario: 'empty', open: openRoutines },
  { name: 'routines', scenario: 'peptides', open: openRoutines },
  { name: 'routines-long-names', scenario: 'longNames', open: openRoutines },
  { name: 'routine-hormone', scenario: 'hormoneMeasurements', open: openRoutine },
  {
    name: 'routine-amount-list',
    scenario: 'hormoneMeasurements',
    async open(page, t) {
      await openRoutine(page, t);
      await tapExactButton(page, t('routinePage.showList'));
    },
  },
  {
    name: 'routine-peptide',
    scenario: 'mixed',
    open: (page, t) => openRoutine(page, t, 'BPC-157'),
  },
  {
    name: 'routine-overdue',
    scenario: 'overdue',
    open: (page, t) => openRoutine(page, t, t('format.preset.ev')),
  },
  {
    name: 'routine-as-needed',
    scenario: 'peptides',
    open: (page, t) => openRoutine(page, t, 'PT-141'),
  },
  {
    name: 'routine-long-name',
    scenario: 'longNames',
    open: (page, t) => openRoutine(page, t, 'Testosteronundecanoat[^,]+'),
  },
  {
    name: 'routine-menu',
    scenario: 'mixed',
    async open(page, t) {
      await openRoutine(page, t);
      await tapExactButton(page, t('routinePage.menu'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'routine-paused',
    scenario: 'mixed',
    open: (page, t) => chooseRoutineAction(page, t, t('routines.sheet.pause'), 'BPC-157'),
  },
  {
    name: 'routine-delete',
    scenario: 'mixed',
    open: (page, t) => chooseRoutineAction(page, t, t('routines.sheet.deleteRoutine')),
  },
  {
    name: 'compound-add',
    scenario: 'empty',
    async open(page, t) {
      await openRoutines(page, t);
      await tapExactButton(page, t('routines.addCompound'));
    },
  },
  {
    name: 'compound-edit',
    scenario: 'mixed',
    open: (page, t) => chooseRoutineAction(page, t, t('routines.sheet.editDetails'), 'BPC-157'),
  },
  {
    name: 'schedule-add',
    scenario: 'peptides,pro',
    open: (page, t) => openScheduleForm(page, t, 'PT-141'),
  },
  {
    name: 'schedule-edit',
    scenario: 'mixed',
    open: (page, t) => openScheduleForm(page, t),
  },
  {
    name: 'schedule-date-passed',
    scenario: 'overdue',
    open: (page, t) => chooseNextDate(page, t, '2027-01-13', t('format.preset.ev')),
  },
  {
    name: 'schedule-move',
    scenario: 'overdue',
    open: (page, t) => chooseNextDate(page, t, '2027-01-15', t('format.preset.ev')),
  },
  {
    name: 'schedule-moved-in-history',
    scenario: 'overdue',
    async open(page, t) {
      await chooseNextDate(page, t, '2027-01-15', t('format.preset.ev'));
      await tapExactButton(page, t('routines.schedule.edit.submit'));
      await page.getByText(t('routines.schedule.edit.done')).waitFor();
      await tapExactButton(page, t('ui.back'));
      await tapTab(page, t('ui.tabs.history'));
    },
  },
  {
    name: 'schedule-restart',
    scenario: 'overdue',
    open: (page, t) =>
      chooseRoutineAction(page, t, t('routines.sheet.restart'), t('format.preset.ev')),
  },
  {
    name: 'schedule-resume',
    scenario: 'hormone',
    async open(page, t) {
      await chooseRoutineAction(page, t, t('routines.sheet.pause'));
      await chooseMenuAction(page, t, t('routines.sheet.resume'));
    },
  },
];
