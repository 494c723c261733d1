import backupFile from '../../tests/fixtures/backup-v1.json';
import { parseWithValue } from '../../tests/helpers/backupFixture';

const REVISED_INDEX = backupFile.schedules.findIndex(({ revisions }) => revisions.length > 0);

test('a revision with 500 weekdays is refused, naming its schedule', async () => {
  const path = `schedules.${REVISED_INDEX}.revisions.0.weekdays`;
  expect(await parseWithValue(path, Array(500).fill(1))).toMatchObject({
    errorCode: 'invalidRecord',
    collection: 'schedules',
    recordIndex: REVISED_INDEX,
  });
});

describe.each(['1900', '2999'])('a date in %s', (year) => {
  test.each([
    ['schedules', 0, 'anchorAt', '-01-04T07:00:00.000Z'],
    ['schedules', REVISED_INDEX, 'revisions.0.lastSlotKey', '-01-04#0'],
    ['logs', 1, 'takenAt', '-01-04T07:00:00.000Z'],
    ['logs', 1, 'updatedAt', '-01-04T07:00:00.000Z'],
    ['skippedSlots', 0, 'slotKey', '-01-04#0'],
    ['vials', 0, 'openedAt', '-01-04'],
  ])('is refused in %s %d %s', async (collection, recordIndex, field, rest) => {
    const result = await parseWithValue(`${collection}.${recordIndex}.${field}`, year + rest);
    expect(result).toMatchObject({ errorCode: 'implausibleDate', collection, recordIndex });
  });

  test('is refused as the time of the backup', async () => {
    expect(await parseWithValue('createdAt', `${year}-01-04T07:00:00.000Z`)).toMatchObject({
      errorCode: 'invalidSection',
      fieldPath: 'createdAt',
    });
  });

  test('is accepted in a note', async () => {
    expect(await parseWithValue('logs.0.note', `${year}-01-04`)).toMatchObject({ ok: true });
  });
});
