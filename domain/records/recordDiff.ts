import difference from 'lodash/difference';

/** A changed record is in both lists: its old value in `removed` and its new one in `added`. */
export type RecordDiff<Item> = { removed: Item[]; added: Item[] };

/** Compares by reference. The common start and end are skipped, so one change builds no large set. */
export function diffRecords<Item>(
  previous: readonly Item[],
  next: readonly Item[],
): RecordDiff<Item> {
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
  return { removed: difference(previousRest, nextRest), added: difference(nextRest, previousRest) };
}
