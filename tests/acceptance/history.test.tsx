import { screen } from '@testing-library/react-native';

import {
  buildHormone,
  buildPeptide,
  buildPeptideLog,
  buildReading,
  buildSchedule,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import { renderApp } from '../helpers/renderApp';
import { buildSlotLog, toBerlinTimestamp } from '../helpers/slotFixtures';
import { chooseOption, pressButton } from '../helpers/userSteps/controls';
import { listEntryNames, openHistory, requestEntryDeletion } from '../helpers/userSteps/history';
import { saveAmount } from '../helpers/userSteps/logForm';

const HORMONE_LOG = { ...buildSlotLog('2027-01-11#0'), siteId: 'thigh-L', note: 'Sore' };
const PEPTIDE_LOG = buildPeptideLog({
  compoundId: 'peptide',
  takenAt: toBerlinTimestamp('01-13 21:00'),
});
const SKIPPED_SLOT = {
  scheduleId: 'schedule-1',
  slotKey: '2027-01-04#0',
  createdAt: toBerlinTimestamp('01-04 08:00'),
};

const PEPTIDE_ENTRY = 'BPC-157, Logged, 21:00, 250 mcg';
const HORMONE_ENTRY =
  'Testosterone cypionate, Logged, 08:00, 100 mg, 0.50 ml at 200 mg/ml, Left thigh, Sore';
const MISSED_ENTRY = 'Testosterone cypionate, Missed, 08:00';

/** A weekly hormone, missed on 4 January and logged on the 11th, and a peptide logged on the 13th. */
async function renderHistory(records: SampleRecords = {}) {
  const app = await renderApp({
    seed: ({ storage }) =>
      seedStorage(storage, {
        compounds: [buildHormone(), buildPeptide({ id: 'peptide' })],
        schedules: [buildSchedule()],
        logs: [HORMONE_LOG, PEPTIDE_LOG],
        ...records,
      }),
  });
  await openHistory();
  return app;
}

describe('the list', () => {
  test('shows logs and missed slots, newest first', async () => {
    await renderHistory();

    expect(listEntryNames()).toEqual([PEPTIDE_ENTRY, HORMONE_ENTRY, MISSED_ENTRY]);
  });

  test('filters by a compound, also an archived one', async () => {
    const archivedAt = toBerlinTimestamp('01-14 07:00');
    await renderHistory({
      compounds: [buildHormone(), buildPeptide({ id: 'peptide', archivedAt })],
    });

    await chooseOption('BPC-157');

    expect(listEntryNames()).toEqual([PEPTIDE_ENTRY]);
  });

  test('says that a filtered compound has no entries', async () => {
    await renderHistory({ logs: [HORMONE_LOG] });

    await chooseOption('BPC-157');

    expect(screen.getByText('Nothing has been logged for BPC-157.')).toBeOnTheScreen();
  });

  test('marks a log outside the schedule as extra', async () => {
    await renderHistory({ logs: [{ ...HORMONE_LOG, scheduleId: null, slotKey: null }] });

    expect(listEntryNames()).toContain(`${HORMONE_ENTRY}, Extra`);
  });

  test('shows an edit', async () => {
    await renderHistory();

    await pressButton(PEPTIDE_ENTRY);
    await saveAmount('300');

    expect(listEntryNames()).toContain('BPC-157, Logged, 21:00, 300 mcg');
  });
});

describe('a slot without a log', () => {
  test('is logged at its planned time when it was missed', async () => {
    await renderHistory();

    await pressButton(MISSED_ENTRY);
    await saveAmount('80');

    expect(listEntryNames().slice(2)).toEqual([expect.stringMatching(/Logged, 08:00, 80 mg/)]);
  });

  test('can be logged after it was skipped', async () => {
    await renderHistory({ skippedSlots: [SKIPPED_SLOT] });

    await pressButton(/Skipped/);
    await pressButton('Log it after all');
    await saveAmount('80');

    expect(listEntryNames().slice(2)).toEqual([expect.stringMatching(/Logged, 08:00, 80 mg/)]);
  });

  test('is missed once its skip is undone', async () => {
    await renderHistory({ skippedSlots: [SKIPPED_SLOT] });

    await pressButton(/Skipped/);
    await pressButton('Undo skip');

    expect(listEntryNames()).toContain(MISSED_ENTRY);
  });
});

describe('deleting an entry', () => {
  async function deletePeptideEntry() {
    requestEntryDeletion(/^BPC-157, Logged/);
    await pressButton('Delete');
  }

  test('removes it after confirmation', async () => {
    await renderHistory();

    await deletePeptideEntry();

    expect(listEntryNames()).not.toContain(PEPTIDE_ENTRY);
  });

  test('keeps it when cancelled', async () => {
    await renderHistory();

    requestEntryDeletion(/^BPC-157, Logged/);
    await pressButton('Cancel');

    expect(listEntryNames()).toContain(PEPTIDE_ENTRY);
  });

  test('can be undone, even where its vial stays empty', async () => {
    await renderHistory({
      vials: [buildVial({ compoundId: 'peptide', stockReading: buildReading(0) })],
      logs: [{ ...PEPTIDE_LOG, vialId: 'vial-1' }],
    });
    await deletePeptideEntry();

    await pressButton('Undo');

    expect(listEntryNames()).toContain(PEPTIDE_ENTRY);
  });

  test('reports a failed write', async () => {
    const app = await renderHistory();
    app.services.storage.failAllWrites();

    await deletePeptideEntry();

    expect(screen.getByText(/^That couldn’t be saved/)).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  async function openCalendar(records?: SampleRecords) {
    await renderHistory(records);
    await pressButton('Calendar');
  }

  test('names the routines that were logged on a day', async () => {
    await openCalendar();

    expect(
      screen.getByRole('radio', { name: /13 January.*, entries for BPC-157$/ }),
    ).toBeOnTheScreen();
  });

  test('counts the logged against the planned injections of the month', async () => {
    await openCalendar();

    expect(screen.getByText('Logged 1 of 2 planned')).toBeOnTheScreen();
  });

  test('jumps to a day ten years ago', async () => {
    const oldLog = {
      ...PEPTIDE_LOG,
      id: 'old',
      amountText: '1',
      takenAt: '2017-03-08T20:00:00.000Z',
    };
    await openCalendar({ logs: [oldLog, PEPTIDE_LOG] });

    await pressButton(/Go to a month$/);
    await chooseOption('2017');
    await pressButton('March 2017');
    await chooseOption('Wednesday, 8 March 2017, Logged, entries for BPC-157');

    expect(listEntryNames()).toEqual(['BPC-157, Logged, 21:00, 1 mcg']);
  });

  test('returns to the latest entries', async () => {
    await openCalendar();
    await chooseOption('Monday, 4 January 2027, Missed');

    await pressButton('Back to latest');

    expect(listEntryNames()).toContain(PEPTIDE_ENTRY);
  });

  test('shows what is planned on a future day', async () => {
    await openCalendar();

    await chooseOption('Monday, 18 January 2027, Planned');

    expect(screen.getByLabelText('Testosterone cypionate, Planned, 08:00')).toBeOnTheScreen();
  });

  test('says that nothing is planned on an empty future day', async () => {
    await openCalendar();

    await chooseOption('Tuesday, 19 January 2027');

    expect(screen.getByText('Nothing is planned for this day.')).toBeOnTheScreen();
  });
});
