import { screen } from '@testing-library/react-native';

import { buildHormone } from '../../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../../helpers/renderAppWithRecords';
import { enterAmount, openLogForm, pressSave, selectOption } from '../../helpers/userSteps/logForm';

test('100 mg at 200 mg/ml shows 0.50 ml', async () => {
  await renderAppWithRecords();
  openLogForm();
  enterAmount('100');

  expect(screen.getByText('At 200 mg/ml')).toBeOnTheScreen();
  expect(screen.getByText('0.50 ml')).toBeOnTheScreen();
});

test('250 mg at 40 mg/ml warns that 6.25 ml exceeds the 3 ml syringe, and still saves', async () => {
  const app = await renderAppWithRecords({ compounds: [buildHormone({ presetKey: 'ev' })] });
  openLogForm();
  selectOption('Syringe', '3');
  enterAmount('250');
  expect(screen.getByText('6.25 ml exceeds 3 ml syringe')).toBeOnTheScreen();

  await pressSave();
  expect(app.readStoredLogs()).toMatchObject([{ amountMg: 250, volumeMl: 6.25, syringeMl: 3 }]);
});
