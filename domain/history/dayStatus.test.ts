import { buildLog, buildSchedule } from '../../dev/sampleData/recordBuilders';
import {
  BERLIN,
  buildContext,
  buildSlotLog,
  type ContextOptions,
  toBerlinTimestamp,
  TWICE_DAILY,
} from '../../tests/helpers/slotFixtures';
import { countLoggedSlots, listDayStatuses } from './dayStatus';
import { getDateRange } from '../time/localTime';

describe('listDayStatuses', () => {
  const MORNING_LOG = buildSlotLog('2027-01-04#0');

  const getStatus = (now: string, options: ContextOptions, filter = {}) =>
    listDayStatuses(
      [buildSchedule(TWICE_DAILY)],
      { firstDate: '2027-01-04', lastDate: '2027-01-04' },
      buildContext(now, options),
      filter,
    )[0]?.status;

  test('a day with one slot logged and one still planned is planned', () => {
    expect(getStatus('01-04 12:00', { logs: [MORNING_LOG] })).toBe('upcoming');
  });

  test('a day with one slot logged and one missed is missed', () => {
    expect(getStatus('01-06 12:00', { logs: [MORNING_LOG] })).toBe('missed');
  });

  test('a day with one slot missed and one overdue is overdue', () => {
    expect(getStatus('01-04 22:00', {})).toBe('overdue');
  });

  test('a day with one slot logged and one skipped is logged', () => {
    const options = { logs: [MORNING_LOG], skippedKeys: ['2027-01-04#1'] };

    expect(getStatus('01-06 12:00', options)).toBe('logged');
  });

  test('a day with every slot skipped is skipped', () => {
    const skippedKeys = ['2027-01-04#0', '2027-01-04#1'];

    expect(getStatus('01-06 12:00', { skippedKeys })).toBe('skipped');
  });

  test('the slots of another compound leave a day unmarked', () => {
    expect(getStatus('01-06 12:00', {}, { compoundId: 'other' })).toBeNull();
  });

  test('a late log marks the local day it was taken, and not the day it was planned', () => {
    const context = buildContext('01-07 12:00', {
      logs: [buildSlotLog('2027-01-04#0', '01-05 00:30')],
    });
    const dates = { firstDate: '2027-01-04', lastDate: '2027-01-05' };

    expect(listDayStatuses([buildSchedule()], dates, context)).toEqual([
      { date: '2027-01-04', status: null, loggedCompoundIds: [] },
      { date: '2027-01-05', status: 'logged', loggedCompoundIds: ['compound-1'] },
    ]);
  });
});

describe('countLoggedSlots', () => {
  const countInJanuary = (options: ContextOptions) =>
    countLoggedSlots(
      [buildSchedule()],
      getDateRange('2027-01-01', '2027-01-31', BERLIN),
      buildContext('01-19 12:00', options),
    );

  test('counts the slots that are due so far as planned', () => {
    const logs = [buildSlotLog('2027-01-04#0')];

    expect(countInJanuary({ logs })).toEqual({ loggedCount: 1, plannedCount: 3 });
  });

  test('does not count a log without a slot', () => {
    const logs = [buildLog({ takenAt: toBerlinTimestamp('01-06 08:00') })];

    expect(countInJanuary({ logs }).loggedCount).toBe(0);
  });
});
