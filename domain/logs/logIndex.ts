import sortedIndexBy from 'lodash/sortedIndexBy';

import type { InjectionLog } from '../../types/injectionLog';
import type { SlotReference } from '../../types/slot';
import type { RecordDiff } from '../records/recordDiff';
import type { LogGroup } from './logGroup';

type LogGroups = ReadonlyMap<string, LogGroup>;
type GroupField = 'compoundId' | 'siteId' | 'vialId' | 'scheduleId';
type Comparator<Item> = (first: Item, second: Item) => number;
type LogComparator = Comparator<InjectionLog>;
type Times = Pick<InjectionLog, 'takenAt' | 'createdAt'>;

/** The logs as sorted arrays, so that a screen finds its logs by binary search. */
export type LogIndex = {
  all: LogGroup;
  byCompoundId: LogGroups;
  bySiteId: LogGroups;
  byVialId: LogGroups;
  /** Ordered by `slotKey`, so the queries by time do not apply to these groups. */
  byScheduleId: LogGroups;
};

const NO_LOGS: LogGroup = [];
/** Each single update copies its groups, so a larger diff builds the index again. */
const MAX_SINGLE_UPDATE_COUNT = 20;

const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Logs taken at the same time keep the order in which they were created. */
const compareTimes: Comparator<Times> = (first, second) =>
  compareText(first.takenAt, second.takenAt) || compareText(first.createdAt, second.createdAt);

const compareSlotKeys: LogComparator = (first, second) =>
  compareText(first.slotKey ?? '', second.slotKey ?? '');

/** Stored logs are usually in order, and Hermes's sort is no faster on sorted input. */
function sortLogs<Item>(logs: readonly Item[], compare: Comparator<Item>): readonly Item[] {
  const isSorted = logs.every((log, index) => compare(logs[index - 1] ?? log, log) <= 0);
  return isSorted ? logs : [...logs].sort(compare);
}

/** Logs, measurements or notes, oldest first. */
export const sortByTime = <Item extends Times>(records: readonly Item[]): readonly Item[] =>
  sortLogs<Item>(records, compareTimes);

function groupLogs(logs: LogGroup, field: GroupField): Map<string, InjectionLog[]> {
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
  const all = sortByTime(logs);
  const scheduleGroups = [...groupLogs(all, 'scheduleId')];
  return {
    all,
    byCompoundId: groupLogs(all, 'compoundId'),
    bySiteId: groupLogs(all, 'siteId'),
    byVialId: groupLogs(all, 'vialId'),
    byScheduleId: new Map(
      scheduleGroups.map(([id, group]) => [id, sortLogs(group, compareSlotKeys)]),
    ),
  };
}

export const getLogGroup = (groups: LogGroups, id: string): LogGroup => groups.get(id) ?? NO_LOGS;

/** Replaces each group that `log` belongs to. A group that becomes empty is removed. */
function updateGroupsOfLog(
  index: LogIndex,
  log: InjectionLog,
  updateGroup: (group: LogGroup, compare: LogComparator) => LogGroup,
): LogIndex {
  function updateGroups(groups: LogGroups, id: string | null, compare: LogComparator): LogGroups {
    if (id === null) return groups;
    const group = updateGroup(getLogGroup(groups, id), compare);
    const nextGroups = new Map(groups).set(id, group);
    if (group.length === 0) nextGroups.delete(id);
    return nextGroups;
  }
  return {
    all: updateGroup(index.all, compareTimes),
    byCompoundId: updateGroups(index.byCompoundId, log.compoundId, compareTimes),
    bySiteId: updateGroups(index.bySiteId, log.siteId, compareTimes),
    byVialId: updateGroups(index.byVialId, log.vialId, compareTimes),
    byScheduleId: updateGroups(index.byScheduleId, log.scheduleId, compareSlotKeys),
  };
}

export const insertLog = (index: LogIndex, log: InjectionLog): LogIndex =>
  updateGroupsOfLog(index, log, (group, compare) => {
    const insertIndex = group.findLastIndex((other) => compare(other, log) <= 0) + 1;
    return group.slice(0, insertIndex).concat(log, group.slice(insertIndex));
  });

const removeLog = (index: LogIndex, log: InjectionLog): LogIndex =>
  updateGroupsOfLog(index, log, (group) => {
    const logIndex = group.lastIndexOf(log);
    return group.slice(0, logIndex).concat(group.slice(logIndex + 1));
  });

/** The index of `logs`, given the `index` of the logs before `diff`. */
export function updateLogIndex(
  index: LogIndex,
  logs: readonly InjectionLog[],
  { removed, added }: RecordDiff<InjectionLog>,
): LogIndex {
  if (removed.length + added.length > MAX_SINGLE_UPDATE_COUNT) return createLogIndex(logs);
  return added.reduce(insertLog, removed.reduce(removeLog, index));
}

export const findLogById = (index: LogIndex, logId: string): InjectionLog | null =>
  index.all.findLast(({ id }) => id === logId) ?? null;

export function removeFromLogIndex(index: LogIndex, logId: string): LogIndex {
  const log = findLogById(index, logId);
  return log ? removeLog(index, log) : index;
}

export const findLatestLog = (groups: LogGroups, id: string): InjectionLog | null =>
  getLogGroup(groups, id).at(-1) ?? null;

export function findSlotLog(index: LogIndex, { scheduleId, slotKey }: SlotReference) {
  const group = getLogGroup(index.byScheduleId, scheduleId);
  const getKey = (log: Pick<InjectionLog, 'slotKey'>) => log.slotKey ?? '';
  const log = group[sortedIndexBy(group, { slotKey }, getKey)];
  return log?.slotKey === slotKey ? log : null;
}
