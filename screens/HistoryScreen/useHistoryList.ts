import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { findNewerDate } from '../../domain/history/historyPages';
import { useAppState, useAppStore } from '../../hooks/useAppStore';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import type { TabParamList } from '../../navigation/routes';
import type { AppState } from '../../store/appState';
import { selectObservations } from '../../store/measurementSelectors';
import { findById } from '../../store/recordLists';
import { selectSlotContext } from '../../store/selectors';
import type { LocalDate } from '../../types/fields';
import { type HistoryItem, useHistoryPage } from './useHistoryPage';

const PAGE_SIZE = 30;
/** Fills the screen of a phone. */
const FIRST_FRAME_ENTRY_COUNT = 9;
/** About one screen of entries. */
const NEWER_STEP_ENTRY_COUNT = 7;

const selectFilterCompounds = ({ compounds, logIndex }: AppState) =>
  compounds.filter(({ id, archivedAt }) => !archivedAt || logIndex.byCompoundId.has(id));

/** Each new `params` object sets the filter to its `compoundId`. */
export function useHistoryList(params: TabParamList['History']) {
  const { state } = useAppStore();
  const compounds = useAppState(useShallow(selectFilterCompounds));
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [selectedCompoundId, setSelectedCompoundId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const [searchText, setSearchText] = useState<string | null>(null);

  const [appliedParams, setAppliedParams] = useState<typeof params>();
  if (params !== appliedParams) {
    setAppliedParams(params);
    setSelectedCompoundId(params?.compoundId ?? null);
    changeSearchText(null);
  }

  // The filter is hidden with a single compound, so it must not stay in effect.
  const compound = compounds.length > 1 ? findById(compounds, selectedCompoundId) : undefined;
  const compoundId = compound?.id;

  // The list follows a keystroke in a later render. `useDeferredValue` would let React abandon that
  // render, which crashes FlashList, because it updates its layouts while rendering.
  const searchedText = useDebouncedValue(searchText?.trim() ?? '', 0);
  // A new list paints the rows in view first. The rest of its page follows in a later render.
  const listKey = `${compoundId}/${selectedDate}`;
  const isFirstFrame = useDebouncedValue(listKey, 0, '') !== listKey;
  const { items, hasOlderEntries } = useHistoryPage(
    { compoundId, selectedDate, entryCount: isFirstFrame ? FIRST_FRAME_ENTRY_COUNT : entryCount },
    searchedText,
  );

  const selectDate = useCallback(
    (date: LocalDate | null) => {
      listRef.current?.scrollToOffset({ offset: 0, animated: false });
      setEntryCount(PAGE_SIZE);
      setSelectedDate(date);
      setSearchText(null);
    },
    [setEntryCount, setSelectedDate, setSearchText],
  );

  function selectCompound(id: string | null) {
    setEntryCount(PAGE_SIZE);
    setSelectedCompoundId(id);
  }

  /** A search covers the whole history. Null ends it. */
  function changeSearchText(text: string | null) {
    setEntryCount(PAGE_SIZE);
    setSelectedDate(null);
    setSearchText(text);
  }

  function showNewerEntries() {
    if (!selectedDate) return;
    const currentState = state.getState();
    const observations = selectObservations(currentState);
    const query = { compoundId, selectedDate, observations, entryCount: NEWER_STEP_ENTRY_COUNT };
    selectDate(findNewerDate(currentState.schedules, query, selectSlotContext(currentState)));
  }

  function showOlderEntries() {
    if (hasOlderEntries && !isFirstFrame) setEntryCount(entryCount + PAGE_SIZE);
  }

  return {
    listRef,
    items,
    compounds,
    compound,
    selectedDate,
    selectDate,
    selectCompound,
    searchText,
    searchedText,
    changeSearchText,
    showNewerEntries,
    showOlderEntries,
  };
}
