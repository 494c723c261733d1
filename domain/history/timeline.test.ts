import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import { BERLIN, buildContext, buildSlotLog } from '../../tests/helpers/slotFixtures';
import { getDateRange } from '../time/localTime';
import type { SlotContext } from '../schedules/slotStatus';
import { listTimelineEntries } from './timeline';

const NOW = '01-14 07:20';
const SCHEDULES = [buildSchedule()];
const JANUARY = getDateRange('2027-01-01', '2027-01-31', BERLIN);

const listIds = (context: SlotContext, options = {}) =>
  listTimelineEntries(SCHEDULES, JANUARY, context, options).map(({ id }) => id);

test('lists missed and overdue slots, earliest first', () => {
  expect(listTimelineEntries(SCHEDULES, JANUARY, buildContext(NOW))).toMatchObject([
    { status: 'missed', slot: { slotKey: '2027-01-04#0' } },
    { status: 'overdue', slot: { slotKey: '2027-01-11#0' } },
  ]);
});

test('lists upcoming slots on request', () => {
  expect(listIds(buildContext(NOW), { includesUpcoming: true }).slice(2)).toEqual([
    'schedule-1/2027-01-18#0',
    'schedule-1/2027-01-25#0',
  ]);
});

test('represents a logged slot by its log, at the time it was taken', () => {
  const log = buildSlotLog('2027-01-04#0', '01-12 08:00');

  expect(listIds(buildContext(NOW, { logs: [log] }))).toEqual([
    'schedule-1/2027-01-11#0',
    'log-2027-01-04#0',
  ]);
});

test('leaves out the logs and slots of other compounds', () => {
  const context = buildContext(NOW, {
    logs: [buildLog(), buildLog({ id: 'other', compoundId: 'other' })],
  });

  expect(listIds(context, { compoundId: 'other' })).toEqual(['other']);
});
