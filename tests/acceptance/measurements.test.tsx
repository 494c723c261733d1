import { fireEvent, screen } from '@testing-library/react-native';

import { buildLog, buildMeasurement, buildNote } from '../../dev/sampleData/recordBuilders';
import { pickDateTime } from '../helpers/pickDateTime';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { chooseOption, pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { openHistory, requestEntryDeletion } from '../helpers/userSteps/history';
import { pressSave } from '../helpers/userSteps/logForm';

const NOW = '2027-01-07T09:00:00+01:00';
const RESULT_ROW =
  'Total testosterone, 07:40, 712 ng/dl, 2 days 23 h after Testosterone cypionate, 100 mg';

const renderRoutine = (records = {}) =>
  renderAppWithRecords({ logs: [buildLog()], ...records }, NOW);

const fillLastField = (label, text) =>
  fireEvent.changeText(screen.getAllByLabelText(label).at(-1), text);

const queryRow = (name) => screen.queryByRole('button', { name });

async function openForm(kind) {
  await pressButton('Log an injection');
  await chooseOption(kind);
}

async function saveBloodDraw() {
  await openForm('Measurement');
  await pressButton('Estradiol');
  fillLastField('Value', '5');
  await pressButton('Less than');
  await pressButton('pg/ml');
  await pressButton('Add another result');
  fillLastField('Name', 'Ferritin');
  fillLastField('Value', '96,5');
  await pressSave();
}

test('saves the results of one blood draw from one form', async () => {
  await renderRoutine();

  await saveBloodDraw();

  await openHistory();
  expect(queryRow(/^Estradiol, 09:00, <5 pg\/ml, 3 days 1 h after/)).toBeOnTheScreen();
  expect(queryRow(/^Ferritin, 09:00, 96.5, 3 days 1 h after/)).toBeOnTheScreen();
});

test('a negative result needs no minus key', async () => {
  await renderRoutine();
  await openForm('Measurement');
  fillLastField('Name', 'T-score');
  fillLastField('Value', '1.2');
  await pressButton('Negative number');
  await pressSave();

  await openHistory();
  expect(queryRow(/^T-score, 09:00, -1.2,/)).toBeOnTheScreen();
});

test("a weight's row in History has no timing line, so that daily weights stay compact", async () => {
  const weight = buildMeasurement({ presetKey: 'weight', value: 82.4, unit: 'kg' });
  await renderRoutine({ measurements: [weight] });

  await openHistory();

  expect(queryRow('Weight, 07:40, 82.4 kg')).toBeOnTheScreen();
});

test('Undo removes every result of the draw', async () => {
  await renderRoutine();
  await saveBloodDraw();

  await pressButton('Undo');

  await openHistory();
  expect(queryRow(/^(Estradiol|Ferritin)/)).toBeNull();
});

test('Undo brings back the value from before an edit', async () => {
  await renderRoutine({ measurements: [buildMeasurement()] });
  await openHistory();
  await pressButton(RESULT_ROW);
  fillLastField('Value', '721');
  await pressSave();
  expect(queryRow(/721 ng\/dl/)).toBeOnTheScreen();

  await pressButton('Undo');

  expect(queryRow(RESULT_ROW)).toBeOnTheScreen();
});

test('Undo brings back a deleted note', async () => {
  await renderRoutine({ notes: [buildNote()] });
  await openHistory();
  requestEntryDeletion(/^Slept well/);
  await pressButton('Delete');
  expect(queryRow(/^Slept well/)).toBeNull();

  await pressButton('Undo');

  expect(queryRow(/^Slept well/)).toBeOnTheScreen();
});

test('a side effect without a time is timed in whole days', async () => {
  await renderRoutine();
  await openForm('Note');
  fillLastField('What did you notice?', 'Headache');
  await toggleSwitch('Side effect');
  await chooseOption('Mild');
  await toggleSwitch('I only know the date');

  await pressSave();

  await openHistory();
  expect(
    queryRow('Headache · mild, 3 days after Testosterone cypionate, 100 mg'),
  ).toBeOnTheScreen();
});

test('an entry without a time keeps none when its date is corrected', async () => {
  const log = buildLog({ takenAt: '2027-01-04T11:00:00.000Z', isTimeKnown: false });
  await renderRoutine({ logs: [log] });
  await openHistory();
  await pressButton(/^Testosterone cypionate, Logged, 100 mg/);

  await pressButton(/^When, .*time unknown/);
  pickDateTime('2027-01-06');
  pickDateTime('12:00');

  expect(queryRow('When, Yesterday, time unknown')).toBeOnTheScreen();
});

test('History’s chart button leads to a chart with a spoken summary', async () => {
  await renderRoutine({ measurements: [buildMeasurement()] });
  await openHistory();

  await pressButton('Measurements');
  await pressButton('Total testosterone, 712 ng/dl, Today');

  expect(screen.getByLabelText(/^Total testosterone\. One value: 712 ng\/dl on/)).toBeOnTheScreen();
});

test('a search leaves only the matching rows', async () => {
  const app = await renderRoutine({ measurements: [buildMeasurement()], notes: [buildNote()] });
  await openHistory();

  fillLastField('Search', 'slept');
  await app.runTimers();

  expect(queryRow(/^Slept well/)).toBeOnTheScreen();
  expect(queryRow(RESULT_ROW)).toBeNull();
});
