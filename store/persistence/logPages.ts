import chunk from 'lodash/chunk';

import { LOGS_PER_PAGE } from '../../constants/limits';
import { createLogPage, type LogPages } from '../../domain/logs/logPage';
import type { InjectionLog } from '../../types/injectionLog';
import type { AppState } from '../appState';
import { listLogPageNumbers } from './storageKeys';
import { listBlockedKeys } from './storageProblems';

/** Fills the last page and continues into new ones, past any page that could not be read. */
export function appendLogs(
  { logPages, storageProblems }: Pick<AppState, 'logPages' | 'storageProblems'>,
  logs: InjectionLog[],
): LogPages {
  const blockedNumbers = listLogPageNumbers(listBlockedKeys(storageProblems));
  const lastNumber = Math.max(0, ...blockedNumbers.map((number) => number + 1), ...logPages.keys());
  const lastLogs = logPages.get(lastNumber)?.getLogs() ?? [];
  const freeCount = Math.max(0, LOGS_PER_PAGE - lastLogs.length);

  const nextPages = new Map(logPages);
  if (freeCount && logs.length) {
    nextPages.set(lastNumber, createLogPage([...lastLogs, ...logs.slice(0, freeCount)]));
  }
  chunk(logs.slice(freeCount), LOGS_PER_PAGE).forEach((pageLogs, index) =>
    nextPages.set(lastNumber + 1 + index, createLogPage(pageLogs)),
  );
  return nextPages;
}
