import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, waitForText } from '../helpers/steps';
import type { View } from './view';

async function openSettings(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('today.settings'));
  await waitForText(page, t('settings.sections.data'));
}

async function openSettingsRow(page: Page, t: TFunction, label: string): Promise<void> {
  await openSettings(page, t);
  await tapButton(page, label);
}

async function openSettingsPage(page: Page, t: TFunction, title: string): Promise<void> {
  await openSettingsRow(page, t, title);
  await page.getByRole('heading', { name: title, exact: true }).waitFor();
}

async function openPaywall(page: Page, t: TFunction, expectedText: string): Promise<void> {
  await openSettingsRow(page, t, t('settings.plan.seePro'));
  await waitForText(page, expectedText);
}

async function startTrial(page: Page, t: TFunction, expectedText: string): Promise<void> {
  await openPaywall(page, t, t('paywall.startTrial'));
  await tapButton(page, t('paywall.startTrial'));
  await waitForText(page, expectedText);
}

export const SETTINGS_VIEWS: View[] = [
  { name: 'settings', scenario: 'hormone,notificationsGranted', open: openSettings },
  {
    name: 'settings-pro',
    scenario: 'mixed,pro,exactAlarmsOff,notificationsGranted',
    open: openSettings,
  },
  { name: 'settings-over-limit', scenario: 'peptides', open: openSettings },
  {
    name: 'settings-app-lock-refused',
    scenario: 'hormone,authenticationFails',
    async open(page, t) {
      await openSettings(page, t);
      await page.getByRole('switch', { name: t('settings.appLock.label') }).tap();
      await waitForText(page, t('settings.appLock.failure'));
    },
  },
  {
    name: 'settings-delete-dialog',
    scenario: 'hormone',
    async open(page, t) {
      await openSettingsRow(page, t, t('settings.deleteAll.label'));
      await waitForText(page, t('settings.deleteAll.title'));
    },
  },
  {
    name: 'settings-delete-incomplete',
    scenario: 'hormone,notificationsGranted',
    async open(page, t) {
      await page.evaluate(() => pinwheelFakes.notifications.failCalls('cancelAll'));
      await openSettingsRow(page, t, t('settings.deleteAll.label'));
      await tapButton(page, t('settings.deleteAll.confirm'));
      await waitForText(page, t('settings.deleteAll.incomplete.title'));
    },
  },
  {
    name: 'appearance',
    scenario: 'empty',
    open: (page, t) => openSettingsPage(page, t, t('settings.appearance.title')),
  },
  {
    name: 'language',
    scenario: 'empty',
    open: (page, t) => openSettingsPage(page, t, t('settings.language.title')),
  },
  {
    name: 'disclaimer',
    scenario: 'empty',
    open: (page, t) => openSettingsPage(page, t, t('legal.disclaimer.title')),
  },
  {
    name: 'terms',
    scenario: 'empty',
    open: (page, t) => openSettingsPage(page, t, t('legal.terms.title')),
  },
  {
    name: 'privacy',
    scenario: 'empty',
    open: (page, t) => openSettingsPage(page, t, t('legal.privacy.title')),
  },
  {
    name: 'paywall',
    scenario: 'empty',
    open: (page, t) => openPaywall(page, t, t('paywall.startTrial')),
  },
  {
    name: 'paywall-snackbar',
    scenario: 'hormone,authenticationFails',
    async open(page, t) {
      await openSettings(page, t);
      await page.getByRole('switch', { name: t('settings.appLock.label') }).tap();
      await tapButton(page, t('settings.plan.seePro'));
      await waitForText(page, t('paywall.startTrial'));
    },
  },
  {
    name: 'paywall-no-trial',
    scenario: 'empty,noTrial',
    open: (page, t) => openPaywall(page, t, t('paywall.yearly.billing')),
  },
  {
    name: 'paywall-loading',
    scenario: 'empty,pricesLoadForever',
    open: (page, t) => openPaywall(page, t, t('paywall.loading')),
  },
  {
    name: 'paywall-unavailable',
    scenario: 'empty,billingUnavailable',
    open: (page, t) => openPaywall(page, t, t('paywall.plansUnavailable.title')),
  },
  {
    name: 'paywall-purchasing',
    scenario: 'empty,purchaseRunsForever',
    open: (page, t) => startTrial(page, t, t('paywall.purchasing')),
  },
  {
    name: 'paywall-pending',
    scenario: 'empty,billingPending',
    open: (page, t) => startTrial(page, t, t('paywall.notice.pending.title')),
  },
  {
    name: 'paywall-cancelled',
    scenario: 'empty,billingCancelled',
    open: (page, t) => startTrial(page, t, t('paywall.notice.cancelled.text')),
  },
  {
    name: 'paywall-timeout',
    scenario: 'empty,billingTimeout',
    open: (page, t) => startTrial(page, t, t('paywall.notice.timeout.title')),
  },
  {
    name: 'paywall-success',
    scenario: 'empty',
    open: (page, t) => startTrial(page, t, t('paywall.success.title')),
  },
  {
    name: 'paywall-nothing-to-restore',
    scenario: 'empty',
    async open(page, t) {
      await openPaywall(page, t, t('paywall.restore'));
      await tapButton(page, t('paywall.restore'));
      await waitForText(page, t('paywall.notice.nothingToRestore.title'));
    },
  },
  {
    name: 'paywall-already-pro',
    scenario: 'empty',
    async open(page, t) {
      await openSettings(page, t);
      await page.evaluate(() => pinwheelFakes.billing.grantSubscription('yearly'));
      await tapButton(page, t('settings.plan.seePro'));
      await waitForText(page, t('paywall.alreadyPro.title'));
    },
  },
  {
    name: 'app-lock',
    scenario: 'hormone,locked,authenticationFails',
    open: (page, t) => waitForText(page, t('settings.lock.notConfirmed')),
  },
  {
    name: 'crash-recovery',
    scenario: 'empty,paywallCrashes',
    open: (page, t) => openPaywall(page, t, t('settings.crash.message')),
  },
];
