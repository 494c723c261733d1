import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import { DAY_MS, HOUR_MS } from '../../../constants/time';
import type { RecordTime } from '../../../types/recordTime';
import { getLogDate } from '../../logs/logTimeZone';

type TimedRecord = RecordTime & { id: string };
type TimeMatcher = (record: RecordTime, row: RecordTime) => boolean;

/** How far two apps' times of one event can differ. */
const SAME_TIME_TOLERANCE_MS = HOUR_MS;
/** One local date spans up to three UTC days across all zones. */
const DAY_OFFSETS = [-2, -1, 0, 1, 2];

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/**
 * Returns a function that derives a record's id from its row. A second import then recognizes the
 * record even after the user has corrected it, or has renamed its routine.
 */
export function createRowIdGenerator(timeZone: string) {
  const useCounts = new Map<string, number>();
  return (time: RecordTime, content: string): string => {
    const instant = time.isTimeKnown ? time.takenAt : '';
    const prefix = `import-${getLogDate(time, timeZone)}-${hashText(instant + content)}`;
    const useCount = useCounts.get(prefix) ?? 0;
    useCounts.set(prefix, useCount + 1);
    return `${prefix}-${useCount}`;
  };
}

const getDistanceMs = (first: RecordTime, second: RecordTime): number =>
  Math.abs(Date.parse(first.takenAt) - Date.parse(second.takenAt));

/** Each way in which a stored record and a row can be one event, the most certain first. */
const listTimeMatchers = (timeZone: string): TimeMatcher[] => [
  (record, row) =>
    record.isTimeKnown && row.isTimeKnown && getDistanceMs(record, row) <= SAME_TIME_TOLERANCE_MS,
  (record, row) => getLogDate(record, timeZone) === getLogDate(row, timeZone),
  // A record made abroad can have another date in the zone of the row.
  (record, row) =>
    getLogDate({ ...record, timeZone: row.timeZone }, timeZone) === getLogDate(row, timeZone),
];

/**
 * Those of `incoming` that `stored` lacks. Each stored record accounts for at most one: that with
 * its id, or else the nearest among those with its `getContentKey` and its time or date.
 */
export function findNewRecords<Item extends TimedRecord>(
  incoming: Item[],
  stored: readonly Item[],
  getContentKey: (record: Item) => string,
  timeZone: string,
): Item[] {
  if (incoming.length === 0 || stored.length === 0) return incoming;
  const storedIds = new Set(stored.map(({ id }) => id));
  const incomingIds = new Set(incoming.map(({ id }) => id));
  const unmatched = new Set(incoming.filter(({ id }) => !storedIds.has(id)));
  const getUtcDay = ({ takenAt }: Item) => Math.floor(Date.parse(takenAt) / DAY_MS);
  const groups = groupBy([...unmatched], (row) => `${getUtcDay(row)} ${getContentKey(row)}`);

  function listNearbyRows(record: Item): Item[] {
    const day = getUtcDay(record);
    const contentKey = getContentKey(record);
    return DAY_OFFSETS.flatMap((offset) => groups[`${day + offset} ${contentKey}`] ?? []);
  }

  /** Whether `record` accounts for one of `rows`, which is then no longer unmatched. */
  function takeNearestRow(record: Item, rows: Item[], isMatch: TimeMatcher): boolean {
    const candidates = rows.filter((row) => unmatched.has(row) && isMatch(record, row));
    const nearest = minBy(candidates, (row) => getDistanceMs(record, row));
    return nearest !== undefined && unmatched.delete(nearest);
  }

  let remaining = stored
    .filter(({ id }) => !incomingIds.has(id))
    .map((record) => ({ record, rows: listNearbyRows(record) }));
  for (const isMatch of listTimeMatchers(timeZone)) {
    remaining = remaining.filter(({ record, rows }) => !takeNearestRow(record, rows, isMatch));
  }
  return [...unmatched];
}
