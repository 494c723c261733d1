import type { InjectionLog } from '../../types/injectionLog';
import type { SlotReference } from '../../types/slot';
import { excludeRecords, type RecordDiff } from '../records/recordDiff';
import { bisect } from './bisect';
import type { LogGroup } from './logGroup';

type LogGroups = ReadonlyMap<string, LogGroup>;
type Comparator<Item> = (first: Item, second: Item) => number;
type LogComparator = Comparator<InjectionLog>;
type Times = Pick<InjectionLog, 'takenAt' | 'createdAt'>;

/** The logs as sorted arrays, so that a screen finds its logs by binary search. */
export type LogIndex = {
  all: LogGroup;
  /** The id of each log of `all`, so that a search by id is one native call. */
  ids: readonly string[];
  byCompoundId: LogGroups;
  bySiteId: LogGroups;
  byVialId: LogGroups;
  /** Ordered by `slotKey`, so the queries by time do not apply to these groups. */
  byScheduleId: LogGroups;
};

export type LogDiff = RecordDiff<InjectionLog>;

const NO_LOGS: LogGroup = [];
/** Each single update copies its groups, so a larger diff builds the index again. */
const MAX_SINGLE_UPDATE_COUNT = 20;

const compareText = (first: string, second: string): number =>
  Number(first > second) - Number(first < second);

/** Logs taken at the same time keep the order in which they were created. */
function compareTimes(first: Times, second: Times): number {
  if (first.takenAt < second.takenAt) return -1;
  return first.takenAt > second.takenAt ? 1 : compareText(first.createdAt, second.createdAt);
}

function compareSlotKeys(first: InjectionLog, second: InjectionLog): number {
  const firstKey = first.slotKey ?? '';
  const secondKey = second.slotKey ?? '';
  return firstKey < secondKey ? -1 : Number(firstKey > secondKey);
}

/** Stored logs are usually in order, and Hermes's sort is no faster on sorted input. */
function sortLogs<Item>(logs: readonly Item[], compare: Comparator<Item>): readonly Item[] {
  for (let index = 1; index < logs.length; index++) {
    if (compare(logs[index - 1] as Item, logs[index] as Item) > 0) return [...logs].sort(compare);
  }
  return logs;
}

/** Logs, measurements or notes, oldest first. */
export const sortByTime = <Item extends Times>(records: readonly Item[]): readonly Item[] =>
  sortLogs<Item>(records, compareTimes);

function addToGroup(
  groups: Map<string, InjectionLog[]>,
  id: string | null,
  log: InjectionLog,
): void {
  if (id === null) return;
  const group = groups.get(id);
  if (group) group.push(log);
  else groups.set(id, [log]);
}

/** It delays the first frame, so it fills every group in one pass. */
export function createLogIndex(logs: readonly InjectionLog[]): LogIndex {
  const all = sortByTime(logs);
  const ids: string[] = [];
  const byCompoundId = new Map<string, InjectionLog[]>();
  const bySiteId = new Map<string, InjectionLog[]>();
  const byVialId = new Map<string, InjectionLog[]>();
  const scheduleGroups = new Map<string, InjectionLog[]>();
  all.forEach((log) => {
    ids.push(log.id);
    addToGroup(byCompoundId, log.compoundId, log);
    addToGroup(bySiteId, log.siteId, log);
    addToGroup(byVialId, log.vialId, log);
    addToGroup(scheduleGroups, log.scheduleId, log);
  });
  const byScheduleId = new Map(
    [...scheduleGroups].map(([id, group]) => [id, sortLogs(group, compareSlotKeys)]),
  );
  return { all, ids, byCompoundId, bySiteId, byVialId, byScheduleId };
}

export const getLogGroup = (groups: LogGroups, id: string): LogGroup => groups.get(id) ?? NO_LOGS;

/** Replaces each group that `log` belongs to. A group that becomes empty is removed. */
function updateGroupsOfLog(
  index: LogIndex,
  log: InjectionLog,
  updateGroup: (group: LogGroup, compare: LogComparator) => LogGroup,
): Omit<LogIndex, 'ids'> {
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

const insertAt = <Item>(items: readonly Item[], index: number, item: Item): Item[] =>
  items.slice(0, index).concat([item], items.slice(index));

const removeAt = <Item>(items: readonly Item[], index: number): Item[] =>
  items.slice(0, index).concat(items.slice(index + 1));

export function insertLog(index: LogIndex, log: InjectionLog): LogIndex {
  const groups = updateGroupsOfLog(index, log, (group, compare) => {
    const insertIndex = bisect(group, (other) => compare(other, log) <= 0);
    return insertAt(group, insertIndex, log);
  });
  return { ...groups, ids: insertAt(index.ids, groups.all.lastIndexOf(log), log.id) };
}

const removeLog = (index: LogIndex, log: InjectionLog): LogIndex => ({
  ...updateGroupsOfLog(index, log, (group) => removeAt(group, group.lastIndexOf(log))),
  ids: removeAt(index.ids, index.all.lastIndexOf(log)),
});

export function updateLogIndex(index: LogIndex, { removed, added }: LogDiff): LogIndex {
  return removed.length + added.length > MAX_SINGLE_UPDATE_COUNT
    ? createLogIndex(excludeRecords(index.all, removed).concat(added))
    : added.reduce(insertLog, removed.reduce(removeLog, index));
}

export const findLogById = (index: LogIndex, logId: string): InjectionLog | null =>
  index.all[index.ids.lastIndexOf(logId)] ?? null;

/** Adds each of `savedLogs` in place of the log with its id, and removes those of `deletedIds`. */
export const createLogDiff = (
  index: LogIndex,
  savedLogs: InjectionLog[],
  deletedIds: string[] = [],
): LogDiff => ({
  removed: [...savedLogs.map(({ id }) => id), ...deletedIds].flatMap(
    (id) => findLogById(index, id) ?? [],
  ),
  added: savedLogs,
});

export function removeFromLogIndex(index: LogIndex, logId: string): LogIndex {
  const log = findLogById(index, logId);
  return log ? removeLog(index, log) : index;
}

export const findLatestLog = (groups: LogGroups, id: string): InjectionLog | null =>
  getLogGroup(groups, id).at(-1) ?? null;

/** The index of the first log of a `byScheduleId` group whose key is not below `slotKey`. */
export const findSlotKeyIndex = (group: LogGroup, slotKey: string): number =>
  bisect(group, (log) => (log.slotKey ?? '') < slotKey);

export function findSlotLog(index: LogIndex, { scheduleId, slotKey }: SlotReference) {
  const group = getLogGroup(index.byScheduleId, scheduleId);
  const log = group[findSlotKeyIndex(group, slotKey)];
  return log?.slotKey === slotKey ? log : null;
}
