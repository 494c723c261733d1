import { COLLECTION_NAMES, type Collections } from './collections';

type Records = readonly { updatedAt: string }[];

/** A collection is replaced on each change, so its array identifies its contents. */
const lastUpdatedAtByRecords = new WeakMap<Records, string>();

function getLastUpdatedAt(records: Records): string {
  const lastUpdatedAt =
    lastUpdatedAtByRecords.get(records) ??
    records.reduce((latest, { updatedAt }) => (updatedAt > latest ? updatedAt : latest), '');
  lastUpdatedAtByRecords.set(records, lastUpdatedAt);
  return lastUpdatedAt;
}

/** Whether the user added, changed or deleted a record after `timestamp`. */
export function hasChangesAfter(collections: Collections, timestamp: string): boolean {
  const lists: Records[] = COLLECTION_NAMES.map((name) => collections[name]);
  // The last record is usually the newest, which spares reading every log after a save.
  return (
    lists.some((records) => (records.at(-1)?.updatedAt ?? '') > timestamp) ||
    lists.some((records) => getLastUpdatedAt(records) > timestamp)
  );
}
