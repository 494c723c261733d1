import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import {
  AMBIGUOUS_DATES_TEXT,
  buildMedTimerBackup,
  buildMonaBackup,
  SPREADSHEET_TEXT,
} from '../../helpers/importSamples';
import { tapButton, tapTab, waitForText } from '../helpers/steps';
import { openRoutine } from './routines';
import type { View } from './view';

async function openImport(page: Page, t: TFunction): Promise<void> {
  await tapButton(page, t('today.settings'));
  await tapButton(page, t('import.title'));
  await waitForText(page, t('import.start.title'));
}

async function pickFile(page: Page, t: TFunction, text: string, name = 'my-shots.csv') {
  await page.evaluate((file) => pinwheelFakes.files.setNextPickedFile(file), { name, text });
  await tapButton(page, t('import.start.action'));
}

type FileView = { name: string; scenario?: string; text?: string; fileName?: string };

/** Chooses a file, then taps the buttons of `listLabels` in turn, and waits for the last label. */
const createFileView = (
  { name, scenario = 'hormone', text = SPREADSHEET_TEXT, fileName }: FileView,
  listLabels: (t: TFunction) => string[],
): View => ({
  name,
  scenario,
  async open(page, t) {
    await openImport(page, t);
    await pickFile(page, t, text, fileName);
    const labels = listLabels(t);
    for (const label of labels.slice(0, -1)) await tapButton(page, label);
    await waitForText(page, labels.at(-1)!);
  },
});

async function openEarlierInjections(page: Page, t: TFunction): Promise<void> {
  await openRoutine(page, t);
  await tapButton(page, t('import.earlier.title'));
  await waitForText(page, t('import.earlier.note'));
}

export const IMPORT_VIEWS: View[] = [
  { name: 'import', scenario: 'hormone', open: openImport },
  { name: 'import-blocked', scenario: 'mixed,unreadableLogs', open: openImport },
  createFileView({ name: 'import-refused', text: 'Milk,2' }, (t) => [t('import.error.noTable')]),
  createFileView({ name: 'import-preview' }, (t) => [t('import.preview.matches')]),
  createFileView({ name: 'import-columns' }, (t) => [
    t('import.columns.title'),
    t('import.columns.note'),
  ]),
  createFileView({ name: 'import-sites' }, (t) => [
    t('import.sites.newCount', { count: 1 }),
    t('import.sites.note'),
  ]),
  createFileView({ name: 'import-omitted-rows' }, (t) => [
    t('import.omitted.count', { count: 2 }),
    t('import.omitted.note'),
  ]),
  createFileView({ name: 'import-compound', scenario: 'empty' }, (t) => [
    'Test C',
    t('import.compound.exclude'),
  ]),
  createFileView({ name: 'import-date-order', text: AMBIGUOUS_DATES_TEXT }, (t) => [
    t('import.dateOrder.note'),
  ]),
  createFileView(
    {
      name: 'import-medicines',
      text: buildMedTimerBackup([{}, { medicineName: 'Iron' }, { status: 'SKIPPED' }]),
      fileName: 'medtimer.json',
    },
    (t) => [t('import.preview.medicines')],
  ),
  createFileView({ name: 'import-failed', scenario: 'hormone,writesFail' }, (t) => [
    t('import.preview.action', { count: 3 }),
    t('ui.errors.writeFailed'),
  ]),
  createFileView({ name: 'import-result', scenario: 'empty', text: buildMonaBackup() }, (t) => [
    t('import.preview.action', { count: 1 }),
    t('import.result.title'),
  ]),
  {
    name: 'import-nothing-new',
    scenario: 'empty',
    async open(page, t) {
      await openImport(page, t);
      await pickFile(page, t, buildMonaBackup());
      await tapButton(page, t('import.preview.action', { count: 1 }));
      await tapButton(page, t('import.result.action'));
      await tapTab(page, t('ui.tabs.today'));
      await openImport(page, t);
      await pickFile(page, t, buildMonaBackup(), 'mona.json');
      await waitForText(page, t('import.preview.nothingNewTitle'));
    },
  },
  { name: 'earlier-injections', scenario: 'hormone', open: openEarlierInjections },
  {
    name: 'earlier-injections-dates',
    scenario: 'hormone',
    async open(page, t) {
      await openEarlierInjections(page, t);
      await tapButton(page, t('import.earlier.firstDate'));
      await page.getByTestId('date-time-picker').fill('2026-03-01');
      await tapButton(page, t('ui.done'));
      await page.getByTestId('date-time-picker').waitFor({ state: 'detached' });
      await page.getByRole('checkbox').nth(1).tap();
    },
  },
];
