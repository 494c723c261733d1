import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHormone,
  buildLog,
  buildPlannedAmount,
  buildSchedule,
} from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton, setPickerRow } from '../helpers/userSteps/controls';
import { openLatestEntry, pressSave, saveAmount } from '../helpers/userSteps/logForm';
import { chooseRoutineAction } from '../helpers/userSteps/routines';

const FEBRUARY_FIRST = '2027-02-01T07:50:00+01:00';
const NEW_PLAN_NOTE = 'First injection of your new plan: 5 mg (was 4 mg)';
const RECORDS = {
  compounds: [
    buildHormone({
      presetKey: 'ev',
      plannedAmounts: [
        buildPlannedAmount('2027-01-04', '4', { isInitial: true }),
        buildPlannedAmount('2027-02-01', '5'),
      ],
    }),
  ],
  schedules: [buildSchedule()],
  logs: [
    buildLog({
      scheduleId: 'schedule-1',
      slotKey: '2027-01-25#0',
      takenAt: '2027-01-25T07:00:00.000Z',
      amountText: '4',
      amountMg: 4,
    }),
  ],
};

const openPlan = () => chooseRoutineAction('Estradiol valerate', 'Your plan');

test('an amount is added with its start date', async () => {
  await renderAppWithRecords({ compounds: [buildHormone({ presetKey: 'ev' })] });
  await openPlan();
  await pressButton('Add an amount');
  fireEvent.changeText(screen.getByLabelText('Planned amount'), '5');
  await setPickerRow('Starts', '2027-02-01');
  await pressSave();

  expect(screen.getByRole('button', { name: '5 mg, From 1 Feb' })).toBeOnTheScreen();
});

test('Undo brings back a removed amount', async () => {
  await renderAppWithRecords(RECORDS, FEBRUARY_FIRST);
  await openPlan();
  await pressButton('5 mg, From 1 Feb, Now');
  await pressButton('Remove from plan');
  expect(await screen.findByRole('button', { name: '4 mg, From 4 Jan, Now' })).toBeOnTheScreen();

  await pressButton('Undo');
  expect(await screen.findByRole('button', { name: '5 mg, From 1 Feb, Now' })).toBeOnTheScreen();
});

test('the card notes only the first injection under a new plan', async () => {
  await renderAppWithRecords(RECORDS, FEBRUARY_FIRST);
  expect(screen.getByText(NEW_PLAN_NOTE)).toBeOnTheScreen();

  await pressButton(/^Log now/);
  await saveAmount('5');
  expect(screen.getByText('Weekly · your plan: 5 mg')).toBeOnTheScreen();
  expect(screen.queryByText(NEW_PLAN_NOTE)).toBeNull();
});

test('the form shows the new plan and leaves the amount empty', async () => {
  await renderAppWithRecords(RECORDS, FEBRUARY_FIRST);
  await pressButton(/^Log now/);

  expect(screen.getByText(/^Last logged .* · your plan: 5 mg$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
});

test('an earlier entry shows the plan of its own date', async () => {
  await renderAppWithRecords(RECORDS, FEBRUARY_FIRST);
  openLatestEntry();

  expect(screen.getByText('Your plan: 4 mg')).toBeOnTheScreen();
});

test('History shows the change', async () => {
  await renderAppWithRecords(RECORDS, FEBRUARY_FIRST);
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));

  expect(screen.getByText('Plan changed: 5 mg (was 4 mg)')).toBeOnTheScreen();
});
