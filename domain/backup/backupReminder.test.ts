import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { buildHormone, buildLog } from '../../dev/sampleData/recordBuilders';
import { mapCollections } from '../records/collections';
import { findBackupReminderReason } from './backupReminder';

const BACKUP_AT = '2027-02-01T00:00:00.000Z';
const BEFORE_BACKUP = '2027-01-20T00:00:00.000Z';
const AFTER_BACKUP = '2027-02-02T00:00:00.000Z';

const buildLogs = (length, createdAt) =>
  Array.from({ length }, () => buildLog({ createdAt, updatedAt: createdAt }));

const findReason = (date, { settings, ...collections }) =>
  findBackupReminderReason(
    {
      ...mapCollections(() => []),
      compounds: [buildHormone()],
      ...collections,
      settings: { ...DEFAULT_SETTINGS, lastBackupAt: BACKUP_AT, ...settings },
    },
    Date.parse(date),
  );

test.each([
  [19, null],
  [20, 'logCount'],
])('%i entries since the backup give %s', (logCount, expected) => {
  const logs = [...buildLogs(30, BEFORE_BACKUP), ...buildLogs(logCount, AFTER_BACKUP)];
  expect(findReason('2027-02-03', { logs })).toBe(expected);
});

test.each([
  ['2027-05-01', null],
  ['2027-05-02', 'age'],
])('one change since the backup of 1 February gives on %s %s', (date, expected) => {
  expect(findReason(date, { logs: buildLogs(1, AFTER_BACKUP) })).toBe(expected);
});

test('an edit of an old entry is a change', () => {
  const editedLog = buildLog({ updatedAt: AFTER_BACKUP });
  expect(findReason('2027-06-01', { logs: [editedLog, buildLog()] })).toBe('age');
});

test('an old backup that holds everything needs no reminder', () => {
  expect(findReason('2028-02-01', { logs: buildLogs(30, BEFORE_BACKUP) })).toBeNull();
});

test.each([
  ['2027-03-31', null],
  ['2027-04-01', 'age'],
])('without a backup, a routine of 1 January gives on %s %s', (date, expected) => {
  const records = { settings: { lastBackupAt: null }, logs: [buildLog()] };
  expect(findReason(date, records)).toBe(expected);
});

test.each([
  ['2027-02-15', null],
  ['2027-02-16', 'logCount'],
])('a reminder put off on 2 February gives on %s %s', (date, expected) => {
  const settings = { backupReminderPostponedAt: AFTER_BACKUP };
  expect(findReason(date, { settings, logs: buildLogs(20, AFTER_BACKUP) })).toBe(expected);
});

test.each(['lastBackupAt', 'backupReminderPostponedAt'])(
  'a %s that is ahead of the clock holds back no reminder',
  (name) => {
    const settings = { [name]: '2028-02-01T00:00:00.000Z' };
    const logs = buildLogs(20, AFTER_BACKUP);
    expect(findReason('2027-02-03', { logs, settings })).toBe('logCount');
  },
);
