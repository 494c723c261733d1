import { readFileSync } from 'node:fs';

import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import { DEFAULT_SETTINGS } from '../../../constants/defaultSettings';
import { serializeBackup } from '../../../domain/backup/backup';
import { BACKUP as MIGRATED_BACKUP } from '../../helpers/backupFixture';
import { expireSnackbar } from '../helpers/snackbar';
import { tapButton, waitForText } from '../helpers/steps';
import type { View } from './view';

const BACKUP = JSON.parse(readFileSync('tests/fixtures/backup-v1.json', 'utf8'));

/** A restore applies the preferences, which must not replace the theme of the run. */
const BACKUP_TEXT = JSON.stringify({
  ...BACKUP,
  preferences: { ...BACKUP.preferences, colorScheme: 'system' },
});

const failFileCalls = (page: Page) => page.evaluate(() => pinwheelFakes.files.setFailing(true));

/** Leaves the share sheet open for good, so that the progress stays on screen. */
const suspendSharing = (page: Page) =>
  page.evaluate(() => {
    pinwheelFakes.files.writeFile = () => new Promise(() => {});
  });

async function openBackup(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('today.settings'));
  await tapButton(page, t('settings.backup.label'));
  await waitForText(page, t('backup.create.newPhoneNote'));
}

async function pickFile(page: Page, t: TFunction, text: string): Promise<void> {
  await page.evaluate((file) => pinwheelFakes.files.setNextPickedFile(file), {
    name: 'backup.json',
    text,
  });
  await tapButton(page, t('backup.restore.action'));
}

async function openPreview(page: Page, t: TFunction): Promise<void> {
  await openBackup(page, t);
  await pickFile(page, t, BACKUP_TEXT);
  await waitForText(page, t('restore.rule'));
}

/** Restores the fixture with `sections` replaced, and ends on Today. */
async function restoreFile(page: Page, t: TFunction, sections = {}): Promise<void> {
  await openBackup(page, t);
  await pickFile(page, t, JSON.stringify({ ...JSON.parse(BACKUP_TEXT), ...sections }));
  await waitForText(page, t('restore.rule'));
  await tapButton(page, t('restore.action'));
  await waitForText(page, t('restore.restored'));
  await expireSnackbar(page);
}

async function openExport(page: Page, t: TFunction, expectedText = t('export.csv.label')) {
  await tapButton(page, t('today.settings'));
  await tapButton(page, t('settings.export.label'));
  await waitForText(page, expectedText);
}

async function openStorageNotice(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('today.notice.storageProblem.title'));
  await waitForText(page, t('storage.safeTitle'));
}

const BACKUP_VIEWS: View[] = [
  { name: 'backup', scenario: 'mixed', open: openBackup },
  { name: 'backup-new-phone', scenario: 'empty', open: openBackup },
  { name: 'backup-blocked', scenario: 'mixed,unreadableLogs', open: openBackup },
  {
    name: 'backup-progress',
    scenario: 'mixed,plainBackups',
    async open(page, t) {
      await openBackup(page, t);
      await suspendSharing(page);
      await tapButton(page, t('backup.create.action'));
      await waitForText(page, t('backup.create.progress'));
    },
  },
  {
    name: 'backup-incomplete-dialog',
    scenario: 'mixed,plainBackups,unreadableLogs',
    async open(page, t) {
      await openBackup(page, t);
      await tapButton(page, t('backup.create.action'));
      await waitForText(page, t('backup.incomplete.title'));
    },
  },
  {
    name: 'restore-truncated-file',
    scenario: 'empty',
    async open(page, t) {
      await openBackup(page, t);
      await pickFile(page, t, BACKUP_TEXT.slice(0, 500));
      await waitForText(page, t('backup.error.truncated'));
    },
  },
  { name: 'restore-preview', scenario: 'empty', open: openPreview },
  {
    name: 'restore-preview-same-name',
    scenario: 'hormone',
    async open(page, t) {
      await openBackup(page, t);
      await pickFile(page, t, BACKUP_TEXT.replaceAll('"testosterone"', '"other-id"'));
      await tapButton(page, t('restore.action'));
      await page.getByRole('alert').waitFor();
    },
  },
  {
    name: 'restore-preview-deleted',
    scenario: 'empty',
    async open(page, t) {
      const archivedAt = '2027-01-14T06:16:00.000Z';
      const [first, ...others] = BACKUP.compounds;
      const compounds = [
        { ...first, archivedAt },
        ...others.map((item) => ({ ...item, defaultUnit: 'IU' })),
      ];
      await restoreFile(page, t, { createdAt: archivedAt, compounds });
      await openPreview(page, t);
    },
  },
  {
    name: 'restore-app-lock-dialog',
    scenario: 'empty',
    async open(page, t) {
      await openBackup(page, t);
      const preferences = { ...DEFAULT_SETTINGS, appLockEnabled: true };
      await pickFile(page, t, serializeBackup({ ...MIGRATED_BACKUP, preferences }));
      await tapButton(page, t('restore.action'));
      await waitForText(page, t('restore.appLock.message'));
    },
  },
  {
    name: 'restore-undo',
    scenario: 'empty',
    async open(page, t) {
      await restoreFile(page, t);
      await openBackup(page, t);
      await page.getByText(t('restore.undo.label')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'restore-question',
    scenario: 'empty',
    async open(page, t) {
      await restoreFile(page, t, {
        createdAt: '2027-01-10T12:00:00.000Z',
        logs: [],
        skippedSlots: [],
      });
      await page.getByText(t('restore.question.message')).first().waitFor();
    },
  },
  {
    name: 'restore-nothing-new',
    scenario: 'empty',
    async open(page, t) {
      await restoreFile(page, t);
      await openPreview(page, t);
    },
  },
  {
    name: 'restore-failed',
    scenario: 'empty,writesFail',
    async open(page, t) {
      await openPreview(page, t);
      await tapButton(page, t('restore.action'));
      await waitForText(page, t('ui.errors.writeFailed'));
    },
  },
];

const EXPORT_VIEWS: View[] = [
  { name: 'export', scenario: 'mixed', open: openExport },
  {
    name: 'export-pdf',
    scenario: 'measurements',
    async open(page, t) {
      await openExport(page, t);
      await page.getByRole('radio', { name: t('export.pdf.label') }).tap();
      await page.getByText(t('export.notes.label')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'export-no-entries',
    scenario: 'empty',
    open: (page, t) => openExport(page, t, t('export.empty.title')),
  },
  {
    name: 'export-empty-period',
    scenario: 'longNames',
    async open(page, t) {
      await openExport(page, t);
      await page.getByLabel(t('export.compound'), { exact: true }).selectOption('testosterone');
      await tapButton(page, `${t('export.lastDate')},`);
      await page.getByTestId('date-time-picker').fill('2026-01-01');
      await tapButton(page, t('ui.done'));
      await page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
      await waitForText(page, t('export.emptyPeriod'));
    },
  },
  {
    name: 'export-progress',
    scenario: 'mixed',
    async open(page, t) {
      await openExport(page, t);
      await suspendSharing(page);
      await tapButton(page, t('export.csv.action'));
      await waitForText(page, t('export.progress'));
    },
  },
  {
    name: 'export-failed',
    scenario: 'mixed',
    async open(page, t) {
      await openExport(page, t);
      await failFileCalls(page);
      await tapButton(page, t('export.csv.action'));
      await waitForText(page, t('ui.errors.shareFailed'));
    },
  },
];

const STORAGE_NOTICE_VIEWS: View[] = [
  { name: 'storage-notice-damaged', scenario: 'mixed,corruptLogs', open: openStorageNotice },
  { name: 'storage-notice-unreadable', scenario: 'mixed,unreadableLogs', open: openStorageNotice },
  { name: 'storage-notice-newer', scenario: 'mixed,newerLogs', open: openStorageNotice },
  {
    name: 'storage-notice-discard-dialog',
    scenario: 'mixed,unreadableLogs',
    async open(page, t) {
      await openStorageNotice(page, t);
      await tapButton(page, t('storage.discard.action'));
      await waitForText(page, t('storage.discard.confirm'));
    },
  },
  {
    name: 'storage-notice-resolved',
    scenario: 'mixed,unreadableLogs',
    async open(page, t) {
      await openStorageNotice(page, t);
      await page.evaluate(() => pinwheelFakes.storage.clearFailures());
      await tapButton(page, t('ui.tryAgain'));
      await waitForText(page, t('storage.resolved.title'));
    },
  },
];

export const DATA_FILE_VIEWS: View[] = [...BACKUP_VIEWS, ...EXPORT_VIEWS, ...STORAGE_NOTICE_VIEWS];
