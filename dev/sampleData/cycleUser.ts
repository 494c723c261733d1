import { addDays, getLocalDate } from '../../domain/time/localTime';
import type { Clock } from '../../services/clock';
import { generateRecords } from './generateRecords';
import { buildHormone, buildPeptide } from './recordBuilders';

/** One peptide is in week 3 of 8 and one on a break. Testosterone is due every 12 weeks. */
export function createCycleUser(clock: Clock) {
  const today = getLocalDate(clock.getNowMs(), clock.getTimeZone());
  const buildCycleTiming = (startedDaysAgo: number, reminderTime: string) =>
    ({
      frequency: 'daily',
      intervalHours: 24,
      reminderTime,
      startedDaysAgo,
      weekCycle: { onWeekCount: 8, offWeekCount: 4, startDate: addDays(today, -startedDaysAgo) },
    }) as const;
  return generateRecords(
    [
      {
        compound: buildPeptide({ id: 'bpc', defaultAmount: '250' }),
        timing: buildCycleTiming(17, '08:00'),
      },
      {
        compound: buildPeptide({
          id: 'ipamorelin',
          name: 'Ipamorelin',
          defaultAmount: '200',
          color: 'teal',
        }),
        timing: buildCycleTiming(66, '22:00'),
      },
      {
        compound: buildHormone({ id: 'testosterone', defaultAmount: '200' }),
        timing: {
          frequency: 'long',
          intervalHours: 12 * 168,
          longInterval: { count: 12, unit: 'weeks' },
          countsFromLastLog: true,
          advanceReminderDayCount: 14,
          startedDaysAgo: 220,
        },
      },
    ],
    clock,
  );
}
