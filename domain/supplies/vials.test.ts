import { buildLog, buildReading } from '../../dev/sampleData/recordBuilders';
import { buildVialLog, buildVialStatus } from '../../tests/helpers/buildVialStatus';
import { getExpiryWarningDate } from './vials';

const TODAY = '2027-01-14';
const ARCHIVED_AT = '2027-01-10T00:00:00.000Z';

/** One linked log for each volume at 200 mg/ml, an hour apart. */
const buildLogs = (volumesMl, fields = {}) =>
  volumesMl.map((volumeMl, index) =>
    buildLog({
      id: `log-${index}`,
      vialId: 'vial-1',
      amountMg: volumeMl && volumeMl * 200,
      volumeMl,
      takenAt: new Date(Date.UTC(2027, 0, 2, index)).toISOString(),
      ...fields,
    }),
  );

const getStatus = (fields, volumesMl = []) => buildVialStatus(fields, buildLogs(volumesMl));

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

  test('is the reading minus the logs taken after it', () => {
    const stockReading = buildReading(6, '2027-01-02T00:30:00.000Z');

    expect(getStatus({ totalMl: 10, stockReading }, [0.5, 0.29]).remainingAmount).toBe(5.71);
  });

  test('is the reading itself where the last log was taken at the time of the reading', () => {
    const stockReading = buildReading(6, '2027-01-02T00:00:00.000Z');

    expect(getStatus({ totalMl: 10, stockReading }, [0.5]).remainingAmount).toBe(6);
  });

  test('never exceeds the total', () => {
    expect(getStatus({ totalMl: 5, stockReading: buildReading(8) }).remainingAmount).toBe(5);
  });

  test('of 5 ml after ten logs of 0.15 that each lose 0.08 is 2.70', () => {
    const logs = buildLogs(Array(10).fill(0.15), { deadSpaceMl: 0.08 });

    expect(buildVialStatus({ totalMl: 5 }, logs).remainingAmount).toBe(2.7);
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
    ['a vial on the last of its 13 days after opening', { useWithinDayCount: 13 }, [], 'active'],
    ['a vial past its 12 days after opening', { useWithinDayCount: 12 }, [], 'expired'],
    ['an empty, expired vial', { totalDoses: 1, expiresAt: '2027-01-13' }, [0.5], 'empty'],
    ['an empty, archived vial', { totalDoses: 1, archivedAt: ARCHIVED_AT }, [0.5], 'archived'],
  ])('of %s', (_name, fields, volumesMl, expected) => {
    expect(getStatus(fields, volumesMl).state).toBe(expected);
  });

  test("of a new vial corrected to 0.30 ml is low, by the compound's last volume", () => {
    const logs = [buildVialLog('earlier-vial', '01-04 08:00')];

    expect(buildVialStatus({ totalMl: 10, stockReading: buildReading(0.3) }, logs).state).toBe(
      'low',
    );
  });
});

describe('the remaining doses of a ml vial', () => {
  const countDoses = (fields, logs) =>
    buildVialStatus({ totalMl: 5, ...fields }, logs).remainingDoseCount;

  test("follow the vial's own concentration", () => {
    expect(countDoses({ concentrationMgPerMl: 100 }, [buildVialLog('other', '01-04 08:00')])).toBe(
      5,
    );
  });

  test('include the dead space', () => {
    expect(countDoses({}, [buildVialLog('other', '01-04 08:00', { deadSpaceMl: 0.1 })])).toBe(8);
  });

  test('ignore the amount of a log dated ahead of now', () => {
    const logs = [
      buildVialLog('other', '01-04 08:00'),
      buildVialLog('other', '12-01 08:00', { amountMg: 10, volumeMl: 0.05 }),
    ];

    expect(countDoses({}, logs)).toBe(10);
  });
});

test.each([
  ['the printed date', '2027-01-20', '2027-01-20'],
  ['28 days after opening', '2027-06-01', '2027-01-29'],
])('the use-by date is %s where that is earlier', (_name, expiresAt, expected) => {
  expect(getStatus({ expiresAt, useWithinDayCount: 28 }).useByDate).toBe(expected);
});

test('the expiry warning is three days before the use-by date', () => {
  expect(getExpiryWarningDate(getStatus({ expiresAt: '2027-03-02' }))).toBe('2027-02-27');
});

test.each([
  ['less than a dose left, after a log from another vial', 0.7, 'vial-2', 'empty'],
  ['less than a dose left, after a log without a vial', 0.7, null, 'low'],
  ['a whole dose left, after a log from another vial', 1, 'vial-2', 'low'],
])('the state of a vial with %s', (_name, totalMl, nextVialId, expected) => {
  const logs = [buildVialLog('vial-1', '01-04 08:00'), buildVialLog(nextVialId, '01-11 08:00')];

  expect(buildVialStatus({ totalMl }, logs).state).toBe(expected);
});
