import * as v from 'valibot';

import { createLogPage, type LogPages } from '../../domain/logs/logPage';
import type { KeyValueStorage } from '../../services/storage';
import type { CollectionName } from '../../types/storageProblem';
import type { StoredRecords } from '../appState';
import { encodeLogPage } from './logPageValue';
import { getCollectionKey, getLogPageKey } from './storageKeys';
import { encodeValue, RECORD_SCHEMAS } from './storedValue';

/**
 * The next value of each collection that changes. They are written in the order of the properties,
 * and the app can be killed between two writes, so every prefix has to be a valid state.
 */
export type RecordChanges = Partial<StoredRecords>;

/** The change of one storage key. */
export type KeyWrite = {
  storageKey: string;
  encodeNextValue(storage: KeyValueStorage): Promise<string>;
  encodePreviousValue(storage: KeyValueStorage): Promise<string>;
  applyTo(records: StoredRecords): RecordChanges;
};

/** A record that the next launch would reject must not be confirmed. */
function assertValidRecords(
  collection: CollectionName,
  records: readonly unknown[],
  previousRecords: readonly unknown[],
): void {
  const storedRecords = new Set(previousRecords);
  for (const record of records) {
    if (!storedRecords.has(record)) v.assert(RECORD_SCHEMAS[collection], record);
  }
}

function listLogPageWrites(previousPages: LogPages, nextPages: LogPages): KeyWrite[] {
  return [...nextPages]
    .filter(([pageNumber, page]) => page !== previousPages.get(pageNumber))
    .map(([pageNumber, page]) => {
      const previousPage = previousPages.get(pageNumber) ?? createLogPage([]);
      return {
        storageKey: getLogPageKey(pageNumber),
        async encodeNextValue(storage) {
          assertValidRecords('logs', page.getLogs(), previousPage.getLogs());
          return encodeLogPage(storage, page);
        },
        encodePreviousValue: (storage) => encodeLogPage(storage, previousPage),
        applyTo: ({ logPages }) => ({ logPages: new Map(logPages).set(pageNumber, page) }),
      };
    });
}

/** The writes for `changes`, without the keys whose records stay the same. */
export function listKeyWrites(stored: StoredRecords, changes: RecordChanges): KeyWrite[] {
  const next = { ...stored, ...changes };
  return (Object.keys(changes) as (keyof StoredRecords)[]).flatMap((name): KeyWrite[] => {
    if (name === 'logPages') return listLogPageWrites(stored.logPages, next.logPages);

    // Settings are stored as a list of one record.
    const previousRecords: unknown[] = [stored[name]].flat();
    const records: unknown[] = [next[name]].flat();
    const isUnchanged =
      records.length === previousRecords.length &&
      records.every((record, index) => record === previousRecords[index]);
    if (isUnchanged) return [];
    return [
      {
        storageKey: getCollectionKey(name),
        async encodeNextValue() {
          assertValidRecords(name, records, previousRecords);
          return encodeValue(records);
        },
        encodePreviousValue: async () => encodeValue(previousRecords),
        applyTo: () => ({ [name]: next[name] }),
      },
    ];
  });
}
