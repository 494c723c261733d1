import { buildLog } from '../dev/sampleData/recordBuilders';
import { buildSlotLog, toInstantMs } from '../tests/helpers/slotFixtures';
import {
  addToLogIndex,
  createLogIndex,
  findLatestLog,
  findSlotLog,
  removeFromLogIndex,
  sliceLogs,
} from './logIndex';

const FIRST = buildSlotLog('2027-01-04#0');
const SECOND = buildSlotLog('2027-01-11#0');
const THIRD = buildSlotLog('2027-01-18#0');

test('logs are ordered by the time they were taken', () => {
  expect(createLogIndex([THIRD, FIRST, SECOND]).all).toEqual([FIRST, SECOND, THIRD]);
});

test('a backdated log does not become the latest', () => {
  const index = addToLogIndex(createLogIndex([SECOND]), FIRST);

  expect(findLatestLog(index.byCompoundId, 'compound-1')).toBe(SECOND);
});

test('an edit does not reorder two logs with the same time', () => {
  const earlier = buildLog({ id: 'z', createdAt: '2027-01-04T07:00:00.000Z' });
  const later = buildLog({ id: 'a', createdAt: '2027-01-04T07:01:00.000Z' });
  const remainder = removeFromLogIndex(createLogIndex([earlier, later]), earlier);

  const index = addToLogIndex(remainder, { ...earlier, note: 'Edited' });

  expect(index.all.map(({ id }) => id)).toEqual(['z', 'a']);
});

test('removing the only log leaves no group', () => {
  expect(removeFromLogIndex(createLogIndex([FIRST]), FIRST).byCompoundId.size).toBe(0);
});

test('adding a log leaves the previous index unchanged', () => {
  const index = createLogIndex([FIRST]);
  addToLogIndex(index, SECOND);

  expect(index.byScheduleId.get('schedule-1')).toEqual([FIRST]);
});

test("a slot's log is found by its key, whenever it was taken", () => {
  const lateLog = buildSlotLog('2027-01-04#0', '01-20 08:00');
  const index = createLogIndex([SECOND, THIRD, lateLog]);

  expect(findSlotLog(index, { scheduleId: 'schedule-1', slotKey: '2027-01-04#0' })).toBe(lateLog);
});

test('a slot between two logged ones has no log', () => {
  const index = createLogIndex([FIRST, THIRD]);

  expect(findSlotLog(index, { scheduleId: 'schedule-1', slotKey: '2027-01-11#0' })).toBeNull();
});

test('a slice includes the start of its range and excludes the end', () => {
  const range = { fromMs: toInstantMs('01-11 08:00'), toMs: toInstantMs('01-18 08:00') };

  expect(sliceLogs([FIRST, SECOND, THIRD], range)).toEqual([SECOND]);
});
