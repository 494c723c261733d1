import {
  buildLog,
  buildReading,
  buildSchedule,
  buildSupply,
  buildVial,
} from '../../dev/sampleData/recordBuilders';
import { buildContext, buildSlotLog, DAILY } from '../../tests/helpers/slotFixtures';
import { projectSupplyRunOut } from './countedSupplies';
import { isReorderDue, projectVialRunOut } from './runOut';

// The schedule is weekly on Mondays, and the next one is 18 January.
const LOGS = [buildSlotLog('2027-01-11#0')];

const buildSealedVial = (fields) => buildVial({ id: 'sealed', openedAt: null, ...fields });

const projectRunOut = (vials, options = { logs: LOGS }, timing = {}) =>
  projectVialRunOut(
    'compound-1',
    { vials, schedules: [buildSchedule(timing)] },
    buildContext('01-14 12:00', options),
  );

const projectDate = (vials, options?) => projectRunOut(vials, options).projectedDepletionDate;

describe("a routine's run-out date", () => {
  test('counts the remaining doses along the schedule', () => {
    expect(projectDate([buildVial({ totalDoses: 3 })])).toBe('2027-02-01');
  });

  test('counts an overdue slot as the first dose', () => {
    expect(projectDate([buildVial({ totalDoses: 3 })], {})).toBe('2027-01-25');
  });

  test('passes over a skipped slot', () => {
    const options = { logs: LOGS, skippedKeys: ['2027-01-18#0'] };

    expect(projectDate([buildVial({ totalDoses: 3 })], options)).toBe('2027-02-08');
  });

  test('counts whole doses of each ml vial, at its own concentration', () => {
    const vials = [
      buildVial({ totalMl: 1.4 }),
      buildSealedVial({ totalMl: 2, concentrationMgPerMl: 100 }),
    ];

    expect(projectDate(vials)).toBe('2027-02-08');
  });

  test('leaves out the doses that an open vial holds past its use-by date', () => {
    const vials = [buildVial({ expiresAt: '2027-01-26' }), buildSealedVial({ totalDoses: 1 })];

    expect(projectDate(vials)).toBe('2027-02-01');
  });

  test('leaves out a sealed vial that expires before its turn', () => {
    const vials = [buildVial({ totalDoses: 3 }), buildSealedVial({ expiresAt: '2027-02-05' })];

    expect(projectDate(vials)).toBe('2027-02-01');
  });

  test('applies the days after opening to a sealed vial from its first injection', () => {
    const vials = [buildVial({ totalDoses: 1, useWithinDayCount: 20 }), buildSealedVial({})];

    expect(projectDate(vials)).toBe('2027-02-08');
  });

  test('has no date where the stock covers no injection', () => {
    expect(projectRunOut([buildVial({ totalMl: 0.2 })])).toEqual({ projectedDepletionDate: null });
  });

  test('is unknown for a ml vial before the first log', () => {
    expect(projectRunOut([buildVial({ totalMl: 10 })], {})).toBeNull();
  });

  test('does not exist where the schedule ends first', () => {
    const vials = [buildVial({ totalDoses: 2 })];

    expect(projectRunOut(vials, { logs: LOGS }, { endDate: '2027-01-25' })).toBeNull();
  });
});

describe("a supply's run-out date", () => {
  const schedules = [
    buildSchedule(),
    buildSchedule(
      { ...DAILY, firstDate: '2027-01-15', reminderTime: '20:00' },
      { id: 'daily', compoundId: 'peptide' },
    ),
  ];
  const projectSupplyDate = (supply, logs = LOGS) =>
    projectSupplyRunOut(supply, schedules, buildContext('01-14 12:00', { logs }))
      .projectedDepletionDate;

  test('adds up the routines that use it', () => {
    const uses = [
      { compoundId: 'compound-1', countPerInjection: 2 },
      { compoundId: 'peptide', countPerInjection: 1 },
    ];

    expect(projectSupplyDate(buildSupply({ stockReading: buildReading(9), uses }))).toBe(
      '2027-01-19',
    );
  });

  test('comes sooner after an unscheduled log', () => {
    const supply = buildSupply({ stockReading: buildReading(4) });

    expect(projectSupplyDate(supply, [...LOGS, buildLog()])).toBe('2027-01-25');
  });
});

test.each([
  [13, false],
  [14, true],
  [0, false],
])(
  '14 days before the run-out date, a lead of %i days makes a reorder due: %s',
  (dayCount, expected) => {
    expect(isReorderDue({ projectedDepletionDate: '2027-01-28' }, dayCount, '2027-01-14')).toBe(
      expected,
    );
  },
);
