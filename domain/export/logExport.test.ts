import { buildLog } from '../../dev/sampleData/recordBuilders';
import { getPresetPeriod, listExportedLogs, movePeriodEnd } from './logExport';
import { createLogIndex } from '../logs/logIndex';

const TIME_ZONE = 'Europe/Berlin';
const buildLogs = (...timestamps: string[]) =>
  timestamps.map((takenAt, index) => buildLog({ id: `log-${index}`, takenAt }));

test('30 days end today and include it', () => {
  expect(getPresetPeriod('last30Days', [], '2027-01-30', TIME_ZONE)).toEqual({
    firstDate: '2027-01-01',
    lastDate: '2027-01-30',
  });
});

test('all time runs from the first log to a last log that lies past today', () => {
  const logs = buildLogs('2026-05-01T22:30:00.000Z', '2027-01-14T23:02:00.000Z');
  expect(getPresetPeriod('allTime', createLogIndex(logs).all, '2027-01-14', TIME_ZONE)).toEqual({
    firstDate: '2026-05-02',
    lastDate: '2027-01-15',
  });
});

test('a first date past the last date moves the last date too', () => {
  const period = { firstDate: '2027-01-01', lastDate: '2027-01-05' };
  expect(movePeriodEnd(period, 'firstDate', '2027-01-09')).toEqual({
    firstDate: '2027-01-09',
    lastDate: '2027-01-09',
  });
});

test('a period covers its local days from midnight to midnight', () => {
  const logIndex = createLogIndex(
    buildLogs(
      '2027-01-03T22:59:59.999Z',
      '2027-01-03T23:00:00.000Z',
      '2027-01-04T22:59:59.999Z',
      '2027-01-04T23:00:00.000Z',
    ),
  );
  const filter = { firstDate: '2027-01-04', lastDate: '2027-01-04', compoundId: null };
  const logs = listExportedLogs(filter, { logIndex, displayTimeZone: TIME_ZONE });
  expect(logs.map(({ id }) => id)).toEqual(['log-1', 'log-2']);
});
