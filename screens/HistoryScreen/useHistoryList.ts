import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import {
  findNewerDate,
  type HistoryDay,
  type HistoryQuery,
  listHistoryDays,
} from '../../domain/history/historyPages';
import type { TimelineEntry } from '../../domain/history/timeline';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import type { AppState } from '../../store/appState';
import { findById } from '../../store/recordLists';
import { createSlotSelector, selectSlotContext } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';

const PAGE_SIZE = 30;
/** About one screen of entries. */
const NEWER_STEP_ENTRY_COUNT = 7;

export type HistoryItem =
  | { type: 'heading' | 'emptyDay'; key: string; date: LocalDate }
  | { type: 'log' | 'slot'; key: string; entry: TimelineEntry };

function toItems({ date, entries }: HistoryDay): HistoryItem[] {
  const heading: HistoryItem = { type: 'heading', key: date, date };
  if (entries.length === 0) return [heading, { type: 'emptyDay', key: `${date}/empty`, date }];
  const rows = entries.map((entry): HistoryItem => ({
    type: entry.status === 'logged' ? 'log' : 'slot',
    key: entry.id,
    entry,
  }));
  return [heading, ...rows];
}

const selectFilterCompounds = ({ compounds, logIndex }: AppState) =>
  compounds.filter(({ id, archivedAt }) => !archivedAt || logIndex.byCompoundId.has(id));

const createPageSelector = (query: HistoryQuery) =>
  createSlotSelector((schedules, context) => {
    const { days, hasOlderEntries } = listHistoryDays(schedules, query, context);
    return { items: days.flatMap(toItems), hasOlderEntries };
  });

export function useHistoryList() {
  const { state } = useAppStore();
  const compounds = useAppState(useShallow(selectFilterCompounds));
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [selectedCompoundId, setSelectedCompoundId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);

  // The filter is hidden with a single compound, so it must not stay in effect.
  const compound = compounds.length > 1 ? findById(compounds, selectedCompoundId) : undefined;
  const compoundId = compound?.id;

  const selectPage = useMemo(
    () => createPageSelector({ compoundId, selectedDate, entryCount }),
    [compoundId, selectedDate, entryCount],
  );
  const { items, hasOlderEntries } = useAppState(selectPage);

  const selectDate = useCallback(
    (date: LocalDate | null) => {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      setEntryCount(PAGE_SIZE);
      setSelectedDate(date);
    },
    [setEntryCount, setSelectedDate],
  );

  function selectCompound(id: string | null) {
    setEntryCount(PAGE_SIZE);
    setSelectedCompoundId(id);
  }

  function showNewerEntries() {
    if (!selectedDate) return;
    const query = { compoundId, selectedDate, entryCount: NEWER_STEP_ENTRY_COUNT };
    const currentState = state.getState();
    selectDate(findNewerDate(currentState.schedules, query, selectSlotContext(currentState)));
  }

  function showOlderEntries() {
    if (hasOlderEntries) setEntryCount(entryCount + PAGE_SIZE);
  }

  return {
    listRef,
    items,
    compounds,
    compound,
    selectedDate,
    selectDate,
    selectCompound,
    showNewerEntries,
    showOlderEntries,
  };
}
