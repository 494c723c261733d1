import { buildLog, buildSchedule, buildVial } from '../../dev/sampleData/recordBuilders';
import { buildContext, buildSlotLog } from '../../tests/helpers/slotFixtures';
import { createLogIndex } from '../logs/logIndex';
import {
  correctVial,
  findPreselectedVial,
  getExpiryWarningDate,
  getVialStatus,
  listVialStatuses,
  projectDepletionDate,
} from './vials';

const TODAY = '2027-01-14';
const ARCHIVED_AT = '2027-01-10T00:00:00.000Z';

/** One linked log for each volume, an hour apart. */
const indexVolumes = (volumesMl) =>
  createLogIndex(
    volumesMl.map((volumeMl, index) =>
      buildLog({
        id: `log-${index}`,
        vialId: 'vial-1',
        volumeMl,
        takenAt: new Date(Date.UTC(2027, 0, 1, index)).toISOString(),
      }),
    ),
  );

const getStatus = (fields, volumesMl = []) =>
  getVialStatus(buildVial(fields), indexVolumes(volumesMl), TODAY);

describe('what remains', () => {
  test('of 10 ml after fifty logs of 0.20 is exactly zero', () => {
    expect(getStatus({ totalMl: 10 }, Array(50).fill(0.2))).toMatchObject({
      remainingAmount: 0,
      state: 'empty',
    });
  });

  test('of a dose vial is one fewer for each log, whatever its volume', () => {
    expect(getStatus({}, [0.5, 3, null]).remainingAmount).toBe(7);
  });

  test('is shown as zero after a log above it', () => {
    expect(getStatus({ totalMl: 1 }, [0.8, 0.5]).remainingAmount).toBe(0);
  });

  test('includes the corrections', () => {
    expect(getStatus({ totalMl: 10, correctionAmount: -1.15 }, [0.29]).remainingAmount).toBe(8.56);
  });

  test('is the corrected amount, even after logs above the total', () => {
    const logIndex = indexVolumes([0.8, 0.5]);
    const vial = correctVial(buildVial({ totalMl: 1 }), 0.3, logIndex);

    expect(getVialStatus(vial, logIndex, TODAY).remainingAmount).toBe(0.3);
  });
});

describe('the state', () => {
  test.each([
    ['10 doses after 7 logs', {}, Array(7).fill(0.5), 'active'],
    ['10 doses after 8 logs', {}, Array(8).fill(0.5), 'low'],
    ['1 ml with no logs', { totalMl: 1 }, [], 'active'],
    ['1.50 ml after 0.50', { totalMl: 1.5 }, [0.5], 'low'],
    ['1.51 ml after 0.50', { totalMl: 1.51 }, [0.5], 'active'],
    ['2 ml after 1.00 and then 0.10', { totalMl: 2 }, [1, 0.1], 'active'],
    ['a last dose with threshold 0', { totalDoses: 1, lowThreshold: 0 }, [], 'active'],
    ['a vial on its expiry date', { expiresAt: TODAY }, [], 'active'],
    ['a low vial after its expiry date', { totalDoses: 1, expiresAt: '2027-01-13' }, [], 'expired'],
    ['an empty, expired vial', { totalDoses: 1, expiresAt: '2027-01-13' }, [0.5], 'empty'],
    ['an empty, archived vial', { totalDoses: 1, archivedAt: ARCHIVED_AT }, [0.5], 'archived'],
  ])('of %s', (_name, fields, volumesMl, expected) => {
    expect(getStatus(fields, volumesMl).state).toBe(expected);
  });
});

describe('the preselected vial', () => {
  const older = buildVial({ id: 'older', openedAt: '2026-12-01' });
  const findVialId = (vials, volumesMl) =>
    findPreselectedVial(listVialStatuses(vials, indexVolumes(volumesMl), TODAY))?.vial.id ?? null;

  test('is the one last used', () => {
    expect(findVialId([older, buildVial()], [0.5])).toBe('vial-1');
  });

  test('is the oldest where none was used', () => {
    expect(findVialId([buildVial(), older], [])).toBe('older');
  });

  test.each([
    ['empty', { totalDoses: 1 }],
    ['expired', { expiresAt: '2027-01-13' }],
    ['archived', { archivedAt: ARCHIVED_AT }],
  ])('is never an %s one', (_state, fields) => {
    expect(findVialId([buildVial(fields)], [0.5])).toBeNull();
  });
});

test('the expiry warning is three days before the expiry date', () => {
  expect(getExpiryWarningDate(buildVial({ expiresAt: '2027-03-02' }))).toBe('2027-02-27');
});

describe('the projected depletion date', () => {
  const logs = [buildSlotLog('2027-01-11#0')];
  const projectDate = (status, options) =>
    projectDepletionDate(status, buildSchedule(), buildContext('01-14 12:00', options));

  test('counts the remaining doses along the schedule', () => {
    expect(projectDate(getStatus({ totalDoses: 3 }), { logs })).toBe('2027-02-01');
  });

  test('counts an overdue slot as the first dose', () => {
    expect(projectDate(getStatus({ totalDoses: 3 }))).toBe('2027-01-25');
  });

  test('passes over a skipped slot', () => {
    const options = { logs, skippedKeys: ['2027-01-18#0'] };

    expect(projectDate(getStatus({ totalDoses: 3 }), options)).toBe('2027-02-08');
  });

  test('of a ml vial counts whole doses of the volume last logged', () => {
    expect(projectDate(getStatus({ totalMl: 1.9 }, [0.5]), { logs })).toBe('2027-01-25');
  });

  test('of a ml vial without a log is unknown', () => {
    expect(projectDate(getStatus({ totalMl: 10 }))).toBeNull();
  });
});
