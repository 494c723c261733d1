import keyBy from 'lodash/keyBy';
import * as v from 'valibot';

import { hasLogFieldTypes, hasMeasurementFieldTypes } from '../../domain/records/fieldTypes';
import type { Page } from './pages';
import type { RawPage } from './readPages';
import { STORED_COLLECTIONS, type StoredCollectionName } from './storedCollections';

export type LoadedPages = {
  pages: Page[];
  /** Those that are corrupt or hold an invalid record. */
  damagedPages: RawPage[];
  /** Those of which only the field types have been checked. */
  unvalidatedPages: Page[];
};

type FieldTypeCheck = (record: unknown) => record is object;

/** The collections that can gain a record every day. */
const FIELD_TYPE_CHECKS: Partial<Record<StoredCollectionName, FieldTypeCheck>> = {
  logs: hasLogFieldTypes,
  measurements: hasMeasurementFieldTypes,
};

export function listValidRecords(collection: StoredCollectionName, records: unknown[]): object[] {
  return records.flatMap((record) => {
    const result = v.safeParse(STORED_COLLECTIONS[collection].schema, record);
    return result.success ? result.output : [];
  });
}

export const isValidPage = ({ collection, records }: Page): boolean =>
  records.every((record) => v.is(STORED_COLLECTIONS[collection].schema, record));

/** With `defersOldPages`, a page before its collection's last may only be checked for field types. */
export function validatePages(rawPages: RawPage[], defersOldPages: boolean): LoadedPages {
  const lastPages = keyBy(rawPages, 'collection');
  const result: LoadedPages = { pages: [], damagedPages: [], unvalidatedPages: [] };
  for (const rawPage of rawPages) {
    const { collection, pageNumber, records: rawRecords } = rawPage;
    const hasFieldTypes = FIELD_TYPE_CHECKS[collection];
    const isDeferrable = defersOldPages && hasFieldTypes && rawPage !== lastPages[collection];
    const isDeferred = isDeferrable && rawRecords.every(hasFieldTypes);
    const records = isDeferred ? rawRecords : listValidRecords(collection, rawRecords);
    const page = { collection, pageNumber, records };
    result.pages.push(page);
    if (isDeferred) result.unvalidatedPages.push(page);
    if (rawPage.isCorrupt || records.length < rawRecords.length) result.damagedPages.push(rawPage);
  }
  return result;
}
