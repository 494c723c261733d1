import { fireEvent, screen } from '@testing-library/react-native';

import { buildHormone, buildVial } from '../../dev/sampleData/recordBuilders';
import { buildVialLog } from '../helpers/buildVialStatus';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';
import {
  openLatestEntry,
  openLogForm,
  pickLogTime,
  pressSave,
  saveAmount,
} from '../helpers/userSteps/logForm';
import { chooseRoutineAction, openRoutines } from '../helpers/userSteps/routines';
import { chooseVialAction, openVials } from '../helpers/userSteps/vials';

const VIAL_A = buildVial({ id: 'A', totalMl: 10 });
const VIAL_B = buildVial({
  id: 'B',
  totalMl: 5,
  concentrationMgPerMl: 100,
  openedAt: '2027-01-11',
});
const LOG_FROM_A = buildVialLog('A', '01-04 08:00');
const EXPIRY_NOTICE =
  'Your last vial expired on 13 Jan. This one is 100 mg/ml. The last was 200 mg/ml.';

const enterConcentration = (text) =>
  fireEvent.changeText(screen.getByLabelText('Concentration'), text);

test('an entry moved to a vial of half the strength has twice the volume, and both are recounted', async () => {
  await renderAppWithRecords({ vials: [VIAL_A, VIAL_B], logs: [LOG_FROM_A] });
  openLatestEntry();
  await pressButton('Vial, 9.50 ml left');
  fireEvent.press(screen.getByRole('radio', { name: /^5\.00 ml left, 100 mg\/ml/ }));
  await pressSave();
  openVials();

  expect(screen.getByText('10.00 of 10 ml left')).toBeOnTheScreen();
  expect(screen.getByText('4.00 of 5 ml left')).toBeOnTheScreen();
});

test('an entry can be moved back to the vial that it left with a residue', async () => {
  const lastLog = buildVialLog('B', '01-13 08:00', { concentrationMgPerMl: 100, volumeMl: 1 });
  const vials = [{ ...VIAL_A, totalMl: 0.95 }, VIAL_B];
  const app = await renderAppWithRecords({ vials, logs: [LOG_FROM_A, lastLog] });
  openLatestEntry();
  await pressButton(/^Vial, /);
  fireEvent.press(screen.getByRole('radio', { name: /^0\.45 ml left/ }));

  await pressSave();

  expect(app.readStoredLogs().at(-1)).toMatchObject({ vialId: 'A', volumeMl: 0.5 });
});

test('Today and the form say that a vial expired and the spare has another strength', async () => {
  const vials = [{ ...VIAL_A, expiresAt: '2027-01-13' }, VIAL_B];
  await renderAppWithRecords({ vials, logs: [LOG_FROM_A] });
  expect(screen.getByText(EXPIRY_NOTICE)).toBeOnTheScreen();

  openLogForm();

  expect(screen.getByText('Different strength from last time')).toBeOnTheScreen();
  expect(screen.getByText(EXPIRY_NOTICE)).toBeOnTheScreen();
});

test('a forgotten injection comes from the vial in use on its date', async () => {
  const logs = [LOG_FROM_A, buildVialLog('B', '01-11 08:00', { concentrationMgPerMl: 100 })];
  const app = await renderAppWithRecords({ vials: [{ ...VIAL_A, totalMl: 0.5 }, VIAL_B], logs });
  openLogForm();
  pickLogTime('2027-01-07', '08:00');
  expect(screen.getByText('From the vial in use on that date')).toBeOnTheScreen();

  await saveAmount('100');

  expect(app.readStoredLogs().at(-1)).toMatchObject({ vialId: 'A', volumeMl: 0.5 });
});

test("an entry backdated to before the only vial's opening keeps that vial", async () => {
  const app = await renderAppWithRecords({ vials: [VIAL_B] });
  openLogForm();
  pickLogTime('2027-01-07', '08:00');

  await saveAmount('100');

  expect(app.readStoredLogs()).toMatchObject([{ vialId: 'B', volumeMl: 1 }]);
});

test('a picked vial stays when the entry is backdated', async () => {
  const app = await renderAppWithRecords({ vials: [VIAL_A, VIAL_B] });
  openLogForm();
  await pressButton(/^Vial, /);
  fireEvent.press(screen.getByRole('radio', { name: /^5\.00 ml left/ }));
  pickLogTime('2027-01-07', '08:00');

  await saveAmount('100');

  expect(app.readStoredLogs()).toMatchObject([{ vialId: 'B' }]);
});

describe("an entry's own concentration", () => {
  async function saveWithConcentration(text) {
    const app = await renderAppWithRecords();
    openLogForm();
    await pressButton(/^At 200 mg\/ml/);
    enterConcentration(text);
    await saveAmount('100');
    return app;
  }

  test('has no row until it is changed', async () => {
    await renderAppWithRecords();
    openLogForm();

    expect(screen.queryByText('Concentration')).toBeNull();
  });

  test("follows the date's vial where its field was only opened", async () => {
    const logs = [LOG_FROM_A, buildVialLog('B', '01-11 08:00', { concentrationMgPerMl: 100 })];
    const app = await renderAppWithRecords({ vials: [VIAL_A, VIAL_B], logs });
    openLogForm();
    await pressButton(/^At 100 mg\/ml/);
    pickLogTime('2027-01-07', '08:00');

    await saveAmount('100');

    expect(app.readStoredLogs().at(-1)).toMatchObject({ vialId: 'A', volumeMl: 0.5 });
  });

  test('leaves the warning about another strength where its field was only opened', async () => {
    const vials = [{ ...VIAL_A, expiresAt: '2027-01-13' }, VIAL_B];
    await renderAppWithRecords({ vials, logs: [LOG_FROM_A] });
    openLogForm();

    await pressButton(/^At 100 mg\/ml/);

    expect(screen.getByText('Different strength from last time')).toBeOnTheScreen();
  });

  test('sets its volume', async () => {
    const app = await saveWithConcentration('250');

    expect(app.readStoredLogs()).toMatchObject([{ concentrationMgPerMl: 250, volumeMl: 0.4 }]);
  });

  test('is refused above 1000 mg/ml', async () => {
    const app = await saveWithConcentration('2000');

    expect(screen.getByText('Enter 1 to 1000 mg per ml.')).toBeOnTheScreen();
    expect(app.readStoredLogs()).toEqual([]);
  });
});

test("correcting a vial's concentration offers to correct its entries", async () => {
  const app = await renderAppWithRecords({ vials: [VIAL_A], logs: [LOG_FROM_A] });
  await chooseVialAction(/^Testosterone cypionate, .*200 mg\/ml/, 'Edit vial');
  enterConcentration('100');
  await pressSave();

  await pressButton('Correct the entries');

  expect(app.readStoredLogs()).toMatchObject([{ concentrationMgPerMl: 100, volumeMl: 1 }]);
});

test('the volume lost in the syringe is stored with the entry, apart from its volume', async () => {
  const app = await renderAppWithRecords({ compounds: [buildHormone({ deadSpaceMl: 0.08 })] });
  openLogForm();

  await saveAmount('30');

  expect(app.readStoredLogs()).toMatchObject([{ volumeMl: 0.15, deadSpaceMl: 0.08 }]);
});

test('a hormone that has entries cannot become another one', async () => {
  await renderAppWithRecords({ logs: [LOG_FROM_A] });
  await openRoutines();
  await chooseRoutineAction('Testosterone cypionate', 'Edit details');

  expect(screen.queryByRole('radio', { name: 'Estradiol valerate' })).toBeNull();
});
