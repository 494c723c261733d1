import groupBy from 'lodash/groupBy';

import { DAY_MS, HOUR_MS } from '../../../constants/time';
import type { InjectionLog } from '../../../types/injectionLog';
import type { Schedule } from '../../../types/schedule';
import type { TrackedSlot } from '../../../types/slot';
import { insertLog } from '../../logs/logIndex';
import { getLogDate } from '../../logs/logTimeZone';
import { matchLogToSlots } from '../../schedules/slotMatching';
import { getSlotDate, listRevisions, toSlotReference } from '../../schedules/slots';
import type { SlotContext } from '../../schedules/slotStatus';

const getDistanceMs = (log: InjectionLog, slot: TrackedSlot): number =>
  Math.abs(Date.parse(log.takenAt) - slot.dueAtMs);

/**
 * The slot that the log form would give `log`. Where the form would ask, the answer is one that
 * fills a slot, because an unfilled one would prompt the same injection again.
 */
function findSlotToFill(
  { log, nextLog }: { log: InjectionLog; nextLog: InjectionLog | undefined },
  schedules: Schedule[],
  context: SlotContext,
): TrackedSlot | undefined {
  const takenAtMs = Date.parse(log.takenAt);
  const request = { schedules, takenAtMs, openedSlot: null, editedLog: null };
  const { slotsInRange, candidateSlots } = matchLogToSlots(request, context);
  const date = getLogDate(log, context.displayTimeZone);
  const slotOfDate = candidateSlots.find(({ key }) => getSlotDate(key) === date);
  if (slotOfDate && !log.isTimeKnown) return slotOfDate;

  // A log without a time may be half a day off, which matters only in a short gap.
  const slots = slotsInRange.filter(({ gapMs }) => log.isTimeKnown || gapMs > 2 * DAY_MS);
  const dueSlot = slots.findLast(({ dueAtMs }) => dueAtMs <= takenAtMs);
  const upcomingSlot = slots.find(({ dueAtMs }) => dueAtMs > takenAtMs);
  if (!upcomingSlot) return dueSlot;

  const distanceMs = getDistanceMs(log, upcomingSlot);
  if (nextLog && getDistanceMs(nextLog, upcomingSlot) < distanceMs) return dueSlot;
  const isClearlyEarly = upcomingSlot === slotOfDate || distanceMs <= upcomingSlot.gapMs / 4;
  return isClearlyEarly ? upcomingSlot : (dueSlot ?? upcomingSlot);
}

/** No slot of `schedules` is in range of a log taken before this instant. */
function getEarliestMatchMs(schedules: Schedule[]): number {
  const startDates = schedules.flatMap(({ createdAt, anchorDate }) => [createdAt, anchorDate]);
  const intervalsHours = schedules.flatMap(listRevisions).map(({ intervalHours }) => intervalHours);
  return Math.min(...startDates.map(Date.parse)) - 2 * Math.max(...intervalsHours) * HOUR_MS;
}

/** Matches one compound's `logs` in turn, since a filled slot can move the later ones. */
function listFillingLogs(logs: InjectionLog[], schedules: Schedule[], context: SlotContext) {
  const fromMs = getEarliestMatchMs(schedules);
  const recentLogs = logs.filter(({ takenAt }) => Date.parse(takenAt) >= fromMs);
  let { logIndex } = context;
  return recentLogs.flatMap((log, index) => {
    const nextLog = recentLogs[index + 1];
    const slot = findSlotToFill({ log, nextLog }, schedules, { ...context, logIndex });
    if (!slot) return [];
    const fillingLog = { ...log, ...toSlotReference(slot) };
    logIndex = insertLog(logIndex, fillingLog);
    return fillingLog;
  });
}

/** `logs` must be in order of time. Those with no slot in range stay unscheduled. */
export function fillSlots(logs: InjectionLog[], schedules: Schedule[], context: SlotContext) {
  const logsByCompoundId = groupBy(logs, 'compoundId');
  const fillingLogs = Object.entries(groupBy(schedules, 'compoundId')).flatMap(
    ([compoundId, ownSchedules]) =>
      listFillingLogs(logsByCompoundId[compoundId] ?? [], ownSchedules, context),
  );
  const fillingLogsById = new Map(fillingLogs.map((log) => [log.id, log]));
  return logs.map((log) => fillingLogsById.get(log.id) ?? log);
}
