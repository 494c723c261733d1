import groupBy from 'lodash/groupBy';
import minBy from 'lodash/minBy';

import type { RecordTime } from '../../../types/recordTime';
import { getLogDate } from '../../logs/logTimeZone';

type TimedRecord = RecordTime & { id: string };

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

/**
 * Those of `incoming` that `stored` lacks. Each stored record accounts for at most one: that with
 * its id, or else the nearest in time among those with its date and `getContentKey`.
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
  const getKey = (record: Item) => `${getLogDate(record, timeZone)} ${getContentKey(record)}`;
  const groups = groupBy([...unmatched], getKey);

  for (const record of stored) {
    if (incomingIds.has(record.id)) continue;
    const candidates = groups[getKey(record)]?.filter((candidate) => unmatched.has(candidate));
    const takenAtMs = Date.parse(record.takenAt);
    const nearest = minBy(candidates, ({ takenAt }) => Math.abs(Date.parse(takenAt) - takenAtMs));
    if (nearest) unmatched.delete(nearest);
  }
  return [...unmatched];
}
