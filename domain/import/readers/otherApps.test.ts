import { planFile } from '../../../tests/helpers/importFixtures';
import {
  buildMedTimerBackup,
  buildMonaBackup,
  buildMonaIntake,
  buildMonaSchedule,
} from '../../../tests/helpers/importSamples';

describe('Shotsy', () => {
  const planRow = (line) =>
    planFile([
      'Date,Shot,Time,Site,Shot Notes,Pain Level,Recorded Weight (kg),Water,Day Notes,Nausea,Hiccups',
      line,
    ]);

  test('a shot is split into its name and its amount', async () => {
    const plan = await planRow('2026-09-02,Tirzepatide 2.5 mg,07:00,Stomach - Upper Right,,0,,,,,');
    expect(plan.compounds).toMatchObject([
      { name: 'Tirzepatide', kind: 'peptide', defaultUnit: 'mg' },
    ]);
    expect(plan.logs).toMatchObject([{ amountText: '2.5 mg', siteId: 'upperAbdomen-R', note: '' }]);
  });

  test('a pain level goes into the note', async () => {
    const { logs } = await planRow('2026-09-02,Tirzepatide 2.5 mg,07:00,,Cold pen,4,,,,,');
    expect(logs[0].note).toBe('Cold pen\nPain Level: 4');
  });

  test("a weight does not take the shot's time", async () => {
    const { measurements } = await planRow('2026-09-02,Tirzepatide 2.5 mg,07:00,,,0,91.20,,,,');
    expect(measurements).toMatchObject([{ value: 91.2, unit: 'kg', isTimeKnown: false }]);
  });

  test('a row without a date does not hide a column of side effects', async () => {
    const { notes } = await planRow('Total,,,,,,,,,many,\n2026-09-03,,,,,,,,,5,');
    expect(notes).toHaveLength(1);
  });

  test('day notes and rated side effects become notes', async () => {
    const { notes } = await planRow('2026-09-03,,,,,,,2,Long day,5,9');
    expect(notes).toMatchObject([
      { kind: 'text', text: 'Long day' },
      { kind: 'sideEffect', text: 'Nausea (5/10)', severity: 'moderate' },
      { kind: 'sideEffect', text: 'Hiccups (9/10)', severity: 'severe' },
    ]);
  });
});

describe('Mona', () => {
  const planIntake = (fields) =>
    planFile(buildMonaBackup({ medication_intakes: [buildMonaIntake(fields)] }));
  const findDraft = async (scheduling) => {
    const plan = await planFile(
      buildMonaBackup({ medication_schedules: [buildMonaSchedule(scheduling)] }),
    );
    return plan.timingDrafts.get(plan.compounds[0].id);
  };

  test("an intake keeps its instant, zone, route, site and its vial's concentration", async () => {
    const { logs } = await planIntake();
    expect(logs).toMatchObject([
      {
        takenAt: '2027-01-10T02:30:00.000Z',
        timeZone: 'America/Chicago',
        amountMg: 4.5,
        concentrationMgPerMl: 20,
        volumeMl: 0.23,
        route: 'IM',
        siteId: 'glute-R',
        vialId: null,
      },
    ]);
  });

  test("the routine gets no amount from Mona's schedule", async () => {
    const { compounds } = await planIntake();
    expect(compounds).toMatchObject([
      { name: 'Estradiol cypionate', kind: 'oil', plannedAmounts: [] },
    ]);
  });

  test('a bare side and a second site go into the note', async () => {
    const placements = '[{"preset":"left"},{"preset":"leftThigh"},{"label":"Calf"}]';
    const { logs } = await planIntake({ placements, notes: 'Split' });
    expect(logs).toMatchObject([{ siteId: 'thigh-L', note: 'Split\nLeft side\nCalf' }]);
  });

  test.each([
    [{ administrationRoute: 'oral' }, 'notInjection'],
    [{ takenDateTime: null }, 'notTaken'],
    [{ molecule: '{' }, 'malformed'],
  ])('an intake with %j is left out as %s', async (fields, reason) => {
    expect((await planIntake(fields)).omissions).toEqual([[1, reason]]);
  });

  test('a result keeps its unit and its comparison', async () => {
    const testosteroneLevels = '{"value":"0.4","unit":"nmol/L","comparison":"below"}';
    const bloodTest = { dateTime: '2026-12-01T08:00:00.000Z', timeZone: 'UTC', testosteroneLevels };
    const { measurements } = await planFile(buildMonaBackup({ blood_tests: [bloodTest] }));
    expect(measurements).toMatchObject([
      { presetKey: 'totalTestosterone', comparator: '≤', value: 0.4, unit: 'nmol/L' },
    ]);
  });

  test('an earlier version is read under its own column names', async () => {
    const takenDateTime = '2026-12-01T08:00:00.000Z';
    const tables = {
      medication_intakes: [
        {
          takenDateTime,
          dose: '4',
          side: 'right',
          moleculeJson: '{"name":"estradiol","unit":"mg"}',
          administrationRouteName: 'injection',
          esterName: 'valerate',
          supplyItemId: 1,
        },
      ],
      supply_items: [{ id: 1, concentration: '10' }],
      blood_tests: [{ dateTime: takenDateTime, estradiolLevels: '700', estradiolUnit: 'pmol/L' }],
    };
    expect(await planFile(buildMonaBackup(tables, 8))).toMatchObject({
      compounds: [{ presetKey: 'ev', concentrationMgPerMl: 10 }],
      logs: [{ amountMg: 4, volumeMl: 0.4, note: 'Right side' }],
      measurements: [{ value: 700, unit: 'pmol/L' }],
    });
  });

  test.each([
    [
      { type: 'dynamicInterval', intervalDays: 10, notificationTimes: ['21:5'] },
      { pattern: 'custom', intervalDaysText: '10', reminderTime: '21:05', countsFromLastLog: true },
    ],
    [
      { type: 'intervalDays', intervalDays: 7 },
      { pattern: 'weekly', firstDate: '2027-01-15' },
    ],
    [
      { type: 'weekly', daysOfWeek: [2, 5] },
      { pattern: 'weekdays', weekdays: [2, 5] },
    ],
    [
      { type: 'daily', intakeTimes: ['9:0'] },
      { pattern: 'daily', reminderTime: '09:00' },
    ],
    [
      { type: 'intervalDays', intervalDays: 84 },
      { pattern: 'long', longIntervalText: '84', firstDate: '2027-03-26' },
    ],
    [
      { type: 'monthly', dayOfMonth: 5, intervalMonths: 3 },
      { longIntervalUnit: 'months', firstDate: '2027-04-05' },
    ],
  ])('the timing %j is offered', async (scheduling, expected) => {
    expect(await findDraft(scheduling)).toMatchObject(expected);
  });

  test('no timing is offered for "as needed"', async () => {
    expect(await findDraft({ type: 'asNeeded' })).toBeUndefined();
  });
});

describe('MedTimer', () => {
  test('a dose counts when it was taken, with its amount as written', async () => {
    const { logs } = await planFile(buildMedTimerBackup([{}]));
    expect(logs).toMatchObject([
      { takenAt: '2026-10-01T09:00:00.000Z', amountText: 'one ampoule' },
    ]);
  });

  test.each([
    [{ status: 'SKIPPED' }, 'notTaken'],
    [{ status: 'RAISED', processedTimestamp: 0 }, 'notTaken'],
    [{ reminderType: 'REFILL' }, 'notInjection'],
  ])('an event with %j is left out as %s', async (fields, reason) => {
    expect((await planFile(buildMedTimerBackup([fields]))).omissions).toEqual([[1, reason]]);
  });
});
