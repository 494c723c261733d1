import minBy from 'lodash/minBy';

import type { InjectionLog } from '../../types/injectionLog';
import type { RecordTime } from '../../types/recordTime';
import type { TimeRange } from '../../types/slot';
import { toTimestamp } from '../time/localTime';
import { bisect } from './bisect';

/** Logs ordered by `takenAt`, oldest first. */
export type LogGroup = readonly InjectionLog[];

/** The queries by time also apply to measurements and notes in this order. */
type SortedRecords = readonly RecordTime[];

/** The number of logs taken before `instantMs`, which is the index of the first later one. */
export function countLogsBefore(group: SortedRecords, instantMs: number): number {
  const timestamp = toTimestamp(instantMs);
  return bisect(group, ({ takenAt }) => takenAt < timestamp);
}

/** The logs taken in `range`, or all of them, oldest first. */
export const listLogs = <Item extends RecordTime>(
  group: readonly Item[],
  range?: TimeRange,
): Item[] =>
  range
    ? group.slice(countLogsBefore(group, range.fromMs), countLogsBefore(group, range.toMs))
    : [...group];

export const countLogs = (group: SortedRecords, range?: TimeRange): number =>
  range ? countLogsBefore(group, range.toMs) - countLogsBefore(group, range.fromMs) : group.length;

export const getFirstTakenAt = (group: SortedRecords): string | null => group[0]?.takenAt ?? null;

export const getLastTakenAt = (group: SortedRecords): string | null =>
  group.at(-1)?.takenAt ?? null;

/** The `count`th log before `instantMs`, or the `count`th from it on. */
export function findNthLog<Item extends RecordTime>(
  group: readonly Item[],
  count: number,
  direction: 'before' | 'from',
  instantMs: number,
): Item | undefined {
  const index = countLogsBefore(group, instantMs);
  return group[direction === 'before' ? index - count : index + count - 1];
}

export function findNearestRecord<Item extends RecordTime>(
  group: readonly Item[],
  instantMs: number,
): Item | undefined {
  const index = countLogsBefore(group, instantMs);
  const neighbors = group.slice(Math.max(0, index - 1), index + 1);
  return minBy(neighbors, ({ takenAt }) => Math.abs(Date.parse(takenAt) - instantMs));
}
