import { fireEvent, screen } from '@testing-library/react-native';

import { buildLog, buildReading, buildVial } from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';
import { enterAmount, openLatestEntry, openLogForm, pressSave } from '../helpers/userSteps/logForm';
import { openVials } from '../helpers/userSteps/vials';

const PURCHASE_DURATION_MS = 500;

async function saveVialOfFiveMl() {
  fireEvent.changeText(screen.getByLabelText('Total volume'), '5');
  await pressSave();
}

test('an empty vial is replaced from the form, which keeps its input', async () => {
  await renderAppWithRecords({ vials: [buildVial({ stockReading: buildReading(0) })] });
  openLogForm();
  enterAmount('100');
  await pressButton(/^Your vial is empty/);
  await saveVialOfFiveMl();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  expect(screen.getByRole('button', { name: 'Vial, 5.00 ml left' })).toBeOnTheScreen();
});

test('a third vial is added through the Paywall, and the form keeps its input', async () => {
  const app = await renderAppWithRecords({ vials: [buildVial(), buildVial({ id: 'vial-2' })] });
  openLogForm();
  enterAmount('100');
  await pressButton(/^Vial, /);
  await pressButton('Add vial');
  await pressButton('Start free trial');
  await app.runTimers(PURCHASE_DURATION_MS);
  await saveVialOfFiveMl();
  expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  expect(screen.getByRole('button', { name: 'Vial, 5.00 ml left' })).toBeOnTheScreen();
});

test('an expired vial is linked only by choice, with a warning', async () => {
  await renderAppWithRecords({ vials: [buildVial({ expiresAt: '2027-01-13' })] });
  openLogForm();
  await pressButton('Vial, No vial');
  fireEvent.press(screen.getByRole('radio', { name: /Expired/ }));
  expect(screen.getByText('This vial expired on 13 Jan')).toBeOnTheScreen();
});

test('a volume above the remainder warns and saves', async () => {
  const app = await renderAppWithRecords({ vials: [buildVial({ totalMl: 0.2 })] });
  openLogForm();
  enterAmount('100');
  expect(screen.getByText('This is more than the 0.20 ml left in the vial')).toBeOnTheScreen();
  await pressSave();
  expect(app.readStoredLogs()).toMatchObject([{ vialId: 'vial-1', volumeMl: 0.5 }]);
});

test('the entry that emptied a vial stays linked, without a warning', async () => {
  const app = await renderAppWithRecords({
    vials: [buildVial({ totalMl: 0.5 })],
    logs: [buildLog({ vialId: 'vial-1' })],
  });
  openLatestEntry();
  expect(screen.queryByText(/^This is more than/)).toBeNull();
  await pressSave();
  expect(app.readStoredLogs()).toMatchObject([{ vialId: 'vial-1' }]);
  expect(screen.getByText('Entry updated')).toBeOnTheScreen();
});

test('moving an entry to another vial corrects both counts', async () => {
  await renderAppWithRecords({
    vials: [buildVial(), buildVial({ id: 'vial-2', totalDoses: 20 })],
    logs: [buildLog({ vialId: 'vial-1' })],
  });
  openLatestEntry();
  await pressButton('Vial, 9 doses left');
  fireEvent.press(screen.getByRole('radio', { name: /^20 doses left/ }));
  await pressSave();
  openVials();
  expect(screen.getByText('10 of 10 doses left')).toBeOnTheScreen();
  expect(screen.getByText('19 of 20 doses left')).toBeOnTheScreen();
});

test('a volume above the remainder offers the spare', async () => {
  const vials = [
    buildVial({ totalMl: 0.2 }),
    buildVial({ id: 'spare', totalMl: 10, openedAt: '2027-01-10' }),
  ];
  const app = await renderAppWithRecords({ vials });
  openLogForm();
  enterAmount('100');
  await pressButton(/Your spare: 10\.00 ml left · 200 mg\/ml, Use the spare$/);
  await pressSave();
  expect(app.readStoredLogs()).toMatchObject([{ vialId: 'spare', volumeMl: 0.5 }]);
});

test('a remainder below the last dose is named before an amount is typed', async () => {
  await renderAppWithRecords({
    vials: [buildVial({ totalMl: 0.7 })],
    logs: [buildLog({ vialId: 'vial-1' })],
  });
  openLogForm();
  expect(screen.getByText('Only 0.20 ml is left in the vial')).toBeOnTheScreen();
});
