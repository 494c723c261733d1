import { fireEvent, screen } from '@testing-library/react-native';

import {
  buildHormone,
  buildPeptide,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { renderAppWithRecords } from '../helpers/renderAppWithRecords';
import { buildSlotLog, DAILY } from '../helpers/slotFixtures';
import { pressButton, toggleSwitch } from '../helpers/userSteps/controls';
import { pressSave } from '../helpers/userSteps/logForm';
import { chooseCardAction, pressLogNow } from '../helpers/userSteps/today';

const HORMONE = 'Testosterone cypionate';
const PEPTIDE = 'BPC-157';
const SITE_IDS = ['flank-L', 'flank-R', 'thigh-L', 'thigh-R'];
const SLOT_KEY = '2027-01-14#0';

/** Unless the arguments differ, both routines are due daily at 08:00 and it is 08:05. */
const renderTwoRoutines = (records = {}, timing = { ...DAILY, firstDate: '2027-01-14' }) =>
  renderAppWithRecords(
    {
      compounds: [
        buildHormone({ siteIds: SITE_IDS }),
        buildPeptide({ id: 'compound-2', siteIds: SITE_IDS }),
        buildPeptide({ id: 'compound-3', name: 'TB-500' }),
      ],
      schedules: [1, 2].map((number) =>
        buildSchedule(timing, { id: `schedule-${number}`, compoundId: `compound-${number}` }),
      ),
      ...records,
    },
    '2027-01-14T08:05:00+01:00',
  );

const getAmountField = (name) => screen.getByLabelText(`Amount: ${name}`);

async function enterAmounts(amountTexts) {
  await pressButton(/^Log both/);
  for (const [name, text] of Object.entries(amountTexts)) {
    fireEvent.changeText(getAmountField(name), text);
  }
}

const enterBothAmounts = () => enterAmounts({ [HORMONE]: '100', [PEPTIDE]: '250' });

const GROUP_TARGET = {
  type: 'slotGroup',
  slots: [1, 2].map((number) => ({ scheduleId: `schedule-${number}`, slotKey: SLOT_KEY })),
};

test('one Save logs each routine with its own slot, vial, volume and site', async () => {
  const app = await renderTwoRoutines({ vials: [buildVial({ concentrationMgPerMl: 250 })] });
  await enterBothAmounts();
  expect(screen.getByText('0.40 ml')).toBeOnTheScreen();
  await pressSave();

  expect(app.readStoredLogs()).toMatchObject([
    {
      scheduleId: 'schedule-1',
      slotKey: SLOT_KEY,
      vialId: 'vial-1',
      volumeMl: 0.4,
      siteId: 'flank-L',
    },
    {
      scheduleId: 'schedule-2',
      slotKey: SLOT_KEY,
      vialId: null,
      amountText: '250',
      siteId: 'flank-R',
    },
  ]);
});

test('the rotation continues after the second site', async () => {
  await renderTwoRoutines();
  await enterBothAmounts();
  await pressSave();

  expect(screen.getByText('Daily · Left thigh')).toBeOnTheScreen();
});

test('Undo removes both entries', async () => {
  const app = await renderTwoRoutines();
  await enterBothAmounts();
  await pressSave();
  await pressButton('Undo');

  expect(app.readStoredLogs()).toEqual([]);
});

test('a routine left empty stays unlogged, and the form says so', async () => {
  const app = await renderTwoRoutines();
  await enterAmounts({ [PEPTIDE]: '250' });
  expect(screen.getByText(`${HORMONE} has no amount and stays unlogged.`)).toBeOnTheScreen();
  await pressSave();

  expect(app.readStoredLogs()).toMatchObject([{ compoundId: 'compound-2' }]);
  expect(screen.getByText('Due now')).toBeOnTheScreen();
});

test('one invalid amount saves neither and keeps both', async () => {
  const app = await renderTwoRoutines();
  await enterAmounts({ [HORMONE]: 'abc', [PEPTIDE]: '250' });
  await pressSave();

  expect(app.readStoredLogs()).toEqual([]);
  expect(getAmountField(PEPTIDE)).toHaveDisplayValue('250');
});

test('"Same site" is remembered after a relaunch', async () => {
  const app = await renderTwoRoutines();
  await pressButton(/^Log both/);
  await toggleSwitch('Same site for both');
  await app.relaunch();
  await enterBothAmounts();
  await pressSave();

  expect(app.readStoredLogs().map(({ siteId }) => siteId)).toEqual(['flank-L', 'flank-L']);
});

test('each unclear entry gets its own question before anything is saved', async () => {
  const app = await renderTwoRoutines({}, { firstDate: '2027-01-10' });
  await enterBothAmounts();
  await pressSave();
  await pressButton(/^Count from today/);
  expect(app.readStoredLogs()).toEqual([]);
  await pressButton(/^Sun 17 Jan/);

  expect(app.readStoredLogs().map(({ slotKey }) => slotKey)).toEqual([
    '2027-01-10#0',
    '2027-01-17#0',
  ]);
});

test('"Add another" logs a third routine with them', async () => {
  const app = await renderTwoRoutines();
  await enterBothAmounts();
  await pressButton('Add another');
  await pressButton('TB-500');
  fireEvent.changeText(getAmountField('TB-500'), '2');
  await pressSave();

  expect(app.readStoredLogs()).toHaveLength(3);
});

test("a routine's own Log now opens its form at the site that the card shows", async () => {
  await renderTwoRoutines();
  await pressLogNow(PEPTIDE);

  expect(screen.getByRole('button', { name: /^Site, Right/ })).toBeOnTheScreen();
});

test("the card's snooze covers both", async () => {
  const app = await renderTwoRoutines();
  await chooseCardAction(`${HORMONE} and ${PEPTIDE}`, 'Snooze reminder…', '15 minutes');
  await app.runTimers();

  expect(app.services.notifications.getPendingRequests()[0]).toMatchObject({
    fireAtMs: Date.parse('2027-01-14T08:20:00+01:00'),
    target: GROUP_TARGET,
  });
});

describe('a grouped reminder', () => {
  test('opens the form with an empty amount for each', async () => {
    const app = await renderTwoRoutines();
    await app.respondToNotification({ action: 'open', target: GROUP_TARGET });

    expect([HORMONE, PEPTIDE].map((name) => getAmountField(name).props.value)).toEqual(['', '']);
  });

  test('opens the usual form where only one is unlogged', async () => {
    const app = await renderTwoRoutines({ logs: [buildSlotLog(SLOT_KEY, '01-14 08:01')] });
    await app.respondToNotification({ action: 'open', target: GROUP_TARGET });

    expect(screen.getByRole('button', { name: /^Compound, BPC-157/ })).toBeOnTheScreen();
  });
});

test('the Vials row has a part for the routine without a vial', async () => {
  await renderTwoRoutines({
    vials: [buildVial({ compoundId: 'compound-2', concentrationMgPerMl: null })],
  });

  await pressButton(/^Log both/);

  expect(screen.getByRole('button', { name: 'Vials, No vial · 10 doses left' })).toBeOnTheScreen();
});

test('a row of the card names the week of a cycle in place of the frequency', async () => {
  const weekCycle = { onWeekCount: 8, offWeekCount: 4, startDate: '2026-12-28' };
  await renderTwoRoutines({}, { ...DAILY, firstDate: '2027-01-14', weekCycle });

  expect(screen.getAllByText(/^Week 3 of 8 · /)).toHaveLength(2);
});

test('a row of the card names no site in the weeks off', async () => {
  const weekCycle = { onWeekCount: 1, offWeekCount: 4, startDate: '2027-01-04' };
  await renderTwoRoutines({}, { ...DAILY, firstDate: '2027-01-04', weekCycle });

  expect(screen.getAllByText('On a break until 8 Feb')).toHaveLength(2);
});
