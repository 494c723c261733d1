import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useMemo, useRef, useState } from 'react';

import { findNewerDate, type HistoryDay, listHistoryDays } from '../../domain/historyPages';
import type { TimelineEntry } from '../../domain/timeline';
import { useAppState } from '../../hooks/useAppStore';
import { useSlotContext } from '../../hooks/useSlotContext';
import { findById } from '../../store/recordLists';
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

export function useHistoryList() {
  const context = useSlotContext();
  const schedules = useAppState((state) => state.schedules);
  const compounds = useAppState((state) => state.compounds).filter(
    ({ id, archivedAt }) => !archivedAt || context.logIndex.byCompoundId.has(id),
  );
  const listRef = useRef<FlashListRef<HistoryItem>>(null);
  const [selectedCompoundId, setSelectedCompoundId] = useState<string | null>(null);
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);

  // The filter is hidden with a single compound, so it must not stay in effect.
  const compound = compounds.length > 1 ? findById(compounds, selectedCompoundId) : undefined;
  const compoundId = compound?.id;

  const { items, hasOlderEntries } = useMemo(() => {
    const page = listHistoryDays(schedules, { compoundId, selectedDate, entryCount }, context);
    return { items: page.days.flatMap(toItems), hasOlderEntries: page.hasOlderEntries };
  }, [schedules, compoundId, selectedDate, entryCount, context]);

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
    selectDate(findNewerDate(schedules, query, context));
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
