import chunk from 'lodash/chunk';

import {
  addToLogIndex,
  createLogIndex,
  removeFromLogIndex,
  type LogIndex,
} from '../../domain/logIndex';
import type { InjectionLog } from '../../types/injectionLog';
import type { AppState, LogPages } from '../appState';
import { listBlockedKeys } from './storageProblems';
import { listLogPageNumbers } from './storageKeys';

/** Android cannot read back a value over 2 MB. 250 logs with the longest notes stay below that. */
const LOGS_PER_PAGE = 250;

/** Fills the last page and continues into new ones, past any page that could not be read. */
export function appendLogs(
  { logPages, storageProblems }: Pick<AppState, 'logPages' | 'storageProblems'>,
  logs: InjectionLog[],
): LogPages {
  const firstWritableNumber =
    Math.max(-1, ...listLogPageNumbers(listBlockedKeys(storageProblems))) + 1;
  const lastNumber = Math.max(firstWritableNumber, ...logPages.keys());
  const lastPage = logPages.get(lastNumber) ?? [];
  const freeCount = Math.max(0, LOGS_PER_PAGE - lastPage.length);

  const nextPages = new Map(logPages);
  if (freeCount && logs.length)
    nextPages.set(lastNumber, [...lastPage, ...logs.slice(0, freeCount)]);
  chunk(logs.slice(freeCount), LOGS_PER_PAGE).forEach((page, index) =>
    nextPages.set(lastNumber + 1 + index, page),
  );
  return nextPages;
}

/** Replaces `log` in the page it was first written to, or removes it if `replacement` is null. */
export function replaceLog(
  logPages: LogPages,
  log: InjectionLog,
  replacement: InjectionLog | null,
): LogPages {
  const entry = [...logPages].findLast(([, page]) => page.includes(log));
  if (!entry) return logPages;
  const [pageNumber, page] = entry;
  const nextPage = page.flatMap((other) => (other === log ? (replacement ?? []) : other));
  return new Map(logPages).set(pageNumber, nextPage);
}

export const listChangedPages = (previousPages: LogPages, nextPages: LogPages) =>
  [...nextPages].filter(([pageNumber, page]) => page !== previousPages.get(pageNumber));

export const indexLogPages = (logPages: LogPages): LogIndex =>
  createLogIndex(new Array<InjectionLog>().concat(...logPages.values()));

export function updateLogIndex(
  index: LogIndex,
  previousPages: LogPages,
  nextPages: LogPages,
): LogIndex {
  const changedPages = listChangedPages(previousPages, nextPages);
  const previousLogs = new Set(changedPages.flatMap(([number]) => previousPages.get(number) ?? []));
  const nextLogs = new Set(changedPages.flatMap(([, page]) => page));
  const removedLogs = [...previousLogs].filter((log) => !nextLogs.has(log));
  const addedLogs = [...nextLogs].filter((log) => !previousLogs.has(log));
  if (addedLogs.length > 1) return indexLogPages(nextPages);
  return addedLogs.reduce(addToLogIndex, removedLogs.reduce(removeFromLogIndex, index));
}
