import type { InjectionLog } from '../../types/injectionLog';
import type { Schedule } from '../../types/schedule';
import { listLogs } from '../logs/logGroup';
import { findLogById, findSlotLog, getLogGroup } from '../logs/logIndex';
import { ON_TIME_TOLERANCE_MS } from './slotMatching';
import { getLogSlot } from './slots';
import { findTrackedSlot, type SlotContext } from './slotStatus';

/**
 * The first unscheduled log that would have counted for the slot of `logId`, now counting for it.
 * Without it, deleting the first of two logs of one injection would prompt that injection again.
 */
export function findReplacementLog(
  logId: string,
  schedules: Schedule[],
  context: SlotContext,
): InjectionLog | null {
  const deletedLog = findLogById(context.logIndex, logId);
  const reference = deletedLog && getLogSlot(deletedLog);
  const slot = reference && findTrackedSlot(schedules, reference, context);
  if (!slot) return null;
  const range = { fromMs: slot.dueAtMs - ON_TIME_TOLERANCE_MS, toMs: slot.closesAtMs };
  const logs = listLogs(getLogGroup(context.logIndex.byCompoundId, slot.compoundId), range);
  const log = logs.find(({ slotKey }) => slotKey === null);
  return log ? { ...log, ...reference } : null;
}

/** The other log that counts for the slot of `restoredLog`, now unscheduled. */
export function findDisplacedLog(
  restoredLog: InjectionLog,
  { logIndex }: Pick<SlotContext, 'logIndex'>,
): InjectionLog | null {
  const slot = getLogSlot(restoredLog);
  const log = slot && findSlotLog(logIndex, slot);
  return log && log.id !== restoredLog.id ? { ...log, scheduleId: null, slotKey: null } : null;
}
