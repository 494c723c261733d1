import compact from 'lodash/compact';
import unionBy from 'lodash/unionBy';

import { isTooFarInFuture } from '../../domain/schedules/recentLog';
import { getLocalDate, toTimestamp } from '../../domain/time/localTime';
import {
  createLogDiff,
  findLogById,
  findSlotLog,
  type LogDiff,
  updateLogIndex,
} from '../../domain/logs/logIndex';
import type { Collections } from '../../domain/records/collections';
import { diffRecords, joinDiffs } from '../../domain/records/recordDiff';
import type { SlotAnswer } from '../../domain/schedules/slotSelection';
import { findDisplacedLog, findReplacementLog } from '../../domain/schedules/slotRefill';
import { getLogSlot, getSlotId, isSameSlot } from '../../domain/schedules/slots';
import { isVialEmptyAt } from '../../domain/logs/logVial';
import { getStockContext } from '../../domain/supplies/stock';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { InjectionLog, InjectionLogInput } from '../../types/injectionLog';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { findById } from '../recordLists';
import { selectSlotContext } from '../selectors';
import type { StoreContext } from '../storeContext';
import { computeScheduleRestore, computeTimingChanges } from './scheduleActions';
import { carryOverUnconfirmedSlots } from './unconfirmedSlots';

/** A log, with the change that "Count from today" makes to its schedule. */
export type LogSave = { input: InjectionLogInput; restart?: SlotAnswer['restart'] };

type RemovedSlotRecords = Pick<Collections, 'skippedSlots' | 'snoozedSlots'>;

type StepChanges = Partial<Omit<Collections, 'logs'>> & { logDiff?: LogDiff };

type ChangeStep = (state: AppState) => StepChanges;

const NO_LOG_DIFF: LogDiff = { removed: [], added: [] };

/** Checks only what `input` changes, so that a stored log always stays editable. */
function assertCanSave(input: InjectionLogInput, storedLog: InjectionLog | null, state: AppState) {
  const { vialId, takenAt } = input;
  if (takenAt !== storedLog?.takenAt && isTooFarInFuture(Date.parse(takenAt), state.nowMs)) {
    throw new ActionError('futureTime');
  }
  const slot = getLogSlot(input);
  const keepsSlot = isSameSlot(slot, storedLog && getLogSlot(storedLog));
  if (slot && !keepsSlot && findSlotLog(state.logIndex, slot)) {
    throw new ActionError('slotAlreadyLogged');
  }
  const newVial = vialId === storedLog?.vialId ? undefined : findById(state.vials, vialId);
  const takenAtMs = Date.parse(takenAt);
  const time = { takenAtMs, date: getLocalDate(takenAtMs, state.displayTimeZone) };
  if (newVial && isVialEmptyAt(newVial, state.vials, time, getStockContext(state))) {
    throw new ActionError('vialEmpty');
  }
}

/** Of the logs, only `logIndex` follows `logDiff`. No step reads `logs`. */
const applyChanges = (
  state: AppState,
  { logDiff = NO_LOG_DIFF, ...changes }: StepChanges,
): AppState => ({
  ...state,
  ...changes,
  logIndex: updateLogIndex(state.logIndex, logDiff),
});

/** The changes of all `steps` as one. Each step sees the records that the earlier ones leave. */
const combineSteps = (state: AppState, steps: ChangeStep[]) =>
  steps.reduce<StepChanges>((changes, computeChanges) => {
    const stepChanges = computeChanges(applyChanges(state, changes));
    const logDiff = joinDiffs(changes.logDiff ?? NO_LOG_DIFF, stepChanges.logDiff ?? NO_LOG_DIFF);
    return { ...changes, ...stepChanges, logDiff };
  }, {});

export function createLogActions({ commit, services }: StoreContext) {
  const commitLogChanges = (computeChanges: ChangeStep) =>
    commit((state) => {
      const changes = computeChanges(state);
      if (state.settings.unconfirmedSlotIds.length === 0) return changes;
      return {
        ...changes,
        settings: carryOverUnconfirmedSlots(state, applyChanges(state, changes)),
      };
    });

  /** Adds the log, or replaces the one with the same id, so saving twice stores one log. */
  function computeSaveChanges(state: AppState, input: InjectionLogInput): StepChanges {
    const storedLog = findLogById(state.logIndex, input.id);
    assertCanSave(input, storedLog, state);
    const createdAt = storedLog?.createdAt ?? toTimestamp(state.nowMs);
    const timeZone = storedLog ? storedLog.timeZone : services.clock.getTimeZone();
    const log = { ...input, timeZone, createdAt, updatedAt: ZERO_TIMESTAMP };
    return { logDiff: { removed: compact([storedLog]), added: [log] } };
  }

  /** Stores all of `saves` or none. Resolves to the skips and snoozes that their restarts removed. */
  async function saveLogs(saves: LogSave[]): Promise<RemovedSlotRecords> {
    const steps = saves.flatMap(({ input, restart }): ChangeStep[] => [
      (state) => computeSaveChanges(state, input),
      ...(restart
        ? [(state: AppState) => computeTimingChanges(state, restart.schedule.id, restart.timing)]
        : []),
    ]);
    let editFlags: boolean[] = [];
    let removedRecords: RemovedSlotRecords = { skippedSlots: [], snoozedSlots: [] };
    await commitLogChanges((state) => {
      editFlags = saves.map(({ input }) => findLogById(state.logIndex, input.id) !== null);
      const changes = combineSteps(state, steps);
      const { skippedSlots, snoozedSlots } = { ...state, ...changes };
      removedRecords = {
        skippedSlots: diffRecords(state.skippedSlots, skippedSlots).removed,
        snoozedSlots: diffRecords(state.snoozedSlots, snoozedSlots).removed,
      };
      return changes;
    });
    editFlags.forEach((isEdit) => services.telemetry.track('log_saved', { isEdit }));
    return removedRecords;
  }

  /** Reverts all of `saves` or none. */
  function undoNewLogs(saves: LogSave[], removedRecords: RemovedSlotRecords): Promise<void> {
    const steps = saves.flatMap(({ input, restart }): ChangeStep[] => [
      ...(restart ? [(state: AppState) => computeScheduleRestore(state, restart.schedule)] : []),
      ({ logIndex }) => ({ logDiff: createLogDiff(logIndex, [], [input.id]) }),
    ]);
    return commitLogChanges((state) => ({
      ...combineSteps(state, steps),
      skippedSlots: unionBy(state.skippedSlots, removedRecords.skippedSlots, getSlotId),
      snoozedSlots: unionBy(state.snoozedSlots, removedRecords.snoozedSlots, getSlotId),
    }));
  }

  const deleteLog = (logId: string) =>
    commitLogChanges((state) => {
      const replacementLog = findReplacementLog(logId, state.schedules, selectSlotContext(state));
      return { logDiff: createLogDiff(state.logIndex, compact([replacementLog]), [logId]) };
    });

  /** Undoes a deletion or an edit. Unlike a new log, it may be in the future or of an empty vial. */
  const restoreLog = (log: InjectionLog) =>
    commitLogChanges((state) => {
      const displacedLog = findDisplacedLog(log, state);
      return { logDiff: createLogDiff(state.logIndex, compact([log, displacedLog])) };
    });

  return {
    saveLogs,
    undoNewLogs,
    deleteLog,
    restoreLog,
  };
}
