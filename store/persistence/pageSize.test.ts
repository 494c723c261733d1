import times from 'lodash/times';

import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import { BACKUP } from '../../tests/helpers/backupFixture';
import { startPhone } from '../../tests/helpers/phones';

/** About 280 bytes for each revision. */
function buildLongSchedule(id, revisionCount) {
  const archivedAt = '2027-01-05T00:00:00.000Z';
  const schedule = buildSchedule({}, { id, compoundId: 'testosterone', archivedAt });
  const [revision] = BACKUP.schedules.flatMap(({ revisions }) => revisions);
  return { ...schedule, revisions: times(revisionCount, () => revision) };
}

test('schedules that together exceed one value are read back whole', async () => {
  const phone = await startPhone();
  const schedules = times(10, (index) => buildLongSchedule(`schedule-${index}`, 1000));
  await phone.restore({ ...BACKUP, schedules, logs: [], skippedSlots: [], snoozedSlots: [] });
  const { getState } = await phone.restart();
  expect(getState().storageProblems).toEqual([]);
  expect(getState().schedules).toHaveLength(10);
});

test('a record that alone exceeds one value is refused', async () => {
  const phone = await startPhone();
  const backup = { ...BACKUP, schedules: [buildLongSchedule('schedule-1', 10_000)] };
  await expect(phone.restore(backup)).rejects.toMatchObject({ code: 'writeFailed' });
});
