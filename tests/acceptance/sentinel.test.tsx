import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import uniq from 'lodash/uniq';

import { installDeviceTelemetry } from '../helpers/installDeviceTelemetry';
import { renderApp } from '../helpers/renderApp';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { makeFirstBackup } from '../helpers/userSteps/dataFiles';
import { pressSave } from '../helpers/userSteps/logForm';
import { chooseRoutineAction, closeRoutine } from '../helpers/userSteps/routines';
import { deleteAllData, openSettingsRow } from '../helpers/userSteps/settings';

type App = Awaited<ReturnType<typeof renderApp>>;

const SENTINEL_TEXT = 'Zq7sentinel';
const SENTINEL_NUMBER = '73.37';
const SENTINEL_PATTERN = /Zq7sentinel|73\.37/i;
const PEPTIDE_NAME = `${SENTINEL_TEXT} peptide`;
const HORMONE_NAME = `${SENTINEL_TEXT} hormone`;
const BACKGROUND_WORK_MS = 1000;

const fillField = (label: string, text: string) =>
  fireEvent.changeText(screen.getByLabelText(label), text);

const openTab = (name: string) => userEvent.press(screen.getByRole('tab', { name }));

async function setUpPeptide(): Promise<void> {
  await pressButton('I understand');
  await chooseOption('Peptide');
  await pressButton('Continue');
  fillField('Name', PEPTIDE_NAME);
  fillField('Planned amount (optional)', SENTINEL_TEXT);
  await pressButton('Continue');
  await pressButton('Start my routine');
}

/** Two doses are the default threshold, so the vial has a low warning. */
async function addLowVial(): Promise<void> {
  await openTab('Vials');
  await pressButton('Add vial');
  fillField('Total doses', '3');
  await pressSave();
  await pressButton(new RegExp(`^${PEPTIDE_NAME}`));
  await pressButton('Correct what’s left');
  fillField('Doses left', '2');
  await pressSave();
}

/** Twenty weekly injections put the reorder warning in the future. */
async function addSupply(): Promise<void> {
  await pressButton(/^Add supply/);
  fillField('Name', `${SENTINEL_TEXT} supply`);
  fillField('How many you have', '20');
  await pressSave();
}

async function addOwnSite(): Promise<void> {
  await openTab('Sites');
  await pressButton(/^Add your own site/);
  fillField('Name', `${SENTINEL_TEXT} site`);
  await pressSave();
}

async function subscribeAndSetUpHormone(app: App): Promise<void> {
  await openTab('Routines');
  await pressButton('Add routine');
  await pressButton('Start free trial');
  await app.runTimers(BACKGROUND_WORK_MS);
  await pressButton('Continue');
  await chooseOption('Another hormone');
  fillField('Name', HORMONE_NAME);
  fillField('Concentration', SENTINEL_NUMBER);
  fillField('Planned amount (optional)', SENTINEL_NUMBER);
  await pressButton('Continue');
  await pressButton('Start my routine');
}

async function logInjection(compoundName: string, amountText: string): Promise<void> {
  await chooseRoutineAction(compoundName, 'Log an injection');
  fillField('Amount', amountText);
  await pressButton(/^Note/);
  fillField('Note', `${SENTINEL_TEXT} note`);
  await pressSave();
  await closeRoutine();
}

async function addMeasurementAndNote(): Promise<void> {
  await openTab('Today');
  await pressButton('Log an injection');
  await chooseOption('Measurement');
  fillField('Name', `${SENTINEL_TEXT} result`);
  fillField('Value', SENTINEL_NUMBER);
  fillField('Unit', SENTINEL_TEXT);
  await pressSave();
  await pressButton('Log an injection');
  await chooseOption('Note');
  fillField('What did you notice?', `${SENTINEL_TEXT} side effect`);
  await pressSave();
}

async function searchHistory(): Promise<void> {
  await pressButton('Search');
  fillField('Search', SENTINEL_TEXT);
}

async function editPeptideLog(): Promise<void> {
  await openTab('History');
  await pressButton(new RegExp(`${PEPTIDE_NAME}.*${SENTINEL_TEXT} note`));
  fillField('Note', `${SENTINEL_TEXT} edited`);
  await pressSave();
}

async function pressAndWait(app: App, buttonName: string): Promise<void> {
  await pressButton(buttonName);
  await app.runTimers(BACKGROUND_WORK_MS);
}

async function exportAndBackUp(app: App): Promise<void> {
  await openTab('Today');
  await openSettingsRow('Export log');
  await pressAndWait(app, 'Export CSV');
  await chooseOption(/^Measurements and notes/);
  await pressAndWait(app, 'Export CSV');
  await userEvent.press(screen.getByRole('radio', { name: /^PDF report/ }));
  await pressAndWait(app, 'Export PDF');
  await pressButton('Back');
  await pressButton(/^Back up and restore/);
  await makeFirstBackup(app);
  await pressButton('Back');
  await pressButton('Back');
}

async function importHistory(app: App): Promise<void> {
  const text = `Date,Compound,Amount,Site\n2026-10-05,${SENTINEL_TEXT},${SENTINEL_NUMBER},${SENTINEL_TEXT}`;
  app.services.files.setNextPickedFile({ name: `${SENTINEL_TEXT}.csv`, text });
  await openSettingsRow('Import history');
  await pressAndWait(app, 'Choose a file');
  await pressButton(new RegExp(`^“${SENTINEL_TEXT}”`));
  fillField('Name', `${SENTINEL_TEXT} import`);
  await pressAndWait(app, 'Continue');
  await pressAndWait(app, 'Import 1 entry');
  await pressButton('See my history');
  await openTab('Today');
}

async function deleteAndRestore(app: App): Promise<void> {
  const { files } = app.services;
  files.setNextPickedFile({ name: `${SENTINEL_TEXT}.json`, text: files.sharedFiles.at(-1)!.text });
  await deleteAllData();
  await pressButton('I understand');
  await pressButton('Restore from a backup');
  await pressAndWait(app, 'Choose a backup file');
  await pressAndWait(app, 'Restore');
}

/** Walks every flow from a fresh install, and returns what was sent and what was scheduled. */
async function walkEveryFlow() {
  const fetchMock = jest.spyOn(globalThis, 'fetch').mockClear().mockResolvedValue(new Response());
  const app = await renderApp({ seed: installDeviceTelemetry });
  const { notifications, lifecycle } = app.services;
  const scheduleSpy = jest.spyOn(notifications, 'schedule');

  await setUpPeptide();
  await app.relaunch();
  await addLowVial();
  await addSupply();
  await addOwnSite();
  await subscribeAndSetUpHormone(app);
  await logInjection(PEPTIDE_NAME, SENTINEL_TEXT);
  await logInjection(HORMONE_NAME, SENTINEL_NUMBER);
  await addMeasurementAndNote();
  await editPeptideLog();
  await searchHistory();
  await exportAndBackUp(app);
  await importHistory(app);
  await deleteAndRestore(app);
  lifecycle.emitUncaughtError(new Error(`Cannot read "${PEPTIDE_NAME}"`));

  return {
    payloads: fetchMock.mock.calls.map(([, request]) => JSON.parse(String(request?.body))),
    notificationRequests: scheduleSpy.mock.calls.map(([request]) => request),
    notificationLabels: notifications.getLabels(),
  };
}

describe('with a sentinel in every text field', () => {
  let result: Awaited<ReturnType<typeof walkEveryFlow>>;

  beforeAll(async () => {
    result = await walkEveryFlow();
  });

  test('the flows send every type of report', () => {
    expect(uniq(result.payloads.map(({ event, type }) => event ?? type)).sort()).toEqual([
      'app_opened',
      'backup_created',
      'backup_restored',
      'crash',
      'export_created',
      'log_saved',
      'paywall_opened',
      'purchase_completed',
      'routine_added',
      'vial_added',
    ]);
  });

  test('no telemetry payload holds a sentinel', () => {
    expect(JSON.stringify(result.payloads)).not.toMatch(SENTINEL_PATTERN);
  });

  test('the flows schedule reminders and a vial warning', () => {
    const targetTypes = result.notificationRequests.map(({ target }) => target.type);
    expect(targetTypes).toEqual(expect.arrayContaining(['slot', 'vial']));
  });

  test('no notification holds a sentinel', () => {
    const { notificationRequests, notificationLabels } = result;
    expect(JSON.stringify([notificationRequests, notificationLabels])).not.toMatch(
      SENTINEL_PATTERN,
    );
  });
});
