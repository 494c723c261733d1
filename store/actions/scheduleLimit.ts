import { getScheduleState } from '../../domain/schedules/timing';
import { canAddSchedule, canResumeSchedule } from '../../domain/subscription/limits';
import type { Schedule } from '../../types/schedule';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { findById } from '../recordLists';
import { selectToday } from '../selectors';

/** Throws if storing `schedule` would make it active over the free limit. */
export function assertWithinScheduleLimit(schedule: Schedule, state: AppState): void {
  const today = selectToday(state);
  const isActive = (candidate: Schedule) => getScheduleState(candidate, today) === 'active';
  const stored = findById(state.schedules, schedule.id);
  if (!isActive(schedule) || (stored && isActive(stored))) return;
  const isAllowed = stored ? canResumeSchedule(stored, state, today) : canAddSchedule(state, today);
  if (!isAllowed) throw new ActionError('scheduleLimit');
}
