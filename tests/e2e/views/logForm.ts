import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { HOUR_MS } from '../../../constants/time';
import { tapExactButton, tapTab } from '../helpers/steps';
import type { View } from './view';

const getButton = (page: Page, label: string) =>
  page.getByRole('button', { name: new RegExp(`^${label}(,|$)`) }).last();

const getAmountField = (page: Page, t: TFunction) =>
  page.getByRole('textbox', { name: t('logForm.amount') });

async function openForm(page: Page, t: TFunction, amountText = '') {
  await getButton(page, t('today.addEntry')).tap();
  await getAmountField(page, t).fill(amountText);
}

async function openSheet(page: Page, t: TFunction, label: string) {
  await openForm(page, t);
  await getButton(page, label).tap();
  await page.getByRole('dialog').waitFor();
}

async function openPeptideForm(page: Page, t: TFunction) {
  await openSheet(page, t, t('logForm.compound.label'));
  await page.getByRole('dialog').getByRole('radio').last().tap();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await getAmountField(page, t).fill('250');
}

export const LOG_FORM_VIEWS: View[] = [
  { name: 'log-form-empty', scenario: 'hormone', open: (page, t) => openForm(page, t) },
  { name: 'log-form', scenario: 'mixed', open: (page, t) => openForm(page, t, '100') },
  { name: 'log-form-warnings', scenario: 'hormone', open: (page, t) => openForm(page, t, '1500') },
  {
    name: 'log-form-long-names',
    scenario: 'longNames',
    open: (page, t) => openForm(page, t, '0.5'),
  },
  { name: 'log-form-peptide', scenario: 'mixed', open: openPeptideForm },
  {
    name: 'log-form-amount-error',
    scenario: 'hormone',
    async open(page, t) {
      await openForm(page, t, '1x');
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('validation.notANumber')).waitFor();
    },
  },
  {
    name: 'log-form-save-error',
    scenario: 'hormone,writesFail',
    async open(page, t) {
      await openForm(page, t, '100');
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('ui.errors.writeFailed')).waitFor();
    },
  },
  {
    name: 'log-form-discard-dialog',
    scenario: 'hormone',
    async open(page, t) {
      await openForm(page, t, '100');
      await getButton(page, t('ui.close')).tap();
      await page.getByText(t('ui.discard.title')).waitFor();
    },
  },
  {
    name: 'log-form-already-logged',
    scenario: 'hormone',
    async open(page, t) {
      await openForm(page, t, '100');
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('logForm.logged')).first().waitFor();
      await openForm(page, t);
    },
  },
  {
    name: 'log-form-empty-vial',
    scenario: 'mixed',
    async open(page, t) {
      await openPeptideForm(page, t);
      await tapExactButton(page, t('ui.save'));
      await page.getByText(t('logForm.logged')).first().waitFor();
      await openPeptideForm(page, t);
      await page.getByText(t('logForm.vial.emptyTitle')).waitFor();
    },
  },
  {
    name: 'log-form-late',
    scenario: 'overdue',
    async open(page, t) {
      await page.clock.fastForward(59 * HOUR_MS);
      await openForm(page, t, '4');
      await getButton(page, t('logForm.countsFor.label')).tap();
      await getButton(page, t('logForm.note.label')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'log-form-which-injection',
    scenario: 'overdue,notificationsGranted',
    async open(page, t) {
      await page.clock.fastForward(59 * HOUR_MS);
      await openForm(page, t, '4');
      await tapExactButton(page, t('ui.save'));
      await page.getByRole('dialog').waitFor();
    },
  },
  {
    name: 'log-form-choices-and-note',
    scenario: 'hormone',
    async open(page, t) {
      await openForm(page, t, '100');
      await getButton(page, t('logForm.countsFor.label')).tap();
      await getButton(page, t('logForm.note.label')).tap();
      await page.getByRole('textbox', { name: t('logForm.note.label') }).fill('New needle size');
    },
  },
  ...(['compound', 'site', 'when', 'vial'] as const).map((field): View => ({
    name: `log-form-${field}-sheet`,
    scenario: 'mixed',
    open: (page, t) => openSheet(page, t, t(`logForm.${field}.label`)),
  })),
  {
    name: 'log-form-edit',
    scenario: 'hormone',
    async open(page, t) {
      await tapTab(page, t('ui.tabs.history'));
      await page.getByRole('button', { name: '100 mg' }).first().tap();
      await page.getByText(t('logForm.editTitle')).waitFor();
    },
  },
];
