import minBy from 'lodash/minBy';
import sumBy from 'lodash/sumBy';

import { DAY_MS } from '../../constants/time';
import type { InjectionLog } from '../../types/injectionLog';
import type { TimeRange } from '../../types/slot';
import { toTimestamp } from '../time/localTime';
import { compareLogs, type LogSegment } from './logPage';

/** Longer than any two timestamps of logs can lie apart. */
const MAX_SEARCH_SPAN_MS = 2 ** 19 * DAY_MS;

/** A set of logs across all pages. Only the pages that a query needs are parsed. */
export type LogGroup = readonly LogSegment[];

type KeyRange = { fromKey: string; toKey: string };

const toKeyRange = (range?: TimeRange): KeyRange =>
  range
    ? { fromKey: toTimestamp(range.fromMs), toKey: toTimestamp(range.toMs) }
    : { fromKey: '', toKey: '9999' };

function listSegmentLogs(segment: LogSegment, { fromKey, toKey }: KeyRange): InjectionLog[] {
  if (segment.lastKey < fromKey || segment.firstKey >= toKey) return [];
  return segment.getLogs().filter(({ takenAt }) => takenAt >= fromKey && takenAt < toKey);
}

/** The logs taken in `range`, or all of them, oldest first. */
export function listLogs(group: LogGroup, range?: TimeRange): InjectionLog[] {
  const keyRange = toKeyRange(range);
  return group.flatMap((segment) => listSegmentLogs(segment, keyRange)).sort(compareLogs);
}

export function countLogs(group: LogGroup, range?: TimeRange): number {
  const keyRange = toKeyRange(range);
  return sumBy(group, (segment) => {
    const isContained = segment.firstKey >= keyRange.fromKey && segment.lastKey < keyRange.toKey;
    return isContained ? segment.logCount : listSegmentLogs(segment, keyRange).length;
  });
}

/** The segment that ends last. Of two that end together, the one written later. */
export const findLastSegment = (group: LogGroup): LogSegment | null =>
  group.reduce<LogSegment | null>(
    (last, segment) => (last && last.lastKey > segment.lastKey ? last : segment),
    null,
  );

export const getFirstTakenAt = (group: LogGroup): string | null =>
  minBy(group, 'firstKey')?.firstKey ?? null;

export const getLastTakenAt = (group: LogGroup): string | null =>
  findLastSegment(group)?.lastKey ?? null;

/** The `count`th log before `instantMs`, or the `count`th from it on. */
export function findNthLog(
  group: LogGroup,
  count: number,
  direction: 'before' | 'from',
  instantMs: number,
): InjectionLog | undefined {
  const isBefore = direction === 'before';
  for (let spanMs = DAY_MS; spanMs <= MAX_SEARCH_SPAN_MS; spanMs *= 2) {
    const fromMs = isBefore ? instantMs - spanMs : instantMs;
    const range = { fromMs, toMs: fromMs + spanMs };
    if (countLogs(group, range) >= count) {
      return listLogs(group, range).at(isBefore ? -count : count - 1);
    }
  }
  return undefined;
}
