import isEqual from 'lodash/isEqual';
import { useMemo } from 'react';

import {
  type HistoryDay,
  type HistoryPage,
  type HistoryQuery,
  listHistoryDays,
} from '../../domain/history/historyPages';
import { createSearchIndex, searchHistory } from '../../domain/history/historySearch';
import type { HistoryEntry } from '../../domain/history/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { selectObservations } from '../../store/measurementSelectors';
import { createSelector, createSlotSelector } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';
import { describeSearchedRecord } from '../../utils/format/describeSearchedRecord';
import type { Formatter } from '../../utils/format/formatter';

/** A list recycles a row only for an item of the same `type`. */
export type HistoryItem =
  | { type: 'heading' | 'emptyDay'; key: string; date: LocalDate }
  | {
      type: HistoryEntry['status'];
      key: string;
      entry: HistoryEntry;
      isFirst: boolean;
      isLast: boolean;
    };

function toItems({ date, entries }: HistoryDay): HistoryItem[] {
  const heading: HistoryItem = { type: 'heading', key: date, date };
  if (entries.length === 0) return [heading, { type: 'emptyDay', key: `${date}/empty`, date }];
  const rows = entries.map((entry, index) => ({
    type: entry.status,
    key: entry.id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [heading, ...rows];
}

const toItemPage = ({ days, hasOlderEntries }: HistoryPage) => ({
  items: days.flatMap(toItems),
  hasOlderEntries,
});

const createIndexSelector = (formatter: Formatter) =>
  createSelector(
    (state) => ({
      logs: state.logIndex.all,
      observations: selectObservations(state),
      compounds: state.compounds,
      sites: state.sites,
    }),
    ({ logs, observations, ...names }) =>
      createSearchIndex([logs, observations], (record) =>
        describeSearchedRecord(record, names, formatter),
      ),
  );

/** The rows of History, or with `searchText` its matches. The first search builds the index. */
export function useHistoryPage(
  query: Omit<HistoryQuery, 'observations' | 'compounds'>,
  searchText: string,
) {
  const { compoundId, selectedDate, entryCount } = query;
  const formatter = useFormatter();
  const observations = useAppState(selectObservations);
  const compounds = useAppState((state) => state.compounds);
  const selectIndex = useMemo(() => createIndexSelector(formatter), [formatter]);

  const selectPage = useMemo(() => {
    if (searchText === '') {
      const pageQuery = { compoundId, selectedDate, entryCount, observations, compounds };
      return createSlotSelector((schedules, context) =>
        toItemPage(listHistoryDays(schedules, pageQuery, context)),
      );
    }
    const searchQuery = { compoundId, entryCount, text: searchText };
    return createSelector(
      (state) => ({ index: selectIndex(state) }),
      ({ index }) => toItemPage(searchHistory(index, searchQuery, formatter.timeZone)),
      isEqual,
    );
  }, [
    compoundId,
    selectedDate,
    entryCount,
    observations,
    compounds,
    searchText,
    selectIndex,
    formatter,
  ]);

  return useAppState(selectPage);
}
