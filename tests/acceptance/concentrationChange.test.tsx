import { fireEvent, screen } from '@testing-library/react-native';

import { buildLog, buildVial } from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';
import { enterAmount, openLogForm, pressSave } from '../helpers/userSteps/logForm';
import { chooseRoutineAction, openRoutines } from '../helpers/userSteps/routines';
import { chooseVialAction, openVials } from '../helpers/userSteps/vials';

const RECORDS = { vials: [buildVial({ totalMl: 10 })], logs: [buildLog({ vialId: 'vial-1' })] };

async function openCompoundForm() {
  const app = await renderAppWithRecords(RECORDS);
  await openRoutines();
  await chooseRoutineAction('Testosterone cypionate', 'Edit details');
  return app;
}

async function changeConcentration(vialAnswer: string) {
  const app = await openCompoundForm();
  fireEvent.changeText(screen.getByLabelText('Concentration'), '250');
  await pressButton('Save');
  await pressButton(vialAnswer);
  await app.runTimers();
  return app;
}

async function logAmount(amountText: string) {
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));
  openLogForm();
  enterAmount(amountText);
  await pressSave();
}

test('a log from a vial that keeps the earlier concentration has that vial’s volume', async () => {
  const app = await changeConcentration('Still 200 mg/ml');

  await logAmount('100');

  expect(app.readStoredLogs()[1]).toMatchObject({ concentrationMgPerMl: 200, volumeMl: 0.5 });
});

test('the log form says that its vial has the earlier concentration', async () => {
  await changeConcentration('Still 200 mg/ml');
  fireEvent.press(screen.getByRole('tab', { name: 'Today' }));

  openLogForm();

  expect(screen.getByText('This vial is 200 mg/ml')).toBeOnTheScreen();
});

test('a corrected concentration applies to the vial in use', async () => {
  const app = await changeConcentration('Also 250 mg/ml');

  await logAmount('100');

  expect(app.readStoredLogs()[1]).toMatchObject({ concentrationMgPerMl: 250, volumeMl: 0.4 });
});

test('a vial can take the routine’s concentration later', async () => {
  await changeConcentration('Still 200 mg/ml');
  openVials();
  await chooseVialAction(/^Testosterone cypionate, .*200 mg\/ml/, 'Edit vial');

  await pressButton(/^Concentration, 200 mg\/ml/);
  await pressButton('Yes, change it');

  expect(
    await screen.findByRole('button', { name: /^Concentration, 250 mg\/ml/ }),
  ).toBeOnTheScreen();
});

test('a hormone that has entries cannot become another one', async () => {
  await openCompoundForm();

  expect(screen.queryByRole('radio', { name: 'Estradiol valerate' })).toBeNull();
});
