import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';

import type { InjectionLog } from '../../../types/injectionLog';
import type { Collections } from '../../records/collections';
import { archiveSchedule } from '../../schedules/scheduleRevision';
import { getLogSlot, getSlotId } from '../../schedules/slots';
import { createSlotContext, dateAfter, type MergeContext } from './derivedChanges';
import { joinSchedules } from './joinSchedules';

/** Where both phones gave one compound a schedule, the one that changed last continues. */
function joinCurrentSchedules(records: Collections, context: MergeContext): Collections {
  const currentSchedules = records.schedules.filter(({ archivedAt }) => !archivedAt);
  const [other, continuing] =
    Object.values(groupBy(sortBy(currentSchedules, ['updatedAt', 'id']), 'compoundId')).find(
      (schedules) => schedules.length > 1,
    ) ?? [];
  if (!other || !continuing) return records;
  return joinCurrentSchedules(joinSchedules(records, { continuing, other }, context), context);
}

/** One phone may have changed the schedule of a compound that the other one deleted. */
function archiveOrphanedSchedules(records: Collections, context: MergeContext) {
  return records.schedules.map((schedule) => {
    const compound = records.compounds.find(({ id }) => id === schedule.compoundId);
    if (schedule.archivedAt || !compound?.archivedAt) return schedule;
    const nowMs = Math.max(Date.parse(compound.archivedAt), Date.parse(schedule.changedAt));
    const slotContext = createSlotContext(records, { ...context, nowMs });
    return dateAfter(archiveSchedule(schedule, slotContext), compound);
  });
}

const isTakenBefore = (first: InjectionLog, second: InjectionLog): boolean =>
  first.takenAt === second.takenAt ? first.id < second.id : first.takenAt < second.takenAt;

/** Of two logs for one slot, the later becomes unscheduled. */
function detachLaterLogs(logs: InjectionLog[]): InjectionLog[] {
  const firstLogsBySlotId = new Map<string, InjectionLog>();
  const laterLogs = new Set<InjectionLog>();
  for (const log of logs) {
    const slot = getLogSlot(log);
    if (!slot) continue;
    const rival = firstLogsBySlotId.get(getSlotId(slot));
    const isFirst = !rival || isTakenBefore(log, rival);
    if (isFirst) firstLogsBySlotId.set(getSlotId(slot), log);
    if (rival) laterLogs.add(isFirst ? rival : log);
  }
  return logs.map((log) =>
    laterLogs.has(log) ? dateAfter({ ...log, scheduleId: null, slotKey: null }) : log,
  );
}

/** Restores the rules that span records, which each side kept and their union may break. */
export function resolveConflicts(records: Collections, context: MergeContext): Collections {
  const joined = joinCurrentSchedules(records, context);
  return {
    ...joined,
    schedules: archiveOrphanedSchedules(joined, context),
    logs: detachLaterLogs(joined.logs),
  };
}
