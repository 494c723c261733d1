import sortedIndexBy from 'lodash/sortedIndexBy';

import type { InjectionLog } from '../types/injectionLog';
import type { SlotReference, TimeRange } from '../types/slot';
import { toTimestamp } from './localTime';

type LogGroups = ReadonlyMap<string, readonly InjectionLog[]>;
type GroupField = 'compoundId' | 'siteId' | 'vialId' | 'scheduleId';
type SortField = 'takenAt' | 'slotKey';

/** The logs arranged so that no screen has to scan all of them. Lists are oldest first. */
export type LogIndex = {
  all: readonly InjectionLog[];
  byCompoundId: LogGroups;
  bySiteId: LogGroups;
  byVialId: LogGroups;
  /** Ordered by `slotKey`. */
  byScheduleId: LogGroups;
};

const NO_LOGS: readonly InjectionLog[] = [];

function compareText(first: string, second: string): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

/** A total order, so that an edit or a restart never reorders logs with the same `field`. */
const createComparator = (field: SortField) => (first: InjectionLog, second: InjectionLog) =>
  compareText(first[field] ?? '', second[field] ?? '') ||
  compareText(first.createdAt, second.createdAt) ||
  compareText(first.id, second.id);

/** The index of the first log whose `field` is not below `value`. */
const findLowerBound = (logs: readonly InjectionLog[], field: SortField, value: string): number =>
  sortedIndexBy<Partial<InjectionLog>>(logs, { [field]: value }, (log) => log[field] ?? '');

function groupLogs(logs: InjectionLog[], field: GroupField): Map<string, InjectionLog[]> {
  const groups = new Map<string, InjectionLog[]>();
  for (const log of logs) {
    const id = log[field];
    if (id === null) continue;
    const group = groups.get(id);
    if (group) group.push(log);
    else groups.set(id, [log]);
  }
  return groups;
}

export function createLogIndex(logs: readonly InjectionLog[]): LogIndex {
  const all = [...logs].sort(createComparator('takenAt'));
  const byScheduleId = groupLogs(all, 'scheduleId');
  byScheduleId.forEach((group) => group.sort(createComparator('slotKey')));
  return {
    all,
    byCompoundId: groupLogs(all, 'compoundId'),
    bySiteId: groupLogs(all, 'siteId'),
    byVialId: groupLogs(all, 'vialId'),
    byScheduleId,
  };
}

export const getLogGroup = (groups: LogGroups, id: string): readonly InjectionLog[] =>
  groups.get(id) ?? NO_LOGS;

export const findLatestLog = (groups: LogGroups, id: string): InjectionLog | null =>
  getLogGroup(groups, id).at(-1) ?? null;

function editLists(
  index: LogIndex,
  log: InjectionLog,
  editList: (logs: InjectionLog[], sortField: SortField) => void,
): LogIndex {
  const editCopy = (logs: readonly InjectionLog[], sortField: SortField) => {
    const copy = logs.slice();
    editList(copy, sortField);
    return copy;
  };
  const editGroup = (groups: LogGroups, id: string | null, sortField: SortField) => {
    if (id === null) return groups;
    const group = editCopy(getLogGroup(groups, id), sortField);
    const nextGroups = new Map(groups).set(id, group);
    if (group.length === 0) nextGroups.delete(id);
    return nextGroups;
  };
  return {
    all: editCopy(index.all, 'takenAt'),
    byCompoundId: editGroup(index.byCompoundId, log.compoundId, 'takenAt'),
    bySiteId: editGroup(index.bySiteId, log.siteId, 'takenAt'),
    byVialId: editGroup(index.byVialId, log.vialId, 'takenAt'),
    byScheduleId: editGroup(index.byScheduleId, log.scheduleId, 'slotKey'),
  };
}

export const addToLogIndex = (index: LogIndex, log: InjectionLog): LogIndex =>
  editLists(index, log, (logs, sortField) => {
    const compareLogs = createComparator(sortField);
    logs.splice(logs.findLastIndex((other) => compareLogs(other, log) <= 0) + 1, 0, log);
  });

/** Removes nothing unless `log` is the object that the index holds. */
export const removeFromLogIndex = (index: LogIndex, log: InjectionLog): LogIndex =>
  editLists(index, log, (logs) => {
    const logPosition = logs.lastIndexOf(log);
    if (logPosition >= 0) logs.splice(logPosition, 1);
  });

export const findLogById = (index: LogIndex, logId: string): InjectionLog | null =>
  index.all.findLast((log) => log.id === logId) ?? null;

export function findSlotLog(index: LogIndex, slot: SlotReference): InjectionLog | null {
  const logs = getLogGroup(index.byScheduleId, slot.scheduleId);
  const log = logs[findLowerBound(logs, 'slotKey', slot.slotKey)];
  return log?.slotKey === slot.slotKey ? log : null;
}

/** `logs` must be ordered by `takenAt`. */
export const countLogsBefore = (logs: readonly InjectionLog[], instantMs: number): number =>
  findLowerBound(logs, 'takenAt', toTimestamp(instantMs));

/** `logs` must be ordered by `takenAt`. */
export const sliceLogs = (logs: readonly InjectionLog[], range: TimeRange): InjectionLog[] =>
  logs.slice(countLogsBefore(logs, range.fromMs), countLogsBefore(logs, range.toMs));
