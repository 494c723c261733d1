import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHormone,
  buildPeptide,
  buildReading,
  buildSchedule,
  buildSupply,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';
import { enterAmount, openLogForm, pressSave } from '../helpers/userSteps/logForm';
import { chooseVialAction, openVials } from '../helpers/userSteps/vials';

const WEEKLY = [buildSchedule({ firstDate: '2027-01-18' })];
const LOW_VIAL = buildVial({ stockReading: buildReading(2) });
const SEALED = buildVial({ id: 'sealed', openedAt: null });

const fillField = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

describe('sealed vials', () => {
  test('of a refill show as one row with one run-out date', async () => {
    await renderAppWithRecords({ schedules: WEEKLY, vials: [buildVial({ totalDoses: 4 })] });
    openVials();
    await pressButton(/^Add refill/);
    fillField('Number of sealed vials', '3');
    await pressSave();

    expect(
      screen.getByRole('button', { name: '3 sealed, All of it lasts through about 3 May' }),
    ).toBeOnTheScreen();
  });

  test("are opened with one tap on Today's low warning", async () => {
    await renderAppWithRecords({ schedules: WEEKLY, vials: [LOW_VIAL, SEALED] });

    await pressButton(
      'Testosterone cypionate vial: 2 doses left, 200 mg/ml · 1 sealed, Open next vial',
    );

    openLogForm();
    expect(screen.getByRole('button', { name: 'Vial, 10 doses left' })).toBeOnTheScreen();
  });

  test('are not offered on Today in the weeks off', async () => {
    const weekCycle = { onWeekCount: 1, offWeekCount: 4, startDate: '2027-01-04' };
    const schedules = [buildSchedule({ firstDate: '2027-01-04', weekCycle })];
    await renderAppWithRecords({ schedules, vials: [LOW_VIAL, SEALED] });

    expect(screen.getByText(/vial: 2 doses left/)).toBeOnTheScreen();
    expect(screen.queryByText('Open next vial')).toBeNull();
  });

  test('are not asked for on Today ten weeks before the next injection', async () => {
    const schedules = [buildSchedule({ firstDate: '2027-03-25' })];
    const emptyVial = buildVial({ stockReading: buildReading(0) });
    await renderAppWithRecords({ schedules, vials: [emptyVial, SEALED] });

    expect(screen.queryByRole('button', { name: /Open next vial/ })).toBeNull();
  });

  test('are opened with one tap in Vials, which can be undone', async () => {
    await renderAppWithRecords({ vials: [LOW_VIAL, SEALED] });
    openVials();

    await pressButton(/^Open next vial/);
    expect(screen.getByText('2 in use')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(screen.getByText('1 sealed')).toBeOnTheScreen();
  });

  test('are opened with one tap in the log form, which keeps its input', async () => {
    const app = await renderAppWithRecords({
      vials: [buildVial({ stockReading: buildReading(0) }), SEALED],
    });
    openLogForm();
    enterAmount('100');

    await pressButton(/^Your vial is empty, 1 sealed.*Open next vial$/);
    await pressSave();

    expect(app.readStoredLogs()).toMatchObject([{ vialId: 'sealed', amountMg: 100 }]);
  });

  test('can be deleted', async () => {
    await renderAppWithRecords({ vials: [buildVial(), SEALED] });
    openVials();
    await pressButton(/^1 sealed/);
    await pressButton('1 sealed, 10 doses · 200 mg/ml');
    await pressButton('Delete refill');
    await pressButton('Delete');

    expect(screen.getByText('None sealed')).toBeOnTheScreen();
  });
});

test.each([
  ['an active', true, 1],
  ['a paused', false, 0],
])(
  'the expired vial of %s routine (active: %s) has %i warnings on Today',
  async (_name, active, count) => {
    await renderAppWithRecords({
      schedules: [{ ...WEEKLY[0], active }],
      vials: [buildVial({ expiresAt: '2027-01-13' })],
    });

    expect(screen.queryAllByText('Testosterone cypionate vial: expired')).toHaveLength(count);
  },
);

test('the reorder warning comes as many days before as the user sets', async () => {
  await renderAppWithRecords({ schedules: WEEKLY, vials: [buildVial({ totalDoses: 4 })] });
  expect(screen.queryByText(/time to reorder$/)).toBeNull();
  openVials();
  await pressButton('Reorder warning, 14 days before');
  fillField('Days before you run out', '25');
  await pressSave();

  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  expect(screen.getByText('Testosterone cypionate: time to reorder')).toBeOnTheScreen();
});

test('a tap on a reorder notification opens Vials', async () => {
  const app = await renderAppWithRecords({ supplies: [buildSupply()] });

  await app.respondToNotification({ action: 'open', target: { type: 'supplies' } });

  expect(await screen.findByText('Syringes')).toBeOnTheScreen();
});

describe('a counted supply', () => {
  test('is added with its count and shows its run-out date', async () => {
    await renderAppWithRecords({ schedules: WEEKLY });
    openVials();
    await pressButton(/^Add supply/);
    fillField('Name', 'Needles');
    fillField('How many you have', '9');
    fillField('Testosterone cypionate', '2');
    await pressSave();

    expect(
      screen.getByRole('button', { name: /^Needles, 9 left, Lasts through .*8 Feb/ }),
    ).toBeOnTheScreen();
  });

  test('keeps an impossible count in its field, above the reason', async () => {
    await renderAppWithRecords({ supplies: [buildSupply()] });
    await chooseVialAction(/^Syringes, 30 left/, 'Correct what’s left');
    fillField('How many you have', '2.5');
    await pressSave();

    expect(screen.getByText('Enter a whole number.')).toBeOnTheScreen();
    expect(screen.getByLabelText('How many you have')).toHaveDisplayValue('2.5');
  });

  test('that is due for a reorder is counted anew from Today', async () => {
    await renderAppWithRecords({
      schedules: WEEKLY,
      supplies: [buildSupply({ stockReading: buildReading(1) })],
    });
    await pressButton(/^Syringes: time to reorder/);
    fillField('How many you have', '50');
    await pressSave();

    expect(screen.queryByText('Syringes: time to reorder')).toBeNull();
  });
});

test('a new vial starts with the routine that has none', async () => {
  const compounds = [buildHormone(), buildPeptide({ id: 'compound-2' })];
  await renderAppWithRecords({ compounds, vials: [buildVial()] });
  openVials();
  await pressButton('Add vial');
  fillField('Total doses', '20');

  await pressSave();

  expect(screen.getByRole('button', { name: /^BPC-157, 20 doses left/ })).toBeOnTheScreen();
});
