import { screen, userEvent } from '@testing-library/react-native';

import { createBackup, serializeBackup } from '../../domain/backup/backup';
import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { buildPlanContext, buildWorkbook } from '../helpers/importFixtures';
import {
  AMBIGUOUS_DATES_TEXT,
  buildMedTimerBackup,
  buildMonaBackup,
  SPREADSHEET_TEXT,
} from '../helpers/importSamples';
import { renderApp } from '../helpers/renderApp';
import {
  chooseOption,
  pressButton,
  setPickerRow,
  toggleSwitch,
} from '../helpers/userSteps/controls';
import { openBackup, pressFileButton } from '../helpers/userSteps/dataFiles';
import { openRoutine } from '../helpers/userSteps/routines';
import { openSettingsRow } from '../helpers/userSteps/settings';

async function chooseFile(app, text) {
  app.services.files.setNextPickedFile({ name: 'shots.csv', text });
  await pressFileButton(app, 'Choose a file');
}

async function openFile(text) {
  const app = await renderApp({ scenario: 'empty' });
  await openSettingsRow('Import history');
  await chooseFile(app, text);
  return app;
}

test('a spreadsheet chosen at the first question of Setup ends up in History', async () => {
  const app = await renderApp();
  await pressButton('I understand');
  await pressButton('Import history');
  await chooseFile(app, SPREADSHEET_TEXT);
  await pressFileButton(app, 'Import 3 entries');
  await pressButton('See my history');

  expect(screen.getByText(/55 mg/)).toBeOnTheScreen();
});

test('the preview lists each row that is left out', async () => {
  await openFile(SPREADSHEET_TEXT);
  await pressButton(/^2 rows will be left out, Row 6: “sometime in May” isn’t a date/);

  expect(screen.getByText(/^“0.25 ml” gives no clear amount in mg/)).toBeOnTheScreen();
});

test('the date order and the compound are asked before the preview', async () => {
  const app = await openFile(AMBIGUOUS_DATES_TEXT);
  await chooseOption(/4 March 2026, Month first/);
  await pressFileButton(app, 'Continue');
  await chooseOption(/^A new hormone/);
  await chooseOption('Estradiol valerate');
  await pressFileButton(app, 'Continue');

  expect(screen.getByText('4 Mar 2026 to 4 Oct 2026')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Routine, Estradiol valerate (new)' }),
  ).toBeOnTheScreen();
});

test('a MedTimer medicine can be switched off', async () => {
  await openFile(buildMedTimerBackup([{}, { medicineName: 'Iron' }]));
  await toggleSwitch('Iron');

  expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

test("the schedule form opens with Mona's timing", async () => {
  const app = await openFile(buildMonaBackup());
  await pressFileButton(app, 'Import 1 entry');
  await pressButton(/Mona’s timing/);

  expect(screen.getByDisplayValue('10')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /21:05/ })).toBeOnTheScreen();
});

test('undoing the import returns to its preview', async () => {
  const app = await openFile(SPREADSHEET_TEXT);
  await pressFileButton(app, 'Import 3 entries');
  await pressButton(/^Undo the import, /);
  await pressFileButton(app, 'Undo the import');

  expect(screen.getByRole('button', { name: 'Import 3 entries' })).toBeOnTheScreen();
});

test('a Pinwheel backup chosen for an import goes to Restore', async () => {
  const { local, nowMs } = buildPlanContext();
  const app = await openFile(
    serializeBackup(createBackup({ ...local, settings: DEFAULT_SETTINGS }, nowMs)),
  );
  await app.runTimers(50);

  expect(screen.getByRole('heading', { name: 'Restore backup' })).toBeOnTheScreen();
});

test('a workbook chosen for a restore goes to the import', async () => {
  const app = await openBackup({ scenario: 'hormone' });
  const bytes = buildWorkbook({
    Log: [
      ['Date', 'mg'],
      ['2020-10-05', 50],
    ],
  });
  app.services.files.setNextPickedFile({ name: 'shots.xlsx', bytes });
  await pressFileButton(app, 'Choose a backup file');

  expect(await screen.findByRole('button', { name: 'Import 1 entry' })).toBeOnTheScreen();
});

test('earlier injections are added on the dates that stay ticked', async () => {
  const app = await renderApp({ scenario: 'hormone' });
  await openRoutine('Testosterone cypionate');
  await pressButton('Add earlier injections');
  await setPickerRow('Since', '2026-01-01');
  const [firstCheckbox] = screen.getAllByRole('checkbox');
  const getCount = () => Number(screen.getByText(/^Add \d+ entries$/).props.children.match(/\d+/));
  const expectedCount = getCount() - 1;
  await userEvent.press(firstCheckbox);
  await userEvent.type(screen.getByLabelText('Amount each time (mg)'), '80');
  await pressFileButton(app, `Add ${expectedCount} entries`);

  expect(screen.getByText(`${expectedCount} entries added`)).toBeOnTheScreen();
});
