import * as v from 'valibot';

import type { KeyValueStorage } from '../../services/storage';
import type { CollectionName } from '../../types/storageProblem';
import { ActionError } from '../actionError';
import type { AppState, AppStateStore, StoredRecords } from '../appState';
import { listChangedPages, updateLogIndex } from './logPages';
import { getCollectionKey, getLogPageKey } from './storageKeys';
import { listBlockedKeys } from './storageProblems';
import { encodeValue, RECORD_SCHEMAS } from './storedValue';

/**
 * The next value of each collection that changes. They are written in the order of the properties,
 * and the app can be killed between two writes, so every prefix has to be a valid state.
 */
export type RecordChanges = Partial<StoredRecords>;

export type ProgressListener = (writtenCount: number, totalCount: number) => void;

type KeyWrite = {
  collection: CollectionName;
  storageKey: string;
  previousRecords: readonly unknown[];
  records: readonly unknown[];
  applyTo(records: StoredRecords): RecordChanges;
};

function listWrites(state: AppState, changes: RecordChanges): KeyWrite[] {
  const names = Object.keys(changes) as (keyof StoredRecords)[];
  return names.flatMap((name): KeyWrite[] => {
    if (name === 'logPages') {
      const changedPages = listChangedPages(state.logPages, changes.logPages ?? state.logPages);
      return changedPages.map(([pageNumber, page]) => ({
        collection: 'logs',
        storageKey: getLogPageKey(pageNumber),
        previousRecords: state.logPages.get(pageNumber) ?? [],
        records: page,
        applyTo: ({ logPages }) => ({ logPages: new Map(logPages).set(pageNumber, page) }),
      }));
    }
    const previousRecords: unknown[] = [state[name]].flat();
    const records: unknown[] = [changes[name] ?? state[name]].flat();
    const isUnchanged =
      records.length === previousRecords.length &&
      records.every((record, index) => record === previousRecords[index]);
    if (isUnchanged) return [];
    const applyTo = () => ({ [name]: changes[name] });
    return [
      { collection: name, storageKey: getCollectionKey(name), previousRecords, records, applyTo },
    ];
  });
}

/** A record that the next launch would reject must not be confirmed. */
function encodeWrite({ collection, previousRecords, records }: KeyWrite): string {
  const storedRecords = new Set(previousRecords);
  for (const record of records) {
    if (!storedRecords.has(record)) v.assert(RECORD_SCHEMAS[collection], record);
  }
  return encodeValue(records);
}

/** Undoes `writes`, latest first, and returns those that could not be undone. */
async function rollBackWrites(storage: KeyValueStorage, writes: KeyWrite[]): Promise<KeyWrite[]> {
  const remainingWrites = [...writes];
  try {
    for (const { storageKey, previousRecords } of [...writes].reverse()) {
      await storage.writeValue(storageKey, encodeValue(previousRecords));
      remainingWrites.pop();
    }
    return [];
  } catch {
    return remainingWrites;
  }
}

function applyWrites(store: AppStateStore, writes: KeyWrite[], nowMs: number): void {
  if (writes.length === 0) return;
  store.setState((state) => {
    const next = writes.reduce((result, write) => ({ ...result, ...write.applyTo(result) }), state);
    return {
      ...next,
      nowMs,
      logIndex: updateLogIndex(state.logIndex, state.logPages, next.logPages),
    };
  });
}

/** Writes `changes`, then updates the state. After a failure, memory and storage are as they were. */
export async function commitChanges(
  { store, storage, nowMs }: { store: AppStateStore; storage: KeyValueStorage; nowMs: number },
  changes: RecordChanges,
  onProgress?: ProgressListener,
): Promise<void> {
  const writes = listWrites(store.getState(), changes);
  const blockedKeys = listBlockedKeys(store.getState().storageProblems);
  if (writes.some(({ storageKey }) => blockedKeys.includes(storageKey))) {
    throw new ActionError('storageBlocked');
  }

  const completedWrites: KeyWrite[] = [];
  try {
    for (const write of writes) {
      await storage.writeValue(write.storageKey, encodeWrite(write));
      completedWrites.push(write);
      onProgress?.(completedWrites.length, writes.length);
    }
  } catch (error) {
    applyWrites(store, await rollBackWrites(storage, completedWrites), nowMs);
    throw new ActionError('writeFailed', error);
  }
  applyWrites(store, completedWrites, nowMs);
}
