import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab, waitForText } from '../helpers/steps';
import { chooseRoutineAction } from './routines';
import { chooseVialAction } from './vials';
import type { View } from './view';

async function changeConcentration(page: Page, t: TFunction) {
  await chooseRoutineAction(page, t, t('routines.sheet.editDetails'));
  await page.getByRole('textbox', { name: t('routines.compound.concentration') }).fill('250');
  await tapExactButton(page, t('ui.save'));
  await waitForText(page, t('routines.compound.vialDialog.title'));
}

async function keepVialConcentration(page: Page, t: TFunction) {
  await changeConcentration(page, t);
  await tapButton(page, t('routines.compound.vialDialog.keep', { previous: '200' }));
}

export const CONCENTRATION_VIEWS: View[] = [
  { name: 'concentration-vial-dialog', scenario: 'hormone', open: changeConcentration },
  {
    name: 'concentration-log-form',
    scenario: 'hormone',
    async open(page, t) {
      await keepVialConcentration(page, t);
      await tapTab(page, t('ui.tabs.today'));
      await tapExactButton(page, t('today.addEntry'));
      await waitForText(page, t('logForm.vial.earlierStrengthText'));
    },
  },
  {
    name: 'concentration-reset-dialog',
    scenario: 'hormone',
    async open(page, t) {
      await keepVialConcentration(page, t);
      await chooseVialAction(page, t, t('vials.actions.edit'));
      await tapButton(page, t('vials.form.checkLabel'));
      await waitForText(page, t('vials.form.resetConcentration.message'));
    },
  },
];
