import memoize from 'lodash/memoize';
import sortBy from 'lodash/sortBy';

import type { InjectionLog } from '../../types/injectionLog';
import { isMeasurement, type Observation } from '../../types/observation';
import { createTextMatcher, toSearchText } from '../input/searchText';
import { type HistoryPage, groupByDay } from './historyPages';
import { type CompoundFilter, toLogEntry, toObservationEntry } from './timeline';

export type SearchedRecord = InjectionLog | Observation;

/** Records ordered by `takenAt`. `getText` builds a record's text when a search first reaches it. */
type SearchList = {
  records: readonly SearchedRecord[];
  getText(record: SearchedRecord, index: number): string;
};

type SearchIndex = SearchList[];

type SearchQuery = CompoundFilter & { text: string; entryCount: number };

export const isLog = (record: SearchedRecord): record is InjectionLog => 'compoundId' in record;

/** Equal for two records that read the same. */
function getTextKey(record: SearchedRecord): string {
  if (isLog(record)) {
    const { compoundId, siteId, amountText, unit, volumeMl, note } = record;
    return `${compoundId}\n${siteId}\n${amountText}\n${unit}\n${volumeMl}\n${note}`;
  }
  if (!isMeasurement(record)) return `${record.kind}\n${record.severity}\n${record.text}`;
  return `${record.presetKey}\n${record.name}\n${record.comparator}${record.value}\n${record.unit}`;
}

/**
 * Most logs repeat a routine, an amount and a site, so one text is built for each distinct
 * combination and not one for each record. Each of `recordLists` is ordered by `takenAt`.
 */
export function createSearchIndex(
  recordLists: (readonly SearchedRecord[])[],
  describeRecord: (record: SearchedRecord) => string,
): SearchIndex {
  const buildText = memoize(
    (record: SearchedRecord) => toSearchText(describeRecord(record)),
    getTextKey,
  );
  return recordLists.map((records) => {
    const texts = new Array<string | undefined>(records.length);
    return { records, getText: (record, index) => (texts[index] ??= buildText(record)) };
  });
}

/** The latest `entryCount` records that contain every word of `text`. It reads no older ones. */
export function searchHistory(
  index: SearchIndex,
  { text, compoundId, entryCount }: SearchQuery,
  timeZone: string,
): HistoryPage {
  const isMatch = memoize(createTextMatcher(text));

  function listMatches({ records, getText }: SearchList): SearchedRecord[] {
    const matches: SearchedRecord[] = [];
    // One match more than a page tells whether another page follows.
    for (
      let recordIndex = records.length - 1;
      recordIndex >= 0 && matches.length <= entryCount;
      recordIndex--
    ) {
      const record = records[recordIndex] as SearchedRecord;
      const isListed = !compoundId || (isLog(record) && record.compoundId === compoundId);
      if (isListed && isMatch(getText(record, recordIndex))) matches.push(record);
    }
    return matches.reverse();
  }

  const records = sortBy(index.flatMap(listMatches), 'takenAt');
  const entries = records
    .slice(-entryCount)
    .map((record) => (isLog(record) ? toLogEntry(record) : toObservationEntry(record)));
  return { days: groupByDay(entries, timeZone), hasOlderEntries: records.length > entryCount };
}
