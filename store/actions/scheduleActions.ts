import { listRetainedSnoozes } from '../../domain/reminders/reminderTime';
import {
  archiveSchedule,
  pauseSchedule,
  reviseSchedule,
  startSchedule,
} from '../../domain/schedules/scheduleRevision';
import type { SlotContext } from '../../domain/schedules/slotStatus';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import type { Schedule, Timing } from '../../types/schedule';
import { findById, upsertById } from '../recordLists';
import { selectScheduleTimeZone, selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';

export function createScheduleActions({ commit, services }: StoreContext) {
  /** Also drops the snoozes of the slots that the change replaces. */
  const changeSchedule = (
    scheduleId: string,
    computeSchedule: (schedule: Schedule, context: SlotContext) => Schedule,
  ) =>
    commit((state) => {
      const stored = findById(state.schedules, scheduleId);
      if (!stored || stored.archivedAt) return {};
      const schedule = computeSchedule(stored, selectSlotContext(state));
      const change = { before: stored, after: schedule };
      return {
        snoozedSlots: listRetainedSnoozes(
          state.snoozedSlots,
          change,
          selectScheduleTimeZone(state),
        ),
        schedules: upsertById(state.schedules, schedule),
      };
    });

  return {
    addSchedule: (compoundId: string, timing: Timing) =>
      commit((state) => {
        const { schedules } = state;
        if (findCurrentSchedule(schedules, compoundId)) return {};
        const ids = { id: services.generateId(), compoundId };
        return { schedules: [...schedules, startSchedule(ids, timing, selectSlotContext(state))] };
      }),

    /** An edit or a restart. A paused schedule stays paused. */
    updateSchedule: (scheduleId: string, timing: Timing) =>
      changeSchedule(scheduleId, (schedule, context) =>
        reviseSchedule(schedule, { timing, active: schedule.active }, context),
      ),

    resumeSchedule: (scheduleId: string, timing: Timing) =>
      changeSchedule(scheduleId, (schedule, context) =>
        reviseSchedule(schedule, { timing, active: true }, context),
      ),

    pauseSchedule: (scheduleId: string) => changeSchedule(scheduleId, pauseSchedule),

    /** Undoes a pause by storing the record from before it. */
    restoreSchedule: (schedule: Schedule) => changeSchedule(schedule.id, () => schedule),

    deleteSchedule: (scheduleId: string) => changeSchedule(scheduleId, archiveSchedule),
  };
}
