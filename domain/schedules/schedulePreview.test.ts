import { buildSchedule, buildTiming } from '../../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  DAILY,
  describeSlot,
  EVERY_3_5_DAYS,
} from '../../tests/helpers/slotFixtures';
import { findNextDate, previewSchedule } from './schedulePreview';
import { pauseSchedule } from './scheduleRevision';

const NEW_TARGET = { compoundId: 'compound-1', schedule: null };
const WEEKLY_TARGET = { compoundId: 'compound-1', schedule: buildSchedule() };

describe('previewSchedule', () => {
  it('lists the first four slots of a new schedule', () => {
    const { slots } = previewSchedule(
      buildTiming(EVERY_3_5_DAYS),
      NEW_TARGET,
      buildContext('01-04 07:00'),
    );
    expect(slots.map((slot) => describeSlot(slot))).toEqual([
      '01-04#0 08:00',
      '01-07#0 20:00',
      '01-11#0 08:00',
      '01-14#0 20:00',
    ]);
  });

  it('starts with the overdue slot of a past first date', () => {
    const { slots } = previewSchedule(buildTiming(), NEW_TARGET, buildContext('01-13 07:00'));
    expect(slots[0]).toMatchObject({ key: '2027-01-11#0', status: 'overdue' });
  });

  it('reports a restart date that a late injection covers', () => {
    const context = buildContext('01-13 12:00', {
      logs: [buildSlotLog('2027-01-11#0', '01-13 11:00')],
    });
    const preview = previewSchedule(
      buildTiming({ firstDate: '2027-01-13' }),
      WEEKLY_TARGET,
      context,
    );
    expect(preview.coveredDate).toBe('2027-01-13');
  });

  it("does not ask again for today's injection in a schedule that replaces a deleted one", () => {
    const context = buildContext('01-13 12:00', { logs: [buildSlotLog('2027-01-13#0')] });
    const timing = buildTiming({ ...DAILY, firstDate: '2027-01-13', reminderTime: '20:00' });
    const { slots } = previewSchedule(timing, NEW_TARGET, context);
    expect(describeSlot(slots[0])).toBe('01-14#0 20:00');
  });

  it('replaces an overdue slot with the one that a restart plans for later that day', () => {
    const timing = buildTiming({ firstDate: '2027-01-13', reminderTime: '20:00' });
    const { slots } = previewSchedule(timing, WEEKLY_TARGET, buildContext('01-13 12:00'));
    expect(describeSlot(slots[0])).toBe('01-13#0 20:00');
  });

  it('reports the overdue slot that a later restart moves', () => {
    const timing = buildTiming({ firstDate: '2027-01-15' });
    const preview = previewSchedule(timing, WEEKLY_TARGET, buildContext('01-14 23:00'));
    expect(preview.movedDate).toBe('2027-01-11');
  });

  it('reports no covered date where the restart date is planned', () => {
    const timing = buildTiming({ firstDate: '2027-01-15' });
    expect(
      previewSchedule(timing, WEEKLY_TARGET, buildContext('01-13 12:00')).coveredDate,
    ).toBeNull();
  });
});

describe('findNextDate', () => {
  it('passes over a slot logged today', () => {
    const schedule = buildSchedule(DAILY);
    const context = buildContext('01-13 12:00', { logs: [buildSlotLog('2027-01-13#0')] });
    expect(findNextDate(schedule, schedule, context)).toBe('2027-01-14');
  });

  it('continues the cadence of a paused schedule', () => {
    const schedule = pauseSchedule(buildSchedule(), buildContext('01-06 12:00'));
    expect(findNextDate(schedule, schedule, buildContext('02-03 12:00'))).toBe('2027-02-08');
  });

  it('continues the cadence of an ended schedule', () => {
    const schedule = buildSchedule({ endDate: '2027-01-12' });
    expect(findNextDate(schedule, schedule, buildContext('02-03 12:00'))).toBe('2027-02-08');
  });
});
