import { indexLogPages } from '../../domain/logs/logIndex';
import type { KeyValueStorage } from '../../services/storage';
import { ActionError } from '../actionError';
import type { AppStateStore } from '../appState';
import { type KeyWrite, listKeyWrites, type RecordChanges } from './keyWrites';
import { listBlockedKeys } from './storageProblems';

/** The next write waits for the returned promise, so that the listener can let the screen draw. */
export type ProgressListener = (writtenCount: number, totalCount: number) => Promise<void>;

/** Undoes `writes`, latest first, and returns those that could not be undone. */
async function rollBackWrites(storage: KeyValueStorage, writes: KeyWrite[]): Promise<KeyWrite[]> {
  const remainingWrites = [...writes];
  try {
    for (const write of [...writes].reverse()) {
      await storage.writeValue(write.storageKey, await write.encodePreviousValue(storage));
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
    const hasSameLogs = next.logPages === state.logPages;
    return {
      ...next,
      nowMs,
      logIndex: hasSameLogs ? state.logIndex : indexLogPages(next.logPages),
    };
  });
}

/** Writes `changes`, then updates the state. After a failure, memory and storage are as they were. */
export async function commitChanges(
  { store, storage, nowMs }: { store: AppStateStore; storage: KeyValueStorage; nowMs: number },
  changes: RecordChanges,
  onProgress?: ProgressListener,
): Promise<void> {
  const writes = listKeyWrites(store.getState(), changes);
  const blockedKeys = listBlockedKeys(store.getState().storageProblems);
  if (writes.some(({ storageKey }) => blockedKeys.includes(storageKey))) {
    throw new ActionError('storageBlocked');
  }

  const completedWrites: KeyWrite[] = [];
  try {
    for (const write of writes) {
      await storage.writeValue(write.storageKey, await write.encodeNextValue(storage));
      completedWrites.push(write);
      await onProgress?.(completedWrites.length, writes.length);
    }
  } catch (error) {
    applyWrites(store, await rollBackWrites(storage, completedWrites), nowMs);
    throw new ActionError('writeFailed', error);
  }
  applyWrites(store, completedWrites, nowMs);
}
