import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  EVERY_5_DAYS_COUNTED,
  toInstantMs,
} from '../../tests/helpers/slotFixtures';
import { toEpochDay } from '../time/localTime';
import { listSkippedDays } from './skippedDays';
import { listTrackedSlots } from './slotStatus';

test("lists only the schedule's own days, in ascending order", () => {
  const slotIds = new Set(['a/2027-01-14#0', 'b/2027-01-05#0', 'a/2027-01-09#0']);

  expect(listSkippedDays(slotIds, 'a')).toEqual(['2027-01-09', '2027-01-14'].map(toEpochDay));
});

test('each of several skips stands for the nearest slot of a counted schedule', () => {
  const context = buildContext('01-31 07:00', {
    logs: [buildSlotLog('2027-01-04#0')],
    skippedKeys: ['2027-01-25#0', '2027-01-08#0', '2027-01-15#0'],
  });
  const range = { fromMs: toInstantMs('01-05 00:00'), toMs: toInstantMs('01-28 00:00') };

  const slots = listTrackedSlots([buildSchedule(EVERY_5_DAYS_COUNTED)], range, context);

  expect(slots.map(({ key, status }) => `${key.slice(5, 10)} ${status}`)).toEqual([
    '01-08 skipped',
    '01-15 skipped',
    '01-19 missed',
    '01-25 skipped',
  ]);
});
