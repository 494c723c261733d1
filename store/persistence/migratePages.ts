import differenceBy from 'lodash/differenceBy';
import groupBy from 'lodash/groupBy';
import isObject from 'lodash/isObject';
import mapValues from 'lodash/mapValues';

import { migrateCollections } from '../../domain/records/migrations/migrations';
import type { MigrationContext } from '../../domain/records/migrations/migrationStep';
import { createPages, getKeyOfPage } from './pages';
import type { RawPage } from './readPages';
import {
  STORED_COLLECTION_NAMES,
  STORED_COLLECTIONS,
  type StoredCollectionName,
} from './storedCollections';
import { listValidRecords, type LoadedPages } from './validatePages';

const joinPages = (rawPages: RawPage[]) =>
  mapValues(groupBy(rawPages, 'collection'), (pages) => pages.flatMap((page) => page.records));

/** The pages of `collection` that hold a record which is missing from `validRecords`. */
function listIncompletePages(
  rawPages: RawPage[],
  collection: StoredCollectionName,
  validRecords: object[],
): RawPage[] {
  const { getId } = STORED_COLLECTIONS[collection];
  const unmatchedIds = new Set(validRecords.map(getId));
  const claimValidId = (record: unknown) => isObject(record) && unmatchedIds.delete(getId(record));
  return rawPages.filter(
    (page) =>
      page.collection === collection &&
      page.records.filter(claimValidId).length < page.records.length,
  );
}

/** Migrates whole collections, validates them and divides them into pages again. Writes nothing. */
export function migratePages(rawPages: RawPage[], context: MigrationContext): LoadedPages {
  const migratedByVersion = Object.entries(groupBy(rawPages, 'version')).map(([version, pages]) =>
    migrateCollections(joinPages(pages), Number(version), context),
  );
  const damagedPages = rawPages.filter(({ isCorrupt }) => isCorrupt);
  const filledPages = STORED_COLLECTION_NAMES.flatMap((collection) => {
    const records = migratedByVersion.flatMap((collections) => collections[collection] ?? []);
    const validRecords = listValidRecords(collection, records);
    if (validRecords.length < records.length) {
      damagedPages.push(...listIncompletePages(rawPages, collection, validRecords));
    }
    return createPages(collection, validRecords);
  });
  // A key that is no longer needed is emptied, so that no record of the old format remains.
  const emptyPages = differenceBy(rawPages, filledPages, getKeyOfPage).map(
    ({ collection, pageNumber }) => ({ collection, pageNumber, records: [] }),
  );
  return { pages: [...filledPages, ...emptyPages], damagedPages, unvalidatedPages: [] };
}
