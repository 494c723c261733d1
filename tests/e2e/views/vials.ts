import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapExactButton, tapTab } from '../helpers/steps';
import type { View } from './view';

export const openVials = (page: Page, t: TFunction) => tapTab(page, t('ui.tabs.vials'));

async function openSheet(page: Page, t: TFunction) {
  await openVials(page, t);
  await page
    .getByRole('button', { name: t('format.mlLeft', { volume: '' }) })
    .first()
    .tap();
  await page.getByRole('dialog').waitFor();
}

export async function chooseVialAction(page: Page, t: TFunction, label: string) {
  await openSheet(page, t);
  await tapExactButton(page, label);
  await page
    .getByRole('button', { name: t('vials.actions.correct'), exact: true })
    .waitFor({ state: 'hidden' });
}

async function openNewVialForm(page: Page, t: TFunction) {
  await openVials(page, t);
  await tapExactButton(page, t('vials.add'));
  await page.getByText(t('vials.form.contents')).waitFor();
}

export const VIAL_VIEWS: View[] = [
  { name: 'vials', scenario: 'mixed', open: openVials },
  { name: 'vials-states', scenario: 'vials', open: openVials },
  { name: 'vials-long-names', scenario: 'longNames', open: openVials },
  { name: 'vials-no-compounds', scenario: 'empty', open: openVials },
  { name: 'vials-empty', scenario: 'withoutVials', open: openVials },
  { name: 'vials-sheet', scenario: 'mixed', open: openSheet },
  {
    name: 'vials-delete-dialog',
    scenario: 'mixed',
    open: (page, t) => chooseVialAction(page, t, t('vials.actions.delete')),
  },
  { name: 'vial-form', scenario: 'mixed,pro', open: openNewVialForm },
  {
    name: 'vial-form-error',
    scenario: 'hormone',
    async open(page, t) {
      await openNewVialForm(page, t);
      await page.getByRole('textbox', { name: t('vials.form.totalMl') }).fill('0');
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('validation.zero')).waitFor();
    },
  },
  {
    name: 'vial-form-edit',
    scenario: 'mixed',
    open: (page, t) => chooseVialAction(page, t, t('vials.actions.edit')),
  },
  {
    name: 'vials-replacement-on-today',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await chooseVialAction(page, t, t('vials.actions.correct'));
      await page.getByRole('textbox', { name: t('vials.correction.remainingMl') }).fill('0');
      await tapExactButton(page, t('ui.save'));
      await tapTab(page, t('ui.tabs.today'));
      await page.getByRole('button', { name: t('logForm.vial.add') }).waitFor();
    },
  },
  {
    name: 'vial-correction',
    scenario: 'mixed',
    open: (page, t) => chooseVialAction(page, t, t('vials.actions.correct')),
  },
];
