import { fireEvent, screen } from '@testing-library/react-native';

import { buildHormone, buildLog, buildPeptide } from '../../dev/sampleData/recordBuilders';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton } from '../helpers/userSteps/controls';
import {
  enterAmount,
  openLatestEntry,
  openLogForm,
  pickLogTime,
  pressSave,
  saveAmount,
} from '../helpers/userSteps/logForm';

describe('a new entry', () => {
  test('shows the plan as a label beside an empty amount', async () => {
    await renderApp({ scenario: 'hormone' });
    openLogForm();
    expect(screen.getByText(/^Last logged .* · your plan: 100 mg$/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('is stored with the suggested site and the moment of saving', async () => {
    const app = await renderAppWithRecords({ logs: [buildLog({ siteId: 'thigh-L' })] });
    openLogForm();
    app.services.clock.advanceTime(31_000);
    await saveAmount('12,5');
    expect(app.readStoredLogs()[1]).toMatchObject({
      amountMg: 12.5,
      siteId: 'thigh-R',
      takenAt: '2027-01-14T06:20:31.000Z',
    });
  });

  test('is stored once, with one haptic, after a double tap on Save', async () => {
    const app = await renderAppWithRecords();
    openLogForm();
    enterAmount('100');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressSave();
    expect(app.readStoredLogs()).toHaveLength(1);
    expect(app.services.getHapticCount()).toBe(1);
  });

  test('is deleted by Undo', async () => {
    const app = await renderAppWithRecords();
    openLogForm();
    await saveAmount('100');
    await pressButton('Undo');
    expect(app.readStoredLogs()).toEqual([]);
  });

  test('takes the unit and site of another compound', async () => {
    const app = await renderAppWithRecords({
      compounds: [buildHormone(), buildPeptide({ id: 'peptide' })],
    });
    openLogForm();
    await pressButton(/^Compound, /);
    fireEvent.press(screen.getByRole('radio', { name: /^BPC-157/ }));
    await saveAmount('2x250');
    expect(app.readStoredLogs()).toMatchObject([
      {
        compoundId: 'peptide',
        amountText: '2x250',
        unit: 'mcg',
        siteId: 'lowerAbdomen-L',
        route: null,
      },
    ]);
  });

  test('loses its amount when the compound changes', async () => {
    await renderAppWithRecords({ compounds: [buildPeptide({ id: 'peptide' }), buildHormone()] });
    openLogForm();
    fireEvent.changeText(screen.getByLabelText('Amount'), '150');
    await pressButton(/^Compound, /);
    fireEvent.press(screen.getByRole('radio', { name: /^Testosterone/ }));
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('');
  });

  test('is refused without an amount', async () => {
    await renderAppWithRecords();
    openLogForm();
    await pressSave();
    expect(screen.getByText('Enter the amount.')).toBeOnTheScreen();
  });

  test('is refused six minutes in the future', async () => {
    const app = await renderAppWithRecords();
    openLogForm();
    pickLogTime('2027-01-14', '07:26');
    await saveAmount('100');
    expect(screen.getByText(/^That time is in the future/)).toBeOnTheScreen();
    expect(app.readStoredLogs()).toEqual([]);
  });

  test('keeps its input after a failed write', async () => {
    const app = await renderAppWithRecords();
    openLogForm();
    app.services.storage.failAllWrites();
    await saveAmount('100');
    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('100');
  });

  test('is not discarded without a question', async () => {
    await renderAppWithRecords();
    openLogForm();
    enterAmount('100');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('an edited entry', () => {
  test('changes only in its note, although everything it refers to has changed or is gone', async () => {
    const log = buildLog({
      takenAt: '2027-01-04T07:04:59.123Z',
      scheduleId: 'deleted-schedule',
      slotKey: '2027-01-04#0',
      siteId: 'deleted-site',
      vialId: 'deleted-vial',
    });
    const compound = buildHormone({
      concentrationMgPerMl: 250,
      archivedAt: '2027-01-10T00:00:00.000Z',
    });
    const app = await renderAppWithRecords({ compounds: [compound], logs: [log] });
    openLatestEntry();
    await pressButton('Note, Add');
    fireEvent.changeText(screen.getByLabelText('Note'), 'Sore');
    await pressSave();
    expect(app.readStoredLogs()).toEqual([
      { ...log, note: 'Sore', updatedAt: '2027-01-14T06:20:00.000Z' },
    ]);
  });

  test('is restored by Undo', async () => {
    const app = await renderAppWithRecords({ logs: [buildLog()] });
    openLatestEntry();
    await saveAmount('80');
    await pressButton('Undo');
    expect(app.readStoredLogs()).toMatchObject([{ amountMg: 100, volumeMl: 0.5 }]);
  });
});
