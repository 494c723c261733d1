import { buildSchedule, buildTiming } from '../dev/sampleData/recordBuilders';
import {
  buildContext,
  buildSlotLog,
  DAILY,
  describeSlot,
  EVERY_3_5_DAYS,
} from '../tests/helpers/slotFixtures';
import { findNextDate, previewSchedule } from './schedulePreview';
import { pauseSchedule } from './scheduleRevision';

describe('previewSchedule', () => {
  it('lists the first four slots of a new schedule', () => {
    const { slots } = previewSchedule(
      buildTiming(EVERY_3_5_DAYS),
      null,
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
    const { slots } = previewSchedule(buildTiming(), null, buildContext('01-13 07:00'));
    expect(slots[0]).toMatchObject({ key: '2027-01-11#0', status: 'overdue' });
  });

  it('reports a restart date that a late injection covers', () => {
    const context = buildContext('01-13 12:00', {
      logs: [buildSlotLog('2027-01-11#0', '01-13 11:00')],
    });
    const preview = previewSchedule(
      buildTiming({ firstDate: '2027-01-13' }),
      buildSchedule(),
      context,
    );
    expect(preview.coveredDate).toBe('2027-01-13');
  });

  it('reports no covered date where the restart date is planned', () => {
    const timing = buildTiming({ firstDate: '2027-01-15' });
    expect(
      previewSchedule(timing, buildSchedule(), buildContext('01-13 12:00')).coveredDate,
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
