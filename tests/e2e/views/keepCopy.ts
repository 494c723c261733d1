import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { tapButton, tapTab, waitForText } from '../helpers/steps';
import type { View } from './view';

const ENCRYPTED_FILE = {
  name: 'backup.json',
  text: '{"format":"pinwheel-encrypted-backup","version":1,"keyCheck":"","data":""}',
};

async function openBackup(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('today.settings'));
  await tapButton(page, t('settings.backup.label'));
  await waitForText(page, t('backup.create.newPhoneNote'));
}

async function openEncryptionChoice(page: Page, t: TFunction): Promise<void> {
  await openBackup(page, t);
  await tapButton(page, t('backup.create.action'));
  await waitForText(page, t('recoveryKey.encrypted.caption'));
}

async function openNewKey(page: Page, t: TFunction): Promise<void> {
  await openEncryptionChoice(page, t);
  await page.getByRole('radio', { name: t('recoveryKey.encrypted.label') }).click();
  await waitForText(page, t('recoveryKey.key.caption'));
}

async function openKeyPrompt(page: Page, t: TFunction): Promise<void> {
  await openBackup(page, t);
  await page.evaluate((file) => pinwheelFakes.files.setNextPickedFile(file), ENCRYPTED_FILE);
  await tapButton(page, t('backup.restore.action'));
  await waitForText(page, t('recoveryKey.prompt.title'));
}

export const KEEP_COPY_VIEWS: View[] = [
  { name: 'encryption-choice', scenario: 'hormone', open: openEncryptionChoice },
  { name: 'encryption-new-key', scenario: 'hormone', open: openNewKey },
  {
    name: 'encryption-key-unconfirmed',
    scenario: 'hormone',
    async open(page, t) {
      await openNewKey(page, t);
      await tapButton(page, t('backup.create.action'));
      await waitForText(page, t('recoveryKey.notSavedError'));
    },
  },
  { name: 'encryption-on', scenario: 'hormone,encryptedBackups', open: openBackup },
  {
    name: 'encryption-saved-dialog',
    scenario: 'hormone,encryptedBackups',
    async open(page, t) {
      await openBackup(page, t);
      await tapButton(page, t('backup.create.action'));
      await waitForText(page, t('backup.saved.title'));
    },
  },
  { name: 'encryption-key-prompt', scenario: 'empty', open: openKeyPrompt },
  {
    name: 'encryption-wrong-key',
    scenario: 'empty',
    async open(page, t) {
      await openKeyPrompt(page, t);
      await page.getByRole('textbox').fill('9F3A 04C1 77BE D250 1A6C E893 5B0D 42F8');
      await tapButton(page, t('recoveryKey.prompt.action'));
      await waitForText(page, t('recoveryKey.prompt.wrongKey'));
    },
  },
  {
    name: 'backup-reminder',
    scenario: 'hormone,notificationsGranted',
    open: (page, t) => page.getByText(t('backup.reminder.action')).scrollIntoViewIfNeeded(),
  },
  {
    name: 'safety-copy-wiped',
    scenario: 'hormone,snapshot,storageWiped',
    open: (page, t) => waitForText(page, t('safetyCopy.found.title')),
  },
  {
    name: 'safety-copy-unreadable',
    scenario: 'hormone,snapshot,storageWiped,unreadableSnapshot',
    open: (page, t) => waitForText(page, t('safetyCopy.unreadable.message')),
  },
  {
    name: 'safety-copy-notice',
    scenario: 'hormone,notificationsGranted,snapshot,corruptLogs',
    open: (page, t) => waitForText(page, t('today.notice.safetyCopy.title')),
  },
  {
    name: 'safety-copy-storage-notice',
    scenario: 'hormone,snapshot,corruptLogs',
    async open(page, t) {
      await tapButton(page, t('today.notice.storageProblem.title'));
      await waitForText(page, t('storage.safeTitle'));
    },
  },
  {
    name: 'safety-copy-offer',
    scenario: 'hormone,snapshot,corruptLogs',
    async open(page, t) {
      await tapButton(page, t('today.notice.safetyCopy.title'));
      await waitForText(page, t('safetyCopy.note'));
    },
  },
  {
    name: 'history-other-zone',
    scenario: 'loggedAbroad',
    async open(page, t) {
      await tapTab(page, t('ui.tabs.history'));
      await page
        .getByText(/New York/)
        .first()
        .waitFor();
    },
  },
];
