import times from 'lodash/times';

import { DAY_MS } from '../../constants/time';
import {
  buildHormone,
  buildMeasurement,
  buildNote,
  buildPeptide,
  buildPeptideLog,
  buildSchedule,
} from '../../dev/sampleData/recordBuilders';
import { toTimestamp } from '../../domain/time/localTime';
import { getFirstPage, listFirstPageRows, listReportRows } from '../../tests/helpers/reportRows';
import { buildSlotLog, toBerlinTimestamp } from '../../tests/helpers/slotFixtures';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const FILTER = { firstDate: '2026-01-01', lastDate: '2027-01-31', compoundId: null };
const LOGS = [
  buildSlotLog('2027-01-04#0'),
  { ...buildSlotLog('2027-01-11#0'), amountMg: 80, amountText: '80', note: 'Entry note' },
];

const buildResult = (dateTime: string, value: number, fields = {}) =>
  buildMeasurement({
    id: `result-${dateTime}`,
    takenAt: toBerlinTimestamp(dateTime),
    value,
    ...fields,
  });
const RESULTS = [buildResult('01-06 08:00', 580), buildResult('01-13 10:00', 712)];

async function exportReport(records, filter = {}) {
  const { actions, services } = await startStoreWithRecords({
    schedules: [buildSchedule()],
    logs: LOGS,
    ...records,
  });
  await actions.exportLogs('pdf', { ...FILTER, ...filter });
  return services.files.sharedFiles.at(-1).text;
}

describe('the first page of a PDF report', () => {
  test("lists a routine's logged amounts, newest first, and logged against planned", async () => {
    expect(listFirstPageRows(await exportReport({}))[0]).toMatch(
      /80 mg × 1 \| from 2027-01-11 \| 100 mg × 1 \| from 2027-01-04 \| 2 of 2$/,
    );
  });

  test('gives each result with the time since the last injection', async () => {
    expect(listFirstPageRows(await exportReport({ measurements: RESULTS }))[1]).toBe(
      '2027-01-13 | 10:00 | Total testosterone · 712 ng/dl | 2 days 2 h after Testosterone cypionate, 80 mg',
    );
  });

  test('charts the results and the amounts', async () => {
    const html = getFirstPage(await exportReport({ measurements: RESULTS }));
    expect(html.match(/(?<=<figcaption dir="auto">)[^<]+/g)).toEqual([
      'Total testosterone · ng/dl',
      'Testosterone cypionate · Logged, in mg',
    ]);
  });

  describe('among daily weights', () => {
    const weights = times(200, (index) =>
      buildMeasurement({
        id: `weight-${index}`,
        presetKey: 'weight',
        unit: 'kg',
        takenAt: toTimestamp(Date.parse('2027-01-14T05:00:00Z') - index * DAY_MS),
      }),
    );
    const measurements = [...weights, RESULTS[0]];

    test('keeps a lab result', async () => {
      expect(listFirstPageRows(await exportReport({ measurements })).at(-1)).toContain('580 ng/dl');
    });

    test('is followed by every weight', async () => {
      const rows = listReportRows(await exportReport({ measurements }));
      expect(rows.filter((row) => row.includes('Weight'))).toHaveLength(200);
    });
  });

  test("prefers a name's latest result to another's earlier one", async () => {
    const measurements = times(4, (index) => [
      buildResult(`01-13 ${10 + index}:00`, 2, { presetKey: null, name: `Name ${index}` }),
      buildResult(`01-12 ${10 + index}:00`, 1, { presetKey: null, name: `Name ${index}` }),
    ]).flat();
    const html = await exportReport({ measurements: [...measurements, RESULTS[0]] });
    expect(listFirstPageRows(html).at(-1)).toContain('580 ng/dl');
  });

  test('leaves out a result outside the period', async () => {
    const html = await exportReport({ measurements: RESULTS }, { lastDate: '2027-01-12' });
    expect(html).not.toContain('712 ng/dl');
  });

  test('on one compound names no other in a timing or a chart', async () => {
    const peptideLog = buildPeptideLog({ id: 'peptide-log', compoundId: 'peptide' });
    const html = await exportReport(
      {
        compounds: [buildHormone(), buildPeptide({ id: 'peptide', name: 'Other routine' })],
        logs: [...LOGS, peptideLog],
        measurements: RESULTS,
      },
      { compoundId: LOGS[0].compoundId },
    );
    expect(html).not.toContain('Other routine');
  });

  test("escapes a result's name and unit, and a note", async () => {
    const markup = '"><img src=x>';
    const fields = { presetKey: null, name: markup, unit: markup };
    const measurements = RESULTS.map((result) => ({ ...result, ...fields }));
    const notes = [buildNote({ text: markup })];
    expect(await exportReport({ measurements, notes }, { includesNotes: true })).not.toContain(
      '<img',
    );
  });
});

test.each([
  [true, ['Separate note', 'Entry note']],
  [false, null],
])(
  'with includesNotes %s a PDF report holds the notes %j',
  async (includesNotes, expectedNotes) => {
    const notes = [buildNote({ text: 'Separate note' })];
    const html = await exportReport({ notes }, { includesNotes });
    expect(html.match(/(Entry|Separate) note/g)).toEqual(expectedNotes);
  },
);
