import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab, waitForText } from '../helpers/steps';
import { openSealedVials } from './supplies';
import { chooseVialAction } from './vials';
import type { View } from './view';

/** The sealed vials of the scenario `supplies` have another concentration. */
async function openNextVial(page: Page, t: TFunction) {
  await openSealedVials(page, t);
  await tapExactButton(page, t('supplies.openNext'));
  await waitForText(page, t('vials.actions.opened'));
  await tapTab(page, t('ui.tabs.today'));
}

async function openLogForm(page: Page, t: TFunction) {
  await tapExactButton(page, t('today.addEntry'));
  await page.getByRole('textbox', { name: t('logForm.amount') }).fill('100');
}

export const CONCENTRATION_VIEWS: View[] = [
  {
    name: 'concentration-entries-dialog',
    scenario: 'hormone',
    async open(page, t) {
      await chooseVialAction(page, t, t('vials.actions.edit'));
      await page.getByRole('textbox', { name: t('vials.form.concentration') }).fill('250');
      await tapExactButton(page, t('ui.save'));
      await waitForText(page, t('vials.form.correctEntries.title'));
    },
  },
  {
    name: 'concentration-on-today',
    scenario: 'supplies,pro,notificationsGranted',
    async open(page, t) {
      await openNextVial(page, t);
      await page.getByRole('button', { name: '250 mg/ml' }).first().scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'concentration-log-form',
    scenario: 'supplies,pro',
    async open(page, t) {
      await openNextVial(page, t);
      await openLogForm(page, t);
      await waitForText(page, t('logForm.vial.otherStrength'));
    },
  },
  {
    name: 'concentration-of-entry',
    scenario: 'hormone',
    async open(page, t) {
      await openLogForm(page, t);
      await tapButton(page, t('logForm.atConcentration', { concentration: '200 mg/ml' }));
      await page.getByRole('textbox', { name: t('vials.form.concentration') }).fill('100');
    },
  },
];
