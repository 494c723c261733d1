import compact from 'lodash/compact';

import { DAYS_PER_WEEK } from '../../constants/time';
import type { RoutineDuration } from '../../domain/history/routineProgress';
import { getLogGroup } from '../../domain/logs/logIndex';
import { listPendingSlots } from '../../domain/schedules/slotStatus';
import { getScheduleState } from '../../domain/schedules/timing';
import { countDaysBetween, getLocalDate, getToday } from '../../domain/time/localTime';
import { useFormatter } from '../../hooks/useFormatter';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { TrackedSlot } from '../../types/slot';
import { formatRoutineDuration } from '../../utils/format/routineText';

type Statistic = { value: string; caption: string; isOverdue?: boolean };

export type StatisticsSource = {
  compoundId: string;
  schedule: Schedule | null;
  duration: RoutineDuration | null;
};

/** How long a routine has run, its number of logs, and its next injection. */
export function useRoutineStatistics({ compoundId, schedule, duration }: StatisticsSource) {
  const formatter = useFormatter();
  const { t, formatDate, formatNearbyDate, formatRelativeDate, formatTimeOf } = formatter;
  const context = useSlotContext();
  const today = getToday(context);
  const logCount = getLogGroup(context.logIndex.byCompoundId, compoundId).length;

  function formatSlotDate(date: LocalDate): string {
    const dayCount = countDaysBetween(today, date);
    return dayCount > 1 && dayCount < DAYS_PER_WEEK
      ? formatDate(date, 'shortWeekday')
      : formatRelativeDate(date, today, { style: 'dayMonth' });
  }

  function describeDuration(span: RoutineDuration): Statistic {
    const date = formatNearbyDate(span.lastDate ?? span.firstDate, today, 'dayMonth');
    return {
      value: formatRoutineDuration(span, formatter),
      caption: t(span.lastDate ? 'routines.card.endsOn' : 'routinePage.since', { date }),
    };
  }

  function describeSlot({ status, dueAtMs }: TrackedSlot): Statistic {
    const isOverdue = status === 'overdue';
    const timeKey = dueAtMs > context.nowMs ? 'next' : 'planned';
    return {
      value: formatSlotDate(getLocalDate(dueAtMs, context.displayTimeZone)),
      caption: t(`routinePage.${isOverdue ? 'overdue' : timeKey}`, { time: formatTimeOf(dueAtMs) }),
      isOverdue,
    };
  }

  function describeSchedule(currentSchedule: Schedule): Statistic {
    const [slot] = listPendingSlots(currentSchedule, 1, context);
    if (slot) return describeSlot(slot);
    const isPaused = getScheduleState(currentSchedule, today) === 'paused';
    return {
      value: t(isPaused ? 'routines.card.paused' : 'routines.card.ended'),
      caption: t('routinePage.noReminders'),
    };
  }

  return compact<Statistic>([
    duration && describeDuration(duration),
    { value: String(logCount), caption: t('routinePage.entries', { count: logCount }) },
    schedule && describeSchedule(schedule),
  ]);
}
