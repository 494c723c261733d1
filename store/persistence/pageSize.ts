import { MAX_STORED_VALUE_BYTES } from '../../constants/limits';
import { ActionError } from '../actionError';
import { getKeyOfPage, type Page } from './pages';
import type { StoredCollectionName } from './storedCollections';
import { encodeValue } from './storedValue';

const MAX_BYTES_PER_CODE_UNIT = 3;

/** Whether `text` has more than `byteCount` bytes in UTF-8. A short text is not encoded. */
export const exceedsByteCount = (text: string, byteCount: number): boolean =>
  text.length * MAX_BYTES_PER_CODE_UNIT > byteCount &&
  new TextEncoder().encode(text).length > byteCount;

/** Halves `records` until each part fits one value. */
function divideRecords(records: object[], storageKey: string): object[][] {
  if (!exceedsByteCount(encodeValue(records), MAX_STORED_VALUE_BYTES)) return [records];
  if (records.length === 1) {
    const message = `A record of key "${storageKey}" exceeds ${MAX_STORED_VALUE_BYTES} bytes`;
    throw new ActionError('writeFailed', new RangeError(message));
  }
  const halfCount = Math.ceil(records.length / 2);
  return [records.slice(0, halfCount), records.slice(halfCount)].flatMap((half) =>
    divideRecords(half, storageKey),
  );
}

/**
 * Moves what would make a page exceed `MAX_STORED_VALUE_BYTES` to new pages. A record count alone
 * is no bound, because a schedule grows with every change. `storedPages` are known to fit.
 */
export function splitOversizedPages(
  pages: Page[],
  storedPages: Page[],
  getMinNewPageNumber: (collection: StoredCollectionName) => number,
): Page[] {
  const storedPageSet = new Set(storedPages);
  const result = [...pages];
  for (const [index, page] of pages.entries()) {
    if (storedPageSet.has(page)) continue;
    const [keptRecords = [], ...movedParts] = divideRecords(page.records, getKeyOfPage(page));
    const { collection } = page;
    for (const records of movedParts) {
      result[index] = { ...page, records: keptRecords };
      const lastPage = result.findLast((other) => other.collection === collection) ?? page;
      const pageNumber = Math.max(lastPage.pageNumber + 1, getMinNewPageNumber(collection));
      result.push({ collection, pageNumber, records });
    }
  }
  return result;
}
