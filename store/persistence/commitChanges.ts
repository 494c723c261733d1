import * as v from 'valibot';

import { type LogDiff, updateLogIndex } from '../../domain/logs/logIndex';
import { diffRecords, excludeRecords, type RecordDiff } from '../../domain/records/recordDiff';
import type { StampedChanges } from '../../domain/records/stampChanges';
import type { InjectionLog } from '../../types/injectionLog';
import { ActionError } from '../actionError';
import type { AppState, AppStateStore } from '../appState';
import type { AtomicStorage, WriteProgressListener } from './atomicStorage';
import { applyDiffToPages, getKeyOfPage, listPageRecords, type Page } from './pages';
import { splitOversizedPages } from './pageSize';
import { parsePageKey } from './storageKeys';
import { isCollectionBlocked, listBlockedKeys } from './storageProblems';
import {
  STORED_COLLECTION_NAMES,
  STORED_COLLECTIONS,
  type StoredCollectionName,
} from './storedCollections';
import { encodeValue } from './storedValue';

const toRecordList = (value: object | object[]): object[] =>
  Array.isArray(value) ? value : [value];

function hasChanged(state: AppState, next: AppState, name: StoredCollectionName): boolean {
  if (state[name] === next[name]) return false;
  const previousRecords = toRecordList(state[name]);
  const records = toRecordList(next[name]);
  return (
    records.length !== previousRecords.length ||
    records.some((record, index) => record !== previousRecords[index])
  );
}

/** New logs continue past a blocked page, so that a user can always log. */
function getMinNewPageNumber({ storageProblems }: AppState, name: StoredCollectionName): number {
  if (name !== 'logs' && isCollectionBlocked(storageProblems, name)) {
    throw new ActionError('storageBlocked');
  }
  const blockedPageNumbers = listBlockedKeys(storageProblems)
    .map(parsePageKey)
    .flatMap((page) => (page?.collection === name ? page.pageNumber : []));
  return Math.max(-1, ...blockedPageNumbers) + 1;
}

function applyDiff(
  state: AppState,
  pages: Page[],
  name: StoredCollectionName,
  diff: RecordDiff<object>,
): Page[] {
  // A record that the next launch would reject must not be confirmed.
  for (const record of diff.added) {
    const result = v.safeParse(STORED_COLLECTIONS[name].schema, record);
    if (!result.success) throw new ActionError('writeFailed', new v.ValiError(result.issues));
  }
  return applyDiffToPages(pages, name, diff, getMinNewPageNumber(state, name));
}

function computePages(
  state: AppState,
  next: AppState,
  names: StoredCollectionName[],
  logDiff: LogDiff,
): Page[] {
  const changedPages = names.reduce((pages, name) => {
    // The pages, unlike the state, lack the built-in sites and placeholders that were never stored.
    const diff = diffRecords(listPageRecords(pages, name), toRecordList(next[name]));
    return applyDiff(state, pages, name, diff);
  }, state.pages);
  return splitOversizedPages(
    applyDiff(state, changedPages, 'logs', logDiff),
    state.isMigrationPending ? [] : state.pages,
    (name) => getMinNewPageNumber(state, name),
  );
}

/** A migration is stored whole, and only once it has read every key. */
function listPagesToWrite(state: AppState, pages: Page[]): Page[] {
  const blockedKeys = listBlockedKeys(state.storageProblems);
  const changedPages = excludeRecords(pages, state.pages);
  const isBlocked = changedPages.some(
    (page) =>
      blockedKeys.includes(getKeyOfPage(page)) ||
      (state.isMigrationPending && blockedKeys.length > 0),
  );
  if (isBlocked) throw new ActionError('storageBlocked');
  return state.isMigrationPending && blockedKeys.length === 0 ? pages : changedPages;
}

/** Writes all of `changes` or none, and then updates the state. */
export async function commitChanges(
  { store, storage, nowMs }: { store: AppStateStore; storage: AtomicStorage; nowMs: number },
  changes: StampedChanges,
  onProgress?: WriteProgressListener,
): Promise<void> {
  const state = store.getState();
  const next = { ...state, ...changes };
  const changedNames = STORED_COLLECTION_NAMES.filter(
    (name) => name !== 'logs' && hasChanged(state, next, name),
  );
  const logDiff = changes.logDiff ?? diffRecords(state.logs, next.logs);
  const pages = computePages(state, next, changedNames, logDiff);
  const writes = listPagesToWrite(state, pages).map((page) => ({
    key: getKeyOfPage(page),
    getText: () => encodeValue(page.records),
  }));
  if (writes.length === 0) return;

  try {
    await storage.writeValues(writes, onProgress);
  } catch (error) {
    throw new ActionError('writeFailed', error);
  }
  store.setState({
    ...Object.fromEntries(changedNames.map((name) => [name, next[name]])),
    ...(logDiff.removed.length + logDiff.added.length > 0 && {
      logs: changes.logs ?? (listPageRecords(pages, 'logs') as InjectionLog[]),
      logIndex: updateLogIndex(state.logIndex, logDiff),
    }),
    pages,
    isMigrationPending: false,
    nowMs,
  });
}
