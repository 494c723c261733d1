import { parse } from 'papaparse';

import {
  buildHormone,
  buildLog,
  buildPlannedAmount,
  buildSchedule,
  buildTiming,
} from '../../dev/sampleData/recordBuilders';
import { countInPeriod, getPresetPeriod } from '../../domain/export/logExport';
import { listReportRows } from '../../tests/helpers/reportRows';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const JANUARY = { firstDate: '2027-01-01', lastDate: '2027-01-31', compoundId: null };

async function exportText({ actions, services }, format, filter = {}) {
  await actions.exportLogs(format, { ...JANUARY, ...filter });
  return services.files.sharedFiles.at(-1).text;
}

const exportReportRows = async (store, filter) =>
  listReportRows(await exportText(store, 'pdf', filter));

const exportCsvRows = async (store, filter) =>
  parse(await exportText(store, 'csv', filter), { header: true, skipEmptyLines: true }).data;

describe('the plan in a PDF report', () => {
  /** Mon and Thu with 50 mg planned in January, weekly with 100 mg from 1 February. */
  async function startWithChangedPlan() {
    const compound = buildHormone({ defaultAmount: '50' });
    const slot = { scheduleId: 'schedule-1', slotKey: '2027-01-04#0' };
    const store = await startStoreWithRecords(
      {
        compounds: [compound],
        schedules: [buildSchedule({ frequency: 'weekdays', weekdays: [1, 4] })],
        logs: [buildLog(slot)],
      },
      { time: '2027-01-07T07:00:00+01:00' },
    );
    await store.actions.skipSlot({ ...slot, slotKey: '2027-01-07#0' });
    await store.setTime('2027-02-01T07:00:00+01:00');
    await store.actions.updateCompound({
      ...compound,
      defaultAmount: '100',
      concentrationMgPerMl: 250,
    });
    await store.actions.updateSchedule('schedule-1', buildTiming({ firstDate: '2027-02-01' }));
    await store.setTime('2027-02-20T12:00:00+01:00');
    return store;
  }

  test('a past period shows the schedule, amount and concentration of that time', async () => {
    const [routineRow] = await exportReportRows(await startWithChangedPlan(), {
      lastDate: '2027-01-26',
    });
    expect(routineRow).toBe(
      'Testosterone cypionate | 1 entry · 200 mg/ml · Intramuscular | 2027-01-04 –\n2027-01-25 | Mon and Thu | 50 mg | 1 of 7',
    );
  });

  test('a period with a change has a row for each plan', async () => {
    const rows = await exportReportRows(await startWithChangedPlan(), { lastDate: '2027-02-20' });
    expect(rows[1]).toBe('2027-02-01 –\n2027-02-15 | Weekly | 100 mg | 0 of 3');
  });

  test('a change of the planned amount is listed with its own date', async () => {
    const store = await startWithChangedPlan();
    await store.actions.savePlannedAmount('compound-1', buildPlannedAmount('2027-02-17', '80'));
    expect(await exportReportRows(store, { lastDate: '2027-02-20' })).toEqual(
      expect.arrayContaining([
        'Testosterone cypionate | 2027-02-01 | 50 mg | 100 mg',
        '2027-02-17 | 100 mg | 80 mg',
      ]),
    );
  });

  test('missed and skipped dates are listed', async () => {
    const rows = await exportReportRows(await startWithChangedPlan(), { lastDate: '2027-01-14' });
    expect(rows[1]).toBe('Testosterone cypionate | 2027-01-11, 2027-01-14 | 2027-01-07');
  });

  test('an as-needed routine shows the amount that was planned for its entries', async () => {
    const compounds = [buildHormone({ defaultAmount: '50' })];
    const store = await startStoreWithRecords({ compounds, schedules: [], logs: [buildLog()] });
    await store.actions.updateCompound({ ...compounds[0], defaultAmount: '100' });
    expect((await exportReportRows(store))[0]).toContain('2027-01-04 | As needed | 50 mg | –');
  });
});

describe('an entry of 14 January in Berlin, exported from Tokyo', () => {
  const DAY = { firstDate: '2027-01-14', lastDate: '2027-01-14', compoundId: null };
  const LOG = buildLog({ takenAt: '2027-01-14T19:00:00.000Z' });

  async function startInTokyo() {
    const store = await startStoreWithRecords({ schedules: [] }, { time: LOG.takenAt });
    await store.actions.saveLogs([{ input: LOG }]);
    store.services.clock.setTimeZone('Asia/Tokyo');
    await store.setTime('2027-01-20T12:00:00+09:00');
    return store;
  }

  test('keeps its date and offset in the CSV', async () => {
    expect(await exportCsvRows(await startInTokyo(), DAY)).toMatchObject([
      { 'Date and time': '2027-01-14T20:00:00+01:00', 'Time zone': 'Europe/Berlin' },
    ]);
  });

  test('keeps its date in the PDF, which names its zone', async () => {
    const rows = await exportReportRows(await startInTokyo(), DAY);
    expect(rows.at(-1)).toMatch(/^2027-01-14 \| Thu 20:00\nBerlin time/);
  });

  test('is not in a period that starts on 15 January', async () => {
    const store = await startInTokyo();
    const { logIndex, displayTimeZone } = store.getState();
    expect(
      countInPeriod(logIndex.all, { ...JANUARY, firstDate: '2027-01-15' }, displayTimeZone),
    ).toBe(0);
  });

  test('starts "All time" on 14 January', async () => {
    const { logIndex } = (await startInTokyo()).getState();
    expect(getPresetPeriod('allTime', logIndex.all, '2027-01-20', 'Asia/Tokyo').firstDate).toBe(
      '2027-01-14',
    );
  });

  test('keeps its zone when it is edited', async () => {
    const store = await startInTokyo();
    await store.actions.saveLogs([{ input: { ...LOG, note: 'Edited' } }]);
    expect(store.getState().logs[0].timeZone).toBe('Europe/Berlin');
  });
});

test.each(['Mars/Olympus_Mons', '', '__proto__'])(
  "an entry in the unknown zone %j loads, and is exported in the phone's zone",
  async (timeZone) => {
    const store = await startStoreWithRecords({ logs: [buildLog({ timeZone })] });
    expect(store.getState().storageProblems).toEqual([]);
    expect((await exportCsvRows(store))[0]['Date and time']).toBe('2027-01-04T08:00:00+01:00');
    expect((await exportReportRows(store)).at(-1)).toMatch(/^2027-01-04 \| Mon 08:00 \|/);
  },
);
