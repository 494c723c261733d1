/** A changed record is in both lists: its old value in `removed` and its new one in `added`. */
export type RecordDiff<Item> = { removed: Item[]; added: Item[] };

/** Lodash's `difference` compares every pair where `excluded` has fewer than 200 items. */
export function excludeRecords<Item>(records: readonly Item[], excluded: readonly Item[]): Item[] {
  const excludedRecords = new Set(excluded);
  return records.filter((record) => !excludedRecords.has(record));
}

/** Compares by reference. The common start and end are skipped, so one change builds no large set. */
export function diffRecords<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): RecordDiff<Item> {
  if (previous === next) return { removed: [], added: [] };
  const sharedLength = Math.min(previous.length, next.length);
  let startCount = 0;
  while (startCount < sharedLength && previous[startCount] === next[startCount]) startCount++;
  let endCount = 0;
  while (
    startCount + endCount < sharedLength &&
    previous[previous.length - 1 - endCount] === next[next.length - 1 - endCount]
  ) {
    endCount++;
  }
  const previousRest = previous.slice(startCount, previous.length - endCount);
  const nextRest = next.slice(startCount, next.length - endCount);
  return {
    removed: excludeRecords(previousRest, nextRest),
    added: excludeRecords(nextRest, previousRest),
  };
}

/** The diff that has the effect of `first` followed by `second`. */
export const joinDiffs = <Item>(
  first: RecordDiff<Item>,
  second: RecordDiff<Item>,
): RecordDiff<Item> => ({
  removed: first.removed.concat(excludeRecords(second.removed, first.added)),
  added: excludeRecords(first.added, second.removed).concat(second.added),
});
