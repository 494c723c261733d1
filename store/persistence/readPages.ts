import sortBy from 'lodash/sortBy';

import { FORMAT_VERSION } from '../../domain/records/migrations/migrations';
import type { AtomicStorage } from './atomicStorage';
import { type PageLocation, parsePageKey } from './storageKeys';
import type { StorageProblem } from './storageProblems';
import { decodeValue, type StoredValue } from './storedValue';

export type FoundProblem = Omit<StorageProblem, 'isAcknowledged'>;

/** A key's records before migration and validation. A corrupt key has none. */
export type RawPage = PageLocation & StoredValue & { text: string; isCorrupt: boolean };

/** Reads keys one by one, because one bad key rejects a whole `multiGet`. */
export async function readPages(storage: AtomicStorage, keys: string[]) {
  const rawPages: RawPage[] = [];
  const blockingProblems: FoundProblem[] = [];

  async function readPage(storageKey: string): Promise<void> {
    const location = parsePageKey(storageKey);
    if (!location) return;
    const { collection } = location;
    // On iOS a key whose read has failed returns null afterwards, which does not mean empty.
    const text = await storage.readValue(storageKey).catch(() => null);
    if (text === null) {
      blockingProblems.push({ kind: 'unreadable', collection, storageKey });
      return;
    }
    const value = decodeValue(text);
    if (value === 'newerVersion') {
      blockingProblems.push({ kind: value, collection, storageKey });
      return;
    }
    const isCorrupt = value === 'corrupt';
    const { version, records } = isCorrupt ? { version: FORMAT_VERSION, records: [] } : value;
    rawPages.push({ ...location, version, records, text, isCorrupt });
  }

  await Promise.all(keys.map(readPage));
  return { rawPages: sortBy(rawPages, 'pageNumber'), blockingProblems };
}
