import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab, waitForText } from '../helpers/steps';
import { chooseRoutineAction, openRoutine, openSetup } from './routines';
import { openVials } from './vials';
import type { View } from './view';

const PEN_NAME = 'Tirzepatide';

async function openPlan(page: Page, t: TFunction, name = PEN_NAME) {
  await openRoutine(page, t, name);
  await tapButton(page, `${t('plan.title')},`);
  await page.getByRole('button', { name: t('plan.add') }).waitFor();
}

async function enterEstradiolAmount(page: Page, t: TFunction, amountText: string) {
  await tapButton(page, t('today.card.logNowFor', { name: t('format.preset.ev') }));
  await page.getByRole('textbox', { name: t('logForm.amount') }).fill(amountText);
}

const createView = (name: string, open?: View['open']): View => ({
  name,
  scenario: 'plans,pro,notificationsGranted',
  open,
});

export const PLAN_VIEWS: View[] = [
  createView('plan-on-today'),
  createView('plan-in-history', (page, t) => tapTab(page, t('ui.tabs.history'))),
  createView('plan-steps', openPlan),
  { name: 'plan-empty', scenario: 'peptides,pro', open: (page, t) => openPlan(page, t, 'PT-141') },
  createView('plan-form-errors', async (page, t) => {
    await openPlan(page, t);
    await tapExactButton(page, t('plan.add'));
    await tapExactButton(page, t('ui.save'));
    await waitForText(page, t('validation.startDateTaken'));
  }),
  createView('plan-form-edit', async (page, t) => {
    await openPlan(page, t);
    await tapButton(page, '10 mg,');
    await waitForText(page, t('plan.form.delete'));
  }),
  createView('pen-details', (page, t) =>
    chooseRoutineAction(page, t, t('routines.sheet.editDetails'), PEN_NAME),
  ),
  createView('pen-stock', openVials),
  createView('insulin-syringe', (page, t) => enterEstradiolAmount(page, t, '5')),
  createView('insulin-syringe-amount-in-ml', async (page, t) => {
    await enterEstradiolAmount(page, t, '0.25');
    await waitForText(page, t('logForm.amountInMg'));
  }),
  {
    name: 'setup-another-hormone',
    async open(page, t) {
      await openSetup(page, t, 2);
      await page.getByRole('radio', { name: t('routines.compound.customPreset') }).tap();
    },
  },
];
