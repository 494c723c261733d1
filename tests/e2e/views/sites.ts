import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapTab } from '../helpers/steps';
import type { View } from './view';

const OWN_SITE_NAME = 'Oberschenkelaußenseite, eine Handbreit über dem Knie';

async function openSites(page: Page, t: TFunction) {
  await tapTab(page, t('ui.tabs.sites'));
  await page.getByRole('button', { name: t('sites.add') }).waitFor();
}

async function restPeptideSite(page: Page, t: TFunction) {
  await openSites(page, t);
  await page.getByRole('radio', { name: 'BPC-157' }).tap();
  await page.getByRole('switch', { name: t('format.site.lowerAbdomen-L') }).tap();
  await page.getByRole('button', { name: t('ui.undo') }).waitFor();
}

async function openSiteForm(page: Page, t: TFunction) {
  await openSites(page, t);
  await tapButton(page, t('sites.add'));
  await page.getByRole('textbox', { name: t('sites.form.name') }).waitFor();
}

async function addOwnSite(page: Page, t: TFunction) {
  await openSiteForm(page, t);
  await page.getByRole('textbox', { name: t('sites.form.name') }).fill(OWN_SITE_NAME);
  await page.getByRole('radio', { name: t('sites.form.left') }).tap();
  await tapButton(page, t('ui.save'));
  await page
    .getByRole('button', { name: OWN_SITE_NAME })
    .evaluate((row) => row.scrollIntoView({ block: 'center' }));
  await page.getByRole('button', { name: OWN_SITE_NAME }).tap({ trial: true });
}

async function openOwnSiteActions(page: Page, t: TFunction) {
  await addOwnSite(page, t);
  await tapButton(page, OWN_SITE_NAME);
  await page.getByRole('dialog').waitFor();
}

export const SITES_VIEWS: View[] = [
  { name: 'sites', scenario: 'hormone', open: openSites },
  { name: 'sites-several-routines', scenario: 'mixed', open: openSites },
  { name: 'sites-shared', scenario: 'peptides', open: openSites },
  { name: 'sites-resting', scenario: 'mixed', open: restPeptideSite },
  { name: 'sites-long-names', scenario: 'longNames', open: addOwnSite },
  { name: 'sites-no-routines', scenario: 'empty', open: openSites },
  {
    name: 'sites-back',
    scenario: 'hormone',
    async open(page, t) {
      await openSites(page, t);
      await page.getByRole('radio', { name: t('ui.body.back') }).tap();
    },
  },
  {
    name: 'sites-other-sites',
    scenario: 'hormone',
    async open(page, t) {
      await openSites(page, t);
      await page
        .getByRole('switch', { name: t('format.site.shoulder-L') })
        .scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'sites-routine-picker',
    scenario: 'mixed',
    async open(page, t) {
      await restPeptideSite(page, t);
      await page
        .getByRole('button', { name: t('sites.routineSites.label') })
        .first()
        .tap();
      await page.getByRole('dialog').waitFor();
    },
  },
  { name: 'sites-actions', scenario: 'hormone', open: openOwnSiteActions },
  {
    name: 'sites-delete-dialog',
    scenario: 'hormone',
    async open(page, t) {
      await openOwnSiteActions(page, t);
      await tapButton(page, t('sites.actions.delete'));
      await page.getByText(t('sites.delete.title')).waitFor();
    },
  },
  { name: 'site-form', scenario: 'mixed', open: openSiteForm },
  {
    name: 'site-form-error',
    scenario: 'hormone',
    async open(page, t) {
      await openSiteForm(page, t);
      await page.getByRole('textbox', { name: t('sites.form.name') }).fill(t('format.site.hip-L'));
      await tapButton(page, t('ui.save'));
      await page.getByText(t('sites.form.duplicateName')).waitFor();
    },
  },
  {
    name: 'site-form-edit',
    scenario: 'hormone',
    async open(page, t) {
      await openOwnSiteActions(page, t);
      await tapButton(page, t('sites.form.editTitle'));
      await page.getByRole('textbox', { name: t('sites.form.name') }).waitFor();
    },
  },
];
