import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildHormone, buildLog } from '../../dev/sampleData/recordBuilders';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { chooseOption, pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { enterAmount, openLogForm, pressSave, selectOption } from '../helpers/userSteps/logForm';

const ML_WARNING = 'The amount is in mg, not ml';

describe('an insulin syringe', () => {
  async function enterWithSyringe(amountText) {
    const app = await renderAppWithRecords({ compounds: [buildHormone({ presetKey: 'ev' })] });
    openLogForm();
    selectOption('Syringe', '0.3-u100');
    enterAmount(amountText);
    return app;
  }

  test('shows 5 mg at 40 mg/ml as 0.13 ml and 12.5 units', async () => {
    await enterWithSyringe('5');
    expect(screen.getByText('0.13 ml')).toBeOnTheScreen();
    expect(screen.getByText('12.5 units')).toBeOnTheScreen();
  });

  test('has the size warning, in units', async () => {
    await enterWithSyringe('12.15');
    expect(screen.getByText('30.5 units exceeds 0.3 ml syringe')).toBeOnTheScreen();
  });

  test('is stored with the entry', async () => {
    const app = await enterWithSyringe('5');
    await pressSave();
    expect(app.readStoredLogs()).toMatchObject([{ syringeMl: 0.3, syringeScale: 'u100' }]);
  });
});

test('a 5 ml syringe holds the 4 ml of a long-acting injection', async () => {
  const app = await renderAppWithRecords();
  openLogForm();
  selectOption('Syringe', '5');
  enterAmount('800');
  expect(screen.queryByText(/exceeds/)).toBeNull();
  await pressSave();
  expect(app.readStoredLogs()).toMatchObject([{ volumeMl: 4, syringeMl: 5 }]);
});

describe('the "mg, not ml" warning after entries of 50 mg', () => {
  async function typeAmount(amountText) {
    await renderAppWithRecords({ logs: [buildLog({ amountText: '50', amountMg: 50 })] });
    openLogForm();
    enterAmount(amountText);
  }

  test.each(['1', '0.5'])('is shown for %s', async (amountText) => {
    await typeAmount(amountText);
    await act(() => jest.advanceTimersByTimeAsync(500));
    expect(screen.getByText(ML_WARNING)).toBeOnTheScreen();
  });

  test('is not shown while the first digit of a longer amount is typed', async () => {
    await typeAmount('1');
    expect(screen.queryByText(ML_WARNING)).toBeNull();
  });
});

describe('Setup', () => {
  async function openSecondQuestion(kind) {
    await renderApp();
    await pressButton('I understand');
    await chooseOption(kind);
    await pressButton('Continue');
  }

  test('suggests a name for another hormone, with an empty concentration', async () => {
    await openSecondQuestion('Hormone');
    await chooseOption('Another hormone');
    await chooseOption('Estradiol undecylate');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Estradiol undecylate');
    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('');
  });

  test('makes a peptide a pen, which the log form calls one', async () => {
    await openSecondQuestion('Peptide');
    fireEvent.changeText(screen.getByLabelText('Name'), 'Tirzepatide');
    await pressButton('More options');
    await toggleSwitch('It’s a pen');
    await pressButton('Continue');
    await pressButton('Start my routine');
    await screen.findByText('Tirzepatide');
    openLogForm();

    expect(screen.getByRole('button', { name: 'Pen, No pen' })).toBeOnTheScreen();
  });
});
