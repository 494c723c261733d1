import chunk from 'lodash/chunk';

import { RECORDS_PER_PAGE } from '../../constants/limits';
import type { RecordDiff } from '../../domain/records/recordDiff';
import { getPageKey, type PageLocation } from './storageKeys';
import { STORED_COLLECTIONS, type StoredCollectionName } from './storedCollections';

/** Up to this many records, a native search for each is faster than one loop over a page. */
const MAX_NATIVE_SEARCH_COUNT = 8;

/** The records of one storage key. */
export type Page = PageLocation & { records: object[] };

export const getKeyOfPage = ({ collection, pageNumber }: PageLocation): string =>
  getPageKey(collection, pageNumber);

export const listPageRecords = (pages: Page[], collection: StoredCollectionName): object[] =>
  ([] as object[]).concat(
    ...pages.filter((page) => page.collection === collection).map((page) => page.records),
  );

export const createPages = (
  collection: StoredCollectionName,
  records: object[],
  firstPageNumber = 0,
): Page[] =>
  chunk(records, RECORDS_PER_PAGE).map((pageRecords, index) => ({
    collection,
    pageNumber: firstPageNumber + index,
    records: pageRecords,
  }));

/** Fills the last page and continues into new ones, none of them below `minPageNumber`. */
function appendRecords(
  pages: Page[],
  collection: StoredCollectionName,
  records: object[],
  minPageNumber: number,
): Page[] {
  if (records.length === 0) return pages;
  const lastPage = pages.findLast((page) => page.collection === collection);
  if (!lastPage || lastPage.pageNumber < minPageNumber) {
    return [...pages, ...createPages(collection, records, minPageNumber)];
  }
  const freeCount = Math.max(0, RECORDS_PER_PAGE - lastPage.records.length);
  const filledPage = freeCount
    ? { ...lastPage, records: [...lastPage.records, ...records.slice(0, freeCount)] }
    : lastPage;
  return [
    ...pages.map((page) => (page === lastPage ? filledPage : page)),
    ...createPages(collection, records.slice(freeCount), lastPage.pageNumber + 1),
  ];
}

/** A record stays in the page that it was first written to. Unchanged pages keep their identity. */
export function applyDiffToPages(
  pages: Page[],
  collection: StoredCollectionName,
  { removed, added }: RecordDiff<object>,
  minNewPageNumber: number,
): Page[] {
  const { getId } = STORED_COLLECTIONS[collection];
  const removedRecords = new Set(removed);
  const removedIds = new Set(removed.map(getId));
  const addedRecordsById = new Map(added.map((record) => [getId(record), record]));

  const hasRemovedRecord = ({ records }: Page): boolean =>
    removed.length <= MAX_NATIVE_SEARCH_COUNT
      ? removed.some((record) => records.includes(record))
      : records.some((record) => removedRecords.has(record));

  function updatePage(page: Page): Page {
    if (page.collection !== collection || !hasRemovedRecord(page)) return page;
    const records = page.records.flatMap((record) =>
      removedRecords.has(record) ? (addedRecordsById.get(getId(record)) ?? []) : record,
    );
    return { ...page, records };
  }

  const newRecords = added.filter((record) => !removedIds.has(getId(record)));
  return appendRecords(pages.map(updatePage), collection, newRecords, minNewPageNumber);
}
