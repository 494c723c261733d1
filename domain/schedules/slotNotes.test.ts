import { buildSchedule } from '../../dev/sampleData/recordBuilders';
import { buildContext, TWICE_WEEKLY } from '../../tests/helpers/slotFixtures';
import { getCycleStatus } from './slotNotes';
import { listPendingSlots } from './slotStatus';

const weekCycle = { onWeekCount: 8, offWeekCount: 4, startDate: '2027-01-04' };

test.each([
  ['01-03 12:00', null],
  ['01-18 09:00', { type: 'week', week: 3, weekCount: 8 }],
  ['02-28 12:00', { type: 'week', week: 8, weekCount: 8 }],
  ['03-02 12:00', { type: 'break' }],
  ['03-29 07:00', { type: 'week', week: 1, weekCount: 8 }],
])('8 weeks on and 4 off from 4 January, at %s', (time, expected) => {
  const schedule = buildSchedule({ ...TWICE_WEEKLY, weekCycle });
  const context = buildContext(time);
  const [slot] = listPendingSlots(schedule, 1, context);

  expect(getCycleStatus(schedule, slot, context)).toEqual(expected);
});

test('the break shows once the next injection belongs to the next cycle', () => {
  const schedule = buildSchedule({ ...TWICE_WEEKLY, weekCycle });
  const context = buildContext('02-26 12:00');
  const [, nextSlot] = listPendingSlots(schedule, 2, context);

  expect(getCycleStatus(schedule, nextSlot, context)).toEqual({ type: 'break' });
});
