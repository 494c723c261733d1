import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapExactButton, tapTab, waitForText } from '../helpers/steps';
import { chooseVialAction, openVials } from './vials';
import type { View } from './view';

const SUPPLY_NAME = 'Alcohol wipes';

async function tapInVials(page: Page, t: TFunction, buttonName: string) {
  await openVials(page, t);
  await tapButton(page, buttonName);
}

export async function openSealedVials(page: Page, t: TFunction) {
  await tapInVials(page, t, t('supplies.sealedCount', { count: 2 }));
  await page.getByRole('dialog').waitFor();
}

async function correctHormoneVial(page: Page, t: TFunction, volumeText: string) {
  await chooseVialAction(page, t, t('vials.actions.correct'));
  await page.getByRole('textbox', { name: t('vials.correction.remainingMl') }).fill(volumeText);
  await tapExactButton(page, t('ui.save'));
  await waitForText(page, t('vials.correction.saved'));
}

const createView = (name: string, open: View['open']): View => ({
  name,
  scenario: 'supplies,pro,notificationsGranted',
  open,
});

export const SUPPLY_VIEWS: View[] = [
  createView('supplies', openVials),
  createView('supplies-end-of-list', async (page, t) => {
    await openVials(page, t);
    await page.getByRole('button', { name: t('vials.finished') }).scrollIntoViewIfNeeded();
  }),
  createView('supplies-open-next', (page, t) => correctHormoneVial(page, t, '0')),
  createView('supplies-on-today', async (page, t) => {
    await correctHormoneVial(page, t, '1');
    await tapTab(page, t('ui.tabs.today'));
    await page.getByRole('button', { name: SUPPLY_NAME }).scrollIntoViewIfNeeded();
  }),
  createView('supplies-in-log-form', async (page, t) => {
    await correctHormoneVial(page, t, '0.2');
    await tapTab(page, t('ui.tabs.today'));
    await tapExactButton(page, t('today.addEntry'));
    await waitForText(page, t('logForm.newTitle'));
  }),
  createView('supplies-sealed-sheet', openSealedVials),
  createView('supplies-refill-form', (page, t) => tapInVials(page, t, t('supplies.refill.add'))),
  createView('supplies-refill-edit', async (page, t) => {
    await openSealedVials(page, t);
    await tapButton(page, '250 mg/ml');
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }),
  createView('supplies-form-errors', async (page, t) => {
    await tapInVials(page, t, t('supplies.add'));
    await tapExactButton(page, t('ui.save'));
    await waitForText(page, t('validation.nameRequired'));
  }),
  createView('supplies-sheet', async (page, t) => {
    await tapInVials(page, t, SUPPLY_NAME);
    await page.getByRole('dialog').waitFor();
  }),
  createView('supplies-correction', (page) => tapButton(page, SUPPLY_NAME)),
  createView('supplies-reorder-form', (page, t) =>
    tapInVials(page, t, t('supplies.reorder.title')),
  ),
  {
    name: 'supplies-finished-vials',
    scenario: 'vials',
    open: (page, t) => tapInVials(page, t, t('vials.finished')),
  },
];
