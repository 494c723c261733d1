import * as v from 'valibot';

import { hasLogFieldTypes } from '../../domain/logs/logFieldTypes';
import type { Page } from './pages';
import type { RawPage } from './readPages';
import { STORED_COLLECTIONS, type StoredCollectionName } from './storedCollections';

export type LoadedPages = {
  pages: Page[];
  /** Those that are corrupt or hold an invalid record. */
  damagedPages: RawPage[];
  /** The logs of which only the field types have been checked. */
  unvalidatedLogs: object[];
};

export function listValidRecords(collection: StoredCollectionName, records: unknown[]): object[] {
  return records.flatMap((record) => {
    const result = v.safeParse(STORED_COLLECTIONS[collection].schema, record);
    return result.success ? result.output : [];
  });
}

/** With `defersOldLogs`, a logs page before the last is only checked for its field types. */
export function validatePages(rawPages: RawPage[], defersOldLogs: boolean): LoadedPages {
  const lastLogPage = rawPages.findLast(({ collection }) => collection === 'logs');
  const result: LoadedPages = { pages: [], damagedPages: [], unvalidatedLogs: [] };
  for (const rawPage of rawPages) {
    const { collection, pageNumber, records: rawRecords } = rawPage;
    const isDeferrable = defersOldLogs && collection === 'logs' && rawPage !== lastLogPage;
    const isDeferred = isDeferrable && rawRecords.every(hasLogFieldTypes);
    const records = isDeferred ? rawRecords : listValidRecords(collection, rawRecords);
    result.pages.push({ collection, pageNumber, records });
    if (isDeferred) result.unvalidatedLogs.push(...records);
    if (rawPage.isCorrupt || records.length < rawRecords.length) result.damagedPages.push(rawPage);
  }
  return result;
}
