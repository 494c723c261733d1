import { FREE_SCHEDULE_LIMIT, FREE_VIAL_LIMIT } from '../../constants/limits';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { Vial } from '../../types/vial';
import { type LogDiff, updateLogIndex } from '../logs/logIndex';
import { getScheduleState, type ScheduleStateFields } from '../schedules/timing';
import type { StockContext } from '../supplies/stock';
import { listUsableVials } from '../supplies/vials';

type LimitRecords = {
  schedules: Schedule[];
  vials: Vial[];
  settings: Pick<Settings, 'isPro' | 'proEndedAt'>;
};

export const countActiveSchedules = (schedules: ScheduleStateFields[], today: LocalDate): number =>
  schedules.filter((schedule) => getScheduleState(schedule, today) === 'active').length;

export const canAddSchedule = ({ schedules, settings }: LimitRecords, today: LocalDate): boolean =>
  settings.isPro || countActiveSchedules(schedules, today) < FREE_SCHEDULE_LIMIT;

/** A schedule that existed when Pro ended can always be resumed: a lapse locks nothing. */
export function canResumeSchedule(schedule: Schedule, records: LimitRecords, today: LocalDate) {
  const { proEndedAt } = records.settings;
  return (
    (proEndedAt !== null && schedule.createdAt <= proEndedAt) || canAddSchedule(records, today)
  );
}

const countUsableVials = (vials: Vial[], context: StockContext): number =>
  listUsableVials(vials, context).length;

export const canAddVial = ({ vials, settings }: LimitRecords, context: StockContext): boolean =>
  settings.isPro || countUsableVials(vials, context) < FREE_VIAL_LIMIT;

/** Only a change that puts a further vial in use can exceed the limit, so a lapse locks nothing. */
export function exceedsVialLimit(
  { vials, settings }: LimitRecords,
  next: { vials: Vial[]; logDiff?: LogDiff },
  context: StockContext,
): boolean {
  if (settings.isPro) return false;
  const logIndex = next.logDiff ? updateLogIndex(context.logIndex, next.logDiff) : context.logIndex;
  const nextCount = countUsableVials(next.vials, { ...context, logIndex });
  return nextCount > Math.max(FREE_VIAL_LIMIT, countUsableVials(vials, context));
}
