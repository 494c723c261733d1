import once from 'lodash/once';
import sortBy from 'lodash/sortBy';

import type { InjectionLog } from '../../types/injectionLog';
import { isMeasurement, type Observation } from '../../types/observation';
import { createTextMatcher, toSearchText } from '../input/searchText';
import { type HistoryPage, groupByDay } from './historyPages';
import { type CompoundFilter, toLogEntry, toObservationEntry } from './timeline';

export type SearchedRecord = InjectionLog | Observation;

/** Records that read the same, newest first. Their text is built when a search first reaches it. */
type SearchGroup = { compoundId: string | null; records: SearchedRecord[]; getText(): string };

/** The group with the latest record comes first. */
type SearchIndex = SearchGroup[];

type SearchQuery = CompoundFilter & { text: string; entryCount: number };

export const isLog = (record: SearchedRecord): record is InjectionLog => 'compoundId' in record;

function getGroupKey(record: SearchedRecord): string {
  if (isLog(record)) {
    const { compoundId, siteId, amountText, unit, volumeMl, note } = record;
    return `${compoundId}\n${siteId}\n${amountText}\n${unit}\n${volumeMl}\n${note}`;
  }
  if (!isMeasurement(record)) return `${record.kind}\n${record.severity}\n${record.text}`;
  return `${record.presetKey}\n${record.name}\n${record.comparator}${record.value}\n${record.unit}`;
}

/**
 * Most logs repeat a routine, an amount and a site, so a search reads one text for each distinct
 * combination and not one for each record. Each of `recordLists` is ordered by `takenAt`.
 */
export function createSearchIndex(
  recordLists: (readonly SearchedRecord[])[],
  describeRecord: (record: SearchedRecord) => string,
): SearchIndex {
  const groups = new Map<string, SearchGroup>();
  for (const record of recordLists.flat().reverse()) {
    const key = getGroupKey(record);
    const group = groups.get(key);
    if (group) {
      group.records.push(record);
    } else {
      const compoundId = isLog(record) ? record.compoundId : null;
      const getText = once(() => toSearchText(describeRecord(record)));
      groups.set(key, { compoundId, records: [record], getText });
    }
  }
  return sortBy([...groups.values()], ({ records }) => records[0]?.takenAt).reverse();
}

/** The latest `entryCount` records that contain every word of `text`. */
export function searchHistory(
  index: SearchIndex,
  { text, compoundId, entryCount }: SearchQuery,
  timeZone: string,
): HistoryPage {
  const isMatch = createTextMatcher(text);
  const matches: SearchedRecord[][] = [];
  // One match more than a page tells whether another page follows.
  for (const group of index) {
    if (matches.length > entryCount) break;
    if ((!compoundId || group.compoundId === compoundId) && isMatch(group.getText())) {
      matches.push(group.records.slice(0, entryCount + 1));
    }
  }
  const records = sortBy(matches.flat(), 'takenAt');
  const entries = records
    .slice(-entryCount)
    .map((record) => (isLog(record) ? toLogEntry(record) : toObservationEntry(record)));
  return { days: groupByDay(entries, timeZone), hasOlderEntries: records.length > entryCount };
}
