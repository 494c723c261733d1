import { HOUR_MS } from '../../constants/time';
import { buildLog, buildMeasurement, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { createLogIndex } from '../logs/logIndex';
import { listInjectionTimings } from './injectionTiming';

const buildLogAt = (time, fields = {}) =>
  buildLog({ id: time, takenAt: `${time}:00.000Z`, ...fields });

const listTimings = (time, logs, { schedules = [], ...fields } = {}) =>
  listInjectionTimings(buildMeasurement({ takenAt: `${time}:00.000Z`, ...fields }), {
    schedules,
    logIndex: createLogIndex(logs),
    displayTimeZone: 'Europe/Berlin',
  }).map(({ log, ...timing }) => ({ logId: log.id, ...timing }));

test('counts from the injection before a draw, not from the one later that morning', () => {
  const logs = [buildLogAt('2027-01-04T07:00'), buildLogAt('2027-01-07T07:00')];
  expect(listTimings('2027-01-07T06:00', logs)).toEqual([
    { logId: '2027-01-04T07:00', elapsedMs: 71 * HOUR_MS, dayCount: 3 },
  ]);
});

test('counts from the previous injection where one was taken at the very same moment', () => {
  const logs = [buildLogAt('2027-01-04T07:00'), buildLogAt('2027-01-07T07:00')];
  expect(listTimings('2027-01-07T07:00', logs)).toMatchObject([{ logId: '2027-01-04T07:00' }]);
});

test('has no timing before the first injection', () => {
  expect(listTimings('2027-01-03T06:00', [buildLogAt('2027-01-04T07:00')])).toEqual([]);
});

test('lists each routine, the most recent injection first', () => {
  const logs = [
    buildLogAt('2027-01-04T07:00'),
    buildLogAt('2027-01-06T07:00', { compoundId: 'b' }),
  ];
  expect(listTimings('2027-01-07T06:00', logs)).toMatchObject([{ dayCount: 1 }, { dayCount: 3 }]);
});

test('counts whole days where the time of the injection is unknown', () => {
  const logs = [buildLogAt('2027-01-04T11:00', { isTimeKnown: false })];
  expect(listTimings('2027-01-07T06:00', logs)).toMatchObject([{ elapsedMs: null, dayCount: 3 }]);
});

test('names the injection of the same day where the time of the result is unknown', () => {
  const logs = [buildLogAt('2027-01-04T07:00'), buildLogAt('2027-01-07T19:00')];
  expect(listTimings('2027-01-07T11:00', logs, { isTimeKnown: false })).toEqual([
    { logId: '2027-01-07T19:00', elapsedMs: null, dayCount: 0 },
  ]);
});

test('leaves out a daily routine that stopped three weeks earlier', () => {
  const logs = ['01', '02', '03'].map((day) => buildLogAt(`2027-01-${day}T07:00`));
  expect(listTimings('2027-01-24T07:00', logs)).toEqual([]);
});

test('keeps a running schedule whose injections were missed for weeks', () => {
  const logs = [buildLogAt('2027-01-04T07:00')];
  const schedules = [buildSchedule()];
  expect(listTimings('2027-02-15T06:00', logs, { schedules })).toMatchObject([{ dayCount: 42 }]);
});

test('keeps a routine that is injected every twelve weeks', () => {
  const logs = [buildLogAt('2026-08-01T07:00'), buildLogAt('2026-10-24T07:00')];
  expect(listTimings('2027-01-15T07:00', logs)).toMatchObject([{ dayCount: 83 }]);
});
