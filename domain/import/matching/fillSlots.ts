import groupBy from 'lodash/groupBy';

import { DAY_MS } from '../../../constants/time';
import type { InjectionLog } from '../../../types/injectionLog';
import type { Schedule } from '../../../types/schedule';
import type { TrackedSlot } from '../../../types/slot';
import { listLogs } from '../../logs/logGroup';
import { insertLog } from '../../logs/logIndex';
import { getLogDate } from '../../logs/logTimeZone';
import { ON_TIME_TOLERANCE_MS } from '../../schedules/slotMatching';
import { getSlotDate, listRevisions, toSlotReference } from '../../schedules/slots';
import { isOpen, isPending, listTrackedSlots, type SlotContext } from '../../schedules/slotStatus';

/** `log` is already known to lie within half a gap of `slot`. */
function belongsToSlot(log: InjectionLog, slot: TrackedSlot, timeZone: string): boolean {
  const isOnItsDay = slot.gapMs >= DAY_MS && getLogDate(log, timeZone) === getSlotDate(slot.key);
  const isOnTimeOrLate = Date.parse(log.takenAt) >= slot.dueAtMs - ON_TIME_TOLERANCE_MS;
  // A log without a time may be half a day off, which matters only in a short gap.
  return isOnItsDay || (isOnTimeOrLate && (log.isTimeKnown || slot.gapMs > 2 * DAY_MS));
}

/** The logs that plainly belong to a slot due from `fromMs` on, each with that slot filled in. */
function listFillingLogs(
  logs: InjectionLog[],
  schedules: Schedule[],
  fromMs: number,
  context: SlotContext,
): InjectionLog[] {
  const fillingLogs: InjectionLog[] = [];
  for (const slot of listTrackedSlots(
    schedules,
    { fromMs, toMs: context.nowMs + DAY_MS },
    context,
  )) {
    if (slot.log || !(isPending(slot) || slot.status === 'missed')) continue;
    const { dueAtMs, gapMs } = slot;
    const [log, otherLog] = listLogs(logs, {
      fromMs: dueAtMs - gapMs / 2,
      toMs: dueAtMs + gapMs / 2,
    });
    if (log && !otherLog && belongsToSlot(log, slot, context.displayTimeZone)) {
      fillingLogs.push({ ...log, ...toSlotReference(slot) });
    } else if (isOpen(slot)) {
      // Filling the slot after an open one would turn that one into a miss.
      break;
    }
  }
  return fillingLogs;
}

/** Where a schedule counts from the last log, each filled slot moves the later ones. */
function listCountedLogs(
  logs: InjectionLog[],
  schedules: Schedule[],
  fromMs: number,
  context: SlotContext,
): InjectionLog[] {
  const countedLogs: InjectionLog[] = [];
  let { logIndex } = context;
  let [log] = listFillingLogs(logs, schedules, fromMs, context);
  while (log) {
    countedLogs.push(log);
    logIndex = insertLog(logIndex, log);
    const takenAtMs = Date.parse(log.takenAt);
    const laterLogs = listLogs(logs, { fromMs: takenAtMs + 1, toMs: context.nowMs + DAY_MS });
    [log] = listFillingLogs(laterLogs, schedules, takenAtMs, { ...context, logIndex });
  }
  return countedLogs;
}

function fillCompoundSlots(logs: InjectionLog[], schedules: Schedule[], context: SlotContext) {
  const startDates = schedules.flatMap(({ createdAt, anchorDate }) => [createdAt, anchorDate]);
  const fromMs = Math.min(...startDates.map(Date.parse)) - DAY_MS;
  const isCounted = schedules
    .flatMap(listRevisions)
    .some(({ countsFromLastLog }) => countsFromLastLog);
  return (isCounted ? listCountedLogs : listFillingLogs)(logs, schedules, fromMs, context);
}

/** `logs` must be in order of time. Those that do not plainly belong to a slot stay unscheduled. */
export function fillSlots(logs: InjectionLog[], schedules: Schedule[], context: SlotContext) {
  const logsByCompoundId = groupBy(logs, 'compoundId');
  const fillingLogs = Object.entries(groupBy(schedules, 'compoundId')).flatMap(
    ([compoundId, ownSchedules]) => {
      const ownLogs = logsByCompoundId[compoundId];
      return ownLogs ? fillCompoundSlots(ownLogs, ownSchedules, context) : [];
    },
  );
  const fillingLogsById = new Map(fillingLogs.map((log) => [log.id, log]));
  return logs.map((log) => fillingLogsById.get(log.id) ?? log);
}
