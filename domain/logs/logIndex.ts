import chunk from 'lodash/chunk';

import { LOGS_PER_PAGE } from '../../constants/limits';
import type { InjectionLog } from '../../types/injectionLog';
import type { SlotReference } from '../../types/slot';
import { findLastSegment, type LogGroup } from './logGroup';
import {
  createLogPage,
  type GroupField,
  locateLog,
  type LogPages,
  type LogSegment,
  replaceLog,
} from './logPage';

type LogGroups = ReadonlyMap<string, LogGroup>;

/** The logs arranged so that no screen has to read all of them. */
export type LogIndex = {
  pages: LogPages;
  all: LogGroup;
  byCompoundId: LogGroups;
  bySiteId: LogGroups;
  byVialId: LogGroups;
  /** Ordered by `slotKey`, so the queries by time do not apply to these groups. */
  byScheduleId: LogGroups;
};

const NO_LOGS: LogGroup = [];

export function indexLogPages(pages: LogPages): LogIndex {
  const groupsByField: Record<GroupField, Map<string, LogSegment[]>> = {
    compoundId: new Map(),
    siteId: new Map(),
    vialId: new Map(),
    scheduleId: new Map(),
  };
  for (const segment of [...pages.values()].flatMap((page) => page.segments)) {
    const groups = groupsByField[segment.field];
    const group = groups.get(segment.id);
    if (group) group.push(segment);
    else groups.set(segment.id, [segment]);
  }
  return {
    pages,
    // Every log has a compound.
    all: [...groupsByField.compoundId.values()].flat(),
    byCompoundId: groupsByField.compoundId,
    bySiteId: groupsByField.siteId,
    byVialId: groupsByField.vialId,
    byScheduleId: groupsByField.scheduleId,
  };
}

export const createLogIndex = (logs: readonly InjectionLog[]): LogIndex =>
  indexLogPages(new Map(chunk(logs, LOGS_PER_PAGE).map(createLogPage).entries()));

export function removeFromLogIndex(index: LogIndex, logId: string): LogIndex {
  const pages = replaceLog(index.pages, logId, null);
  return pages === index.pages ? index : indexLogPages(pages);
}

export const getLogGroup = (groups: LogGroups, id: string): LogGroup => groups.get(id) ?? NO_LOGS;

export const findLatestLog = (groups: LogGroups, id: string): InjectionLog | null =>
  findLastSegment(getLogGroup(groups, id))?.getLogs().at(-1) ?? null;

export const findLogById = (index: LogIndex, logId: string): InjectionLog | null =>
  locateLog(index.pages, logId)?.log ?? null;

export function findSlotLog(index: LogIndex, { scheduleId, slotKey }: SlotReference) {
  for (const segment of getLogGroup(index.byScheduleId, scheduleId)) {
    if (slotKey > segment.lastKey || slotKey < segment.firstKey) continue;
    const log = segment.getLogs().find((candidate) => candidate.slotKey === slotKey);
    if (log) return log;
  }
  return null;
}
