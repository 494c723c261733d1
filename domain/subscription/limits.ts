import { FREE_SCHEDULE_LIMIT, FREE_VIAL_LIMIT } from '../../constants/limits';
import type { LocalDate } from '../../types/fields';
import type { Schedule } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import type { Vial } from '../../types/vial';
import type { LogIndex } from '../logs/logIndex';
import { getScheduleState, type ScheduleStateFields } from '../schedules/timing';
import { listUsableVials } from '../supplies/vials';

export type LimitRecords = {
  schedules: Schedule[];
  vials: Vial[];
  logIndex: LogIndex;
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

export const canAddVial = (
  { vials, logIndex, settings }: LimitRecords,
  today: LocalDate,
): boolean => settings.isPro || listUsableVials(vials, logIndex, today).length < FREE_VIAL_LIMIT;
