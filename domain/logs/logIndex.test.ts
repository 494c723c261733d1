import { buildLog } from '../../dev/sampleData/recordBuilders';
import { buildSlotLog, toInstantMs } from '../../tests/helpers/slotFixtures';
import { countLogs, findNthLog, listLogs } from './logGroup';
import {
  findLatestLog,
  findLogById,
  findSlotLog,
  createLogIndex,
  updateLogIndex,
  removeFromLogIndex,
} from './logIndex';

const FIRST = buildSlotLog('2027-01-04#0');
const SECOND = buildSlotLog('2027-01-11#0');
const THIRD = buildSlotLog('2027-01-18#0');
const SECOND_WEEK = { fromMs: toInstantMs('01-11 08:00'), toMs: toInstantMs('01-18 08:00') };

/** Each argument is the logs of one page. */
const buildIndex = (...pages) => createLogIndex(pages.flat());

test('logs of several pages are listed by the time they were taken', () => {
  expect(listLogs(buildIndex([THIRD, FIRST], [SECOND]).all)).toEqual([FIRST, SECOND, THIRD]);
});

test('a backdated log in a later page does not become the latest', () => {
  expect(findLatestLog(buildIndex([SECOND], [FIRST]).byCompoundId, 'compound-1')).toBe(SECOND);
});

test('an edit does not reorder two logs with the same time', () => {
  const earlier = buildLog({ id: 'z', createdAt: '2027-01-04T07:00:00.000Z' });
  const later = buildLog({ id: 'a', createdAt: '2027-01-04T07:01:00.000Z' });

  const edited = { ...earlier, note: 'Edited' };
  const diff = { removed: [earlier], added: [edited] };

  const index = updateLogIndex(buildIndex([later, earlier]), diff);

  expect(listLogs(index.all).map(({ id }) => id)).toEqual(['z', 'a']);
});

test('a backdated log is indexed as a new index would', () => {
  const logs = [FIRST, THIRD, SECOND];

  const index = updateLogIndex(buildIndex([FIRST, THIRD]), { removed: [], added: [SECOND] });

  expect(index).toEqual(createLogIndex(logs));
});

test('a log is found by its id after others have been inserted and removed', () => {
  const index = updateLogIndex(buildIndex([FIRST, THIRD]), { removed: [FIRST], added: [SECOND] });

  expect([FIRST, SECOND, THIRD].map(({ id }) => findLogById(index, id))).toEqual([
    null,
    SECOND,
    THIRD,
  ]);
});

test('removing the only log leaves no group', () => {
  expect(removeFromLogIndex(buildIndex([FIRST]), FIRST.id).byCompoundId.size).toBe(0);
});

test('removing a log leaves the previous index unchanged', () => {
  const index = buildIndex([FIRST, SECOND]);

  removeFromLogIndex(index, SECOND.id);

  expect(listLogs(index.all)).toEqual([FIRST, SECOND]);
});

test('a log is not confused with one whose id contains its own', () => {
  const log = buildLog({ id: 'log-1' });

  expect(findLogById(buildIndex([buildLog({ id: 'log-10' })], [log]), 'log-1')).toBe(log);
});

test("a slot's log is found by its key, whenever it was taken", () => {
  const lateLog = buildSlotLog('2027-01-04#0', '01-20 08:00');
  const index = buildIndex([SECOND, THIRD], [lateLog]);

  expect(findSlotLog(index, { scheduleId: 'schedule-1', slotKey: '2027-01-04#0' })).toBe(lateLog);
});

test('a slot between two logged ones has no log', () => {
  const index = buildIndex([FIRST, THIRD]);

  expect(findSlotLog(index, { scheduleId: 'schedule-1', slotKey: '2027-01-11#0' })).toBeNull();
});

test('a range includes its start and excludes its end', () => {
  expect(listLogs(buildIndex([FIRST, SECOND, THIRD]).all, SECOND_WEEK)).toEqual([SECOND]);
});

test('a count leaves out the logs of a page that lie outside its range', () => {
  expect(countLogs(buildIndex([FIRST, SECOND], [THIRD]).all, SECOND_WEEK)).toBe(1);
});

test('the second log before an instant is found across pages', () => {
  const { all } = buildIndex([FIRST, THIRD], [SECOND]);

  expect(findNthLog(all, 2, 'before', toInstantMs('01-18 08:00'))).toBe(FIRST);
});

test('the second log from an instant counts the one taken at that instant', () => {
  const { all } = buildIndex([FIRST, THIRD], [SECOND]);

  expect(findNthLog(all, 2, 'from', toInstantMs('01-11 08:00'))).toBe(THIRD);
});

test('there is no third log among two', () => {
  const { all } = buildIndex([FIRST, SECOND]);

  expect(findNthLog(all, 3, 'before', toInstantMs('01-18 08:00'))).toBeUndefined();
});
