import type { Collections } from '../../domain/records/collections';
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
import type { AppState } from '../appState';
import { findById, upsertById } from '../recordLists';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import { assertWithinScheduleLimit } from './scheduleLimit';

type ScheduleChanges = Partial<Pick<Collections, 'schedules' | 'skippedSlots' | 'snoozedSlots'>>;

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

/** Nothing changes where the schedule is gone or deleted. */
function computeScheduleChanges(
  state: AppState,
  scheduleId: string,
  computeChanges: (schedule: Schedule, state: AppState) => ScheduleChanges,
): ScheduleChanges {
  const stored = findById(state.schedules, scheduleId);
  if (!stored || stored.archivedAt) return {};
  return computeChanges(prepareForChange(stored, selectSlotContext(state)), state);
}

/** An edit or a restart. A paused schedule stays paused. */
export const computeTimingChanges = (state: AppState, scheduleId: string, timing: Timing) =>
  computeScheduleChanges(state, scheduleId, (schedule) =>
    computeRevisionChanges(schedule, { timing, active: schedule.active }, state),
  );

/** Undoes a change by storing the record from before it, whatever the free limit. */
export const computeScheduleRestore = (state: AppState, schedule: Schedule) =>
  computeScheduleChanges(state, schedule.id, () => ({
    schedules: upsertById(state.schedules, schedule),
  }));

export function createScheduleActions({ commit, services }: StoreContext) {
  const changeSchedule = (
    scheduleId: string,
    computeChanges: (schedule: Schedule, state: AppState) => ScheduleChanges,
  ) => commit((state) => computeScheduleChanges(state, scheduleId, computeChanges));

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

    updateSchedule: (scheduleId: string, timing: Timing) =>
      commit((state) => computeTimingChanges(state, scheduleId, timing)),

    resumeSchedule: (scheduleId: string, timing: Timing) =>
      changeSchedule(scheduleId, (schedule, state) =>
        computeRevisionChanges(schedule, { timing, active: true }, state),
      ),

    pauseSchedule: (scheduleId: string) => replaceSchedule(scheduleId, pauseSchedule),

    restoreSchedule: (schedule: Schedule) =>
      commit((state) => computeScheduleRestore(state, schedule)),

    deleteSchedule: (scheduleId: string) => replaceSchedule(scheduleId, archiveSchedule),
  };
}
