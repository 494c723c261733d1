import { listRetainedSnoozes } from '../../domain/reminders/reminderTime';
import { prepareForChange } from '../../domain/schedules/clockChange';
import {
  archiveSchedule,
  isSkipReplaced,
  pauseSchedule,
  reviseSchedule,
  type ScheduleChange,
  startSchedule,
} from '../../domain/schedules/scheduleRevision';
import type { SlotContext } from '../../domain/schedules/slotStatus';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import type { Schedule, Timing } from '../../types/schedule';
import type { AppState, RecordChanges } from '../appState';
import { findById, upsertById } from '../recordLists';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import { assertWithinScheduleLimit } from './scheduleLimit';

/** Also drops the snoozes and skips of the slots that the change replaces. */
function computeRevisionChanges(before: Schedule, change: ScheduleChange, state: AppState) {
  const context = selectSlotContext(state);
  const after = reviseSchedule(before, change, context);
  assertWithinScheduleLimit(after, state);
  return {
    schedules: upsertById(state.schedules, after),
    snoozedSlots: listRetainedSnoozes(state.snoozedSlots, { before, after }, context),
    skippedSlots: state.skippedSlots.filter((skip) => !isSkipReplaced(skip, { before, after })),
  };
}

export function createScheduleActions({ commit, services }: StoreContext) {
  const changeSchedule = (
    scheduleId: string,
    computeChanges: (schedule: Schedule, state: AppState) => RecordChanges,
  ) =>
    commit((state) => {
      const stored = findById(state.schedules, scheduleId);
      if (!stored || stored.archivedAt) return {};
      return computeChanges(prepareForChange(stored, selectSlotContext(state)), state);
    });

  /** Leaves the snoozes and skips as they are, so that undoing a pause brings them back. */
  const replaceSchedule = (
    scheduleId: string,
    computeSchedule: (schedule: Schedule, context: SlotContext) => Schedule,
  ) =>
    changeSchedule(scheduleId, (schedule, state) => ({
      schedules: upsertById(state.schedules, computeSchedule(schedule, selectSlotContext(state))),
    }));

  return {
    addSchedule: (compoundId: string, timing: Timing) =>
      commit((state) => {
        const { schedules } = state;
        if (findCurrentSchedule(schedules, compoundId)) return {};
        const ids = { id: services.generateId(), compoundId };
        const schedule = startSchedule(ids, timing, selectSlotContext(state));
        assertWithinScheduleLimit(schedule, state);
        return { schedules: [...schedules, schedule] };
      }),

    /** An edit or a restart. A paused schedule stays paused. */
    updateSchedule: (scheduleId: string, timing: Timing) =>
      changeSchedule(scheduleId, (schedule, state) =>
        computeRevisionChanges(schedule, { timing, active: schedule.active }, state),
      ),

    resumeSchedule: (scheduleId: string, timing: Timing) =>
      changeSchedule(scheduleId, (schedule, state) =>
        computeRevisionChanges(schedule, { timing, active: true }, state),
      ),

    pauseSchedule: (scheduleId: string) => replaceSchedule(scheduleId, pauseSchedule),

    /** Undoes a change by storing the record from before it, whatever the free limit. */
    restoreSchedule: (schedule: Schedule) => replaceSchedule(schedule.id, () => schedule),

    deleteSchedule: (scheduleId: string) => replaceSchedule(scheduleId, archiveSchedule),
  };
}
