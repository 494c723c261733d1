import range from 'lodash/range';

import {
  buildHormone,
  buildLog,
  buildPeptide,
  buildPeptideLog,
  buildSchedule,
} from '../../../dev/sampleData/recordBuilders';
import { planFile } from '../../../tests/helpers/importFixtures';

const compounds = [buildHormone()];
const planRows = (rows, options = {}) =>
  planFile(['Date,Compound,Amount,Site', ...rows], { compounds, ...options });

describe('compounds', () => {
  test.each([
    'testosterone  CYPIONATE',
    'Testosteroncypionat',
    'Cypionate de testosterone',
    'Test C',
  ])('"%s" goes to the existing routine', async (name) => {
    const plan = await planRows([`2026-10-05,${name},50 mg,`]);
    expect([plan.logs[0].compoundId, plan.compounds]).toEqual(['compound-1', []]);
  });

  test('two names of one preset make one new routine, in the next colour and without a concentration', async () => {
    const plan = await planRows([
      '2026-10-05,Test E,50 mg,',
      '2026-10-12,Testosteronenantat,50 mg,',
    ]);
    expect(plan.compounds).toMatchObject([
      { presetKey: 'enan', color: 'violet', concentrationMgPerMl: null },
    ]);
  });

  test('a file without names asks where there are several routines', async () => {
    const options = { compounds: [buildHormone(), buildPeptide({ id: 'compound-2' })] };
    const plan = await planFile(['Date,mg', '2026-10-05,5'], options);
    expect([plan.compoundMatches[0].target, plan.logs]).toEqual([null, []]);
  });

  test('a row without a name among named rows asks', async () => {
    const plan = await planRows(['2026-10-05,hCG,250 IU,', '2026-10-06,,50 mg,']);
    expect(plan.compoundMatches[1].target).toBeNull();
  });

  test('an excluded compound adds neither its routine nor its sites', async () => {
    const choices = { compounds: new Map([['hcg', { type: 'excluded' }]]) };
    const plan = await planRows(['2026-10-05,hCG,250 IU,Calf'], { choices });
    expect(plan).toMatchObject({ compounds: [], sites: [], omissions: [[2, 'excluded']] });
  });

  test('rows past the hundredth name are left out', async () => {
    const plan = await planRows(range(101).map((index) => `2026-10-05,Name ${index},1 mg,`));
    expect(plan.omissions).toEqual([[102, 'tooManyNames']]);
  });
});

describe('sites', () => {
  const planSite = (name, options) => planRows([`2026-10-05,Test C,50 mg,${name}`], options);

  test.each([
    ['L glute', 'glute-L'],
    ['thigh (right)', 'thigh-R'],
    ['LeftThigh', 'thigh-L'],
    ['linker Oberschenkel', 'thigh-L'],
    ['gluteo derecho', 'glute-R'],
    ['Bas du ventre droit', 'lowerAbdomen-R'],
    ['braco esquerdo', 'upperArm-L'],
  ])('"%s" is %s', async (name, siteId) => {
    expect((await planSite(name)).logs[0].siteId).toBe(siteId);
  });

  test.each(['LT', 'belly left', 'thigh'])(
    '"%s" fits no site exactly and becomes a new one',
    async (name) => {
      const { logs, sites } = await planSite(name);
      expect(sites).toMatchObject([{ id: logs[0].siteId, name }]);
    },
  );

  test("a site of the user's own is found with its side", async () => {
    const sites = [
      { id: 'calf', name: 'Calf', side: 'L', order: 0, locationKey: null, archivedAt: null },
    ];
    expect((await planSite('left calf', { sites })).logs[0].siteId).toBe('calf');
  });

  test('a site can go into the note', async () => {
    const choices = { sites: new Map([['calf', { type: 'note' }]]) };
    expect((await planSite('Calf', { choices })).logs).toMatchObject([
      { siteId: null, note: 'Calf' },
    ]);
  });
});

describe('entries that are already here', () => {
  const twoRows = ['2026-10-05 07:40,Test C,3 mg,', '2026-10-05 19:05,Test C,3 mg,'];

  test('an entry logged by hand accounts for one row, the nearest in time', async () => {
    const logs = [buildLog({ takenAt: '2026-10-05T17:00:00.000Z', amountMg: 3 })];
    const plan = await planRows(twoRows, { logs });
    expect(plan).toMatchObject({
      presentCount: 1,
      logs: [{ takenAt: '2026-10-05T05:40:00.000Z' }],
    });
  });

  test.each([
    ['its instant in the zone of the phone', '2026-10-06 05:30'],
    ['its local time', '2026-10-05 23:30'],
    ['its local date', '2026-10-05'],
    ['its date in the zone of the phone', '2026-10-06'],
  ])('an entry made abroad before midnight accounts for a row with %s', async (_name, when) => {
    const takenAt = '2026-10-06T03:30:00.000Z';
    const logs = [buildLog({ takenAt, timeZone: 'America/New_York', amountMg: 3 })];
    expect((await planRows([`${when},Test C,3 mg,`], { logs })).logs).toEqual([]);
  });

  test('an entry made abroad accounts for the row of its local date before any other', async () => {
    const takenAt = '2026-10-05T15:30:00.000Z';
    const logs = [buildLog({ takenAt, timeZone: 'Asia/Tokyo', amountMg: 3 })];
    const plan = await planRows(['2026-10-05,Test C,3 mg,', '2026-10-06,Test C,3 mg,'], { logs });
    expect(plan.logs).toMatchObject([{ takenAt: '2026-10-05T10:00:00.000Z' }]);
  });

  test('an entry just before midnight accounts for a row just after it', async () => {
    const logs = [buildLog({ takenAt: '2026-10-05T21:58:00.000Z', amountMg: 3 })];
    expect((await planRows(['2026-10-06 00:03,Test C,3 mg,'], { logs })).logs).toEqual([]);
  });

  test('the same amount on the next date is a new entry', async () => {
    const logs = [buildLog({ takenAt: '2026-10-05T18:00:00.000Z', amountMg: 3 })];
    expect((await planRows(['2026-10-06 08:00,Test C,3 mg,'], { logs })).logs).toHaveLength(1);
  });

  test('another amount on the same date is a new entry', async () => {
    const logs = [buildLog({ takenAt: '2026-10-05T17:00:00.000Z', amountMg: 4 })];
    expect((await planRows(twoRows, { logs })).logs).toHaveLength(2);
  });

  test.each(['250', '250.0 µg', '250MCG'])(
    'the peptide amount "%s" equals 250 mcg',
    async (amount) => {
      const logs = [buildPeptideLog({ takenAt: '2026-10-05T17:00:00.000Z' })];
      const plan = await planRows([`2026-10-05,BPC 157,${amount},`], {
        compounds: [buildPeptide()],
        logs,
      });
      expect(plan.presentCount).toBe(1);
    },
  );

  test('an imported entry that the user has corrected is not added again', async () => {
    const logs = (await planRows(twoRows)).logs.map((log) => ({ ...log, amountMg: 4 }));
    expect(await planRows(twoRows, { logs })).toMatchObject({ logs: [], presentCount: 2 });
  });

  test('an imported entry accounts for no other row of its date and amount', async () => {
    const { logs } = await planRows(twoRows.slice(0, 1));
    expect((await planRows(twoRows, { logs })).logs).toMatchObject([
      { takenAt: '2026-10-05T17:05:00.000Z' },
    ]);
  });

  test('a routine that the user has renamed is not added again', async () => {
    const rows = ['2026-10-05,hCG,250 IU,'];
    const first = await planRows(rows);
    const options = { logs: first.logs, compounds: [{ ...first.compounds[0], name: 'Pregnyl' }] };
    expect(await planRows(rows, options)).toMatchObject({ logs: [], compounds: [] });
  });
});

describe('slots', () => {
  const WEEKLY = { firstDate: '2027-01-04' };
  const DAILY = {
    frequency: 'daily',
    intervalHours: 24,
    firstDate: '2027-01-10',
    reminderTime: '20:00',
  };

  test.each([
    ['on the day of an overdue slot fills it', WEEKLY, ['2027-01-11'], ['2027-01-11#0']],
    ['a day late fills it', WEEKLY, ['2027-01-12 09:00'], ['2027-01-11#0']],
    ['on the day of a missed slot fills it', WEEKLY, ['2027-01-04'], ['2027-01-04#0']],
    ['a day early fills it', WEEKLY, ['2027-01-10'], ['2027-01-11#0']],
    ['four days late fills the late slot, not the next', WEEKLY, ['2027-01-08'], ['2027-01-04#0']],
    [
      'three days early fills the next slot once the last is filled',
      WEEKLY,
      ['2027-01-04', '2027-01-08'],
      ['2027-01-04#0', '2027-01-11#0'],
    ],
    [
      'that is early leaves the slot to a nearer one',
      WEEKLY,
      ['2027-01-04', '2027-01-09', '2027-01-11'],
      ['2027-01-04#0', null, '2027-01-11#0'],
    ],
    ['before the schedule fills none', WEEKLY, ['2026-12-28'], [null]],
    [
      'after the one that fills the slot is extra',
      WEEKLY,
      ['2027-01-11', '2027-01-12'],
      ['2027-01-11#0', null],
    ],
    ['without a time fills the slot of its date', DAILY, ['2027-01-14'], ['2027-01-14#0']],
  ])('an entry %s', async (_name, timing, dates, expectedKeys) => {
    const rows = dates.map((date) => `${date},Test C,50 mg,`);
    const { logs } = await planRows(rows, { schedules: [buildSchedule(timing)] });
    expect(logs.map(({ slotKey }) => slotKey)).toEqual(expectedKeys);
  });

  test('entries follow a schedule that counts from the last one', async () => {
    const schedules = [buildSchedule({ firstDate: '2026-12-21', countsFromLastLog: true })];
    const rows = ['2026-12-23', '2027-01-01', '2027-01-10'].map((date) => `${date},Test C,50 mg,`);
    const { logs } = await planRows(rows, { schedules });
    expect(logs.map(({ slotKey }) => slotKey)).toEqual([
      '2026-12-21#0',
      '2026-12-30#0',
      '2027-01-08#0',
    ]);
  });

  test('an entry a few hours early fills its own slot, not the overdue one', async () => {
    const options = { schedules: [buildSchedule(DAILY)], now: '2027-01-14T15:00:00Z' };
    const { logs } = await planRows(['2027-01-14 15:00,Test C,50 mg,'], options);
    expect(logs[0].slotKey).toBe('2027-01-14#0');
  });
});
