import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildLog,
  buildReading,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { buildVialLog } from '../helpers/buildVialStatus';
import { renderApp } from '../helpers/renderApp';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { pressButton, setPickerRow } from '../helpers/userSteps/controls';
import { pressSave } from '../helpers/userSteps/logForm';
import { chooseVialAction, openFinishedVials, openVials } from '../helpers/userSteps/vials';

const VIAL_CARD = /^Testosterone cypionate, /;
const USE_WITHIN_LABEL = 'Use within this many days of opening';
const PURCHASE_DURATION_MS = 500;
const TWO_VIALS = [buildVial(), buildVial({ id: 'vial-2' })];

describe('the list', () => {
  test('asks for a compound before the first vial', async () => {
    await renderApp({ scenario: 'empty' });
    openVials();
    expect(screen.getByRole('button', { name: 'Add compound' })).toBeOnTheScreen();
  });

  test('marks each state with a word', async () => {
    await renderApp({ scenario: 'vials' });
    openVials();
    expect(screen.getByText('Low')).toBeOnTheScreen();
    await openFinishedVials();
    const badges = screen.getAllByText(/^(Empty|Expired|Archived)$/);
    expect(new Set(badges.map((badge) => badge.props.children))).toEqual(
      new Set(['Empty', 'Expired', 'Archived']),
    );
  });

  test('lists a residue as used up once the next vial has an entry', async () => {
    await renderAppWithRecords({
      vials: [buildVial({ totalMl: 0.7 }), buildVial({ id: 'vial-2', totalMl: 5 })],
      logs: [buildVialLog('vial-1', '01-04 08:00'), buildVialLog('vial-2', '01-11 08:00')],
    });
    await openFinishedVials();
    expect(screen.getByRole('button', { name: /, Used up, 0.20.ml left/ })).toBeOnTheScreen();
  });

  test("counts a ml vial's doses along the schedule", async () => {
    await renderAppWithRecords({
      schedules: [buildSchedule({ firstDate: '2027-01-18' })],
      vials: [buildVial({ totalMl: 2 })],
      logs: [buildLog({ vialId: 'vial-1' })],
    });
    openVials();
    expect(screen.getByText('Lasts through about 1 Feb')).toBeOnTheScreen();
  });

  test('projects no date beyond the expiry', async () => {
    await renderAppWithRecords({
      schedules: [buildSchedule({ firstDate: '2027-01-18' })],
      vials: [buildVial({ expiresAt: '2027-02-01' })],
    });
    openVials();
    expect(screen.getByText(/^Lasts through .*1 Feb$/)).toBeOnTheScreen();
  });

  test('opens the sheet of the vial that a notification names', async () => {
    const app = await renderAppWithRecords({ vials: [buildVial()] });
    await app.respondToNotification({ action: 'open', target: { type: 'vial', vialId: 'vial-1' } });
    expect(await screen.findByText('10 doses left · 200 mg/ml · Opened 1 Jan')).toBeOnTheScreen();
  });
});

describe('the form', () => {
  test("starts with the compound's concentration", async () => {
    await renderAppWithRecords();
    openVials();
    await pressButton('Add vial');
    expect(screen.getByLabelText('Concentration')).toHaveDisplayValue('200');
  });

  test('keeps the days after opening under More options', async () => {
    await renderAppWithRecords();
    openVials();
    await pressButton('Add vial');
    expect(screen.queryByLabelText(USE_WITHIN_LABEL)).toBeNull();
    await pressButton('More options');
    expect(screen.getByLabelText(USE_WITHIN_LABEL)).toBeOnTheScreen();
  });

  test('shows the days after opening that it carries over from the last vial', async () => {
    await renderAppWithRecords({ vials: [buildVial({ useWithinDayCount: 28 })] });
    openVials();
    await pressButton('Add vial');
    expect(screen.getByLabelText(USE_WITHIN_LABEL)).toHaveDisplayValue('28');
  });

  test('refuses an opening after the expiry', async () => {
    await renderAppWithRecords({ vials: [buildVial({ expiresAt: '2027-01-10' })] });
    await openFinishedVials();
    await pressButton(/, Expired, /);
    await pressButton('Edit vial');
    await setPickerRow('Opened', '2027-01-11');
    await pressSave();
    expect(screen.getByText(/^The expiry date is before the vial was opened/)).toBeOnTheScreen();
  });

  test('offers no other unit for a vial that has entries', async () => {
    await renderAppWithRecords({ vials: [buildVial()], logs: [buildLog({ vialId: 'vial-1' })] });
    await chooseVialAction(VIAL_CARD, 'Edit vial');
    expect(screen.getByLabelText('Total doses')).toHaveDisplayValue('10');
    expect(screen.queryByRole('radio', { name: 'Millilitres' })).toBeNull();
  });
});

test('a correction sets what is left', async () => {
  await renderAppWithRecords({ vials: [buildVial({ totalMl: 10 })] });
  await chooseVialAction(VIAL_CARD, 'Correct what’s left');
  fireEvent.changeText(screen.getByLabelText('Volume left'), '6,2');
  await pressSave();
  expect(screen.getByRole('button', { name: /, 6\.20 ml left/ })).toBeOnTheScreen();
});

test('archiving can be undone', async () => {
  await renderAppWithRecords({ vials: [buildVial()] });
  await chooseVialAction(VIAL_CARD, 'Archive');
  expect(screen.getByText('0 in use')).toBeOnTheScreen();
  await pressButton('Undo');
  expect(screen.getByText('1 in use')).toBeOnTheScreen();
});

test('deleting removes a vial without entries', async () => {
  await renderAppWithRecords({ vials: [buildVial()] });
  await chooseVialAction(VIAL_CARD, 'Delete vial');
  await pressButton('Delete');
  expect(screen.getByText('No vials yet')).toBeOnTheScreen();
});

test('deleting archives a vial that has entries', async () => {
  await renderAppWithRecords({ vials: [buildVial()], logs: [buildLog({ vialId: 'vial-1' })] });
  await chooseVialAction(VIAL_CARD, 'Delete vial');
  await pressButton('Archive');
  await openFinishedVials();
  expect(screen.getByText('Archived')).toBeOnTheScreen();
});

describe('with two vials in use on the free plan', () => {
  test('adding a third opens the Paywall', async () => {
    await renderAppWithRecords({ vials: TWO_VIALS });
    openVials();
    await pressButton('Add vial');
    expect(screen.getByText('Unlimited vials')).toBeOnTheScreen();
  });

  async function correctEmptyThirdVial() {
    const emptyVial = buildVial({ id: 'vial-3', stockReading: buildReading(0) });
    const app = await renderAppWithRecords({ vials: [...TWO_VIALS, emptyVial] });
    await openFinishedVials();
    await pressButton(/, Empty, /);
    await pressButton('Correct what’s left');
    fireEvent.changeText(screen.getByLabelText('Doses left'), '5');
    await pressSave();
    return app;
  }

  async function subscribe(app) {
    await pressButton('Start free trial');
    await app.runTimers(PURCHASE_DURATION_MS);
  }

  test('subscribing finishes "Move out of archive"', async () => {
    const archivedVial = buildVial({ id: 'vial-3', archivedAt: '2027-01-10T00:00:00.000Z' });
    const app = await renderAppWithRecords({ vials: [...TWO_VIALS, archivedVial] });
    await openFinishedVials();
    await pressButton(/, Archived, /);
    await pressButton('Move out of archive');
    await subscribe(app);
    expect(await screen.findByText('No finished vials')).toBeOnTheScreen();
  });

  test('subscribing finishes the correction of an empty vial', async () => {
    await subscribe(await correctEmptyThirdVial());
    expect(await screen.findByText('No finished vials')).toBeOnTheScreen();
  });

  test('closing the Paywall returns to the correction as it was typed', async () => {
    await correctEmptyThirdVial();
    await pressButton('Close');
    expect(screen.getByLabelText('Doses left')).toHaveDisplayValue('5');
  });
});
