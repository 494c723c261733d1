import { getLocalDate, toTimestamp } from '../../domain/time/localTime';
import { findLogById, findSlotLog } from '../../domain/logs/logIndex';
import { isTooFarInFuture } from '../../domain/schedules/slotMatching';
import { getLogSlot, isSameSlot } from '../../domain/schedules/slots';
import { isVialEmptyAt } from '../../domain/logs/logVial';
import { getStockContext } from '../../domain/supplies/stock';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { InjectionLog, InjectionLogInput } from '../../types/injectionLog';
import { ActionError } from '../actionError';
import type { AppState } from '../appState';
import { findById, removeById, updateById, upsertById } from '../recordLists';
import type { StoreContext } from '../storeContext';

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

export function createLogActions({ commit, services }: StoreContext) {
  /** Adds the log, or replaces the one with the same id, so saving twice stores one log. */
  async function saveLog(input: InjectionLogInput): Promise<void> {
    let isEdit = false;
    await commit((state) => {
      const storedLog = findLogById(state.logIndex, input.id);
      assertCanSave(input, storedLog, state);
      isEdit = storedLog !== null;
      const createdAt = storedLog?.createdAt ?? toTimestamp(state.nowMs);
      const timeZone = storedLog ? storedLog.timeZone : services.clock.getTimeZone();
      const log = { ...input, timeZone, createdAt, updatedAt: ZERO_TIMESTAMP };
      return {
        logs: storedLog ? updateById(state.logs, log.id, () => log) : state.logs.concat(log),
      };
    });
    services.telemetry.track('log_saved', { isEdit });
  }

  const deleteLog = (logId: string) => commit(({ logs }) => ({ logs: removeById(logs, logId) }));

  /** Undoes a deletion or an edit. Unlike a new log, it may be in the future or of an empty vial. */
  const restoreLog = (log: InjectionLog) =>
    commit((state) => {
      const { scheduleId = null, slotKey = null } = findLogById(state.logIndex, log.id) ?? {};
      assertCanSave(log, { ...log, scheduleId, slotKey }, state);
      return { logs: upsertById(state.logs, log) };
    });

  return { saveLog, deleteLog, restoreLog };
}
