import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  type Collections,
  mapCollections,
  type RecordOf,
} from '../../records/collections';

type RecordPredicate = <Name extends CollectionName>(name: Name, record: RecordOf<Name>) => boolean;

function listReferencedIds(collections: Collections): Set<string | null> {
  const ids = new Set<string | null>();
  function addParentIds<Name extends CollectionName>(name: Name): void {
    for (const record of collections[name]) ids.add(COLLECTIONS[name].getParentId(record));
  }
  COLLECTION_NAMES.forEach(addParentIds);
  for (const { scheduleId, vialId, siteId } of collections.logs) {
    ids.add(scheduleId).add(vialId).add(siteId);
  }
  return ids;
}

/**
 * Removes the records that `isRemovable` accepts, except those that a remaining record refers to: a
 * log must not lose its compound because a phone that never had the log deleted the compound.
 */
export function removeUnreferencedRecords(
  collections: Collections,
  isRemovable: RecordPredicate,
): Collections {
  const keepRecords = (referencedIds: Set<string | null>) =>
    mapCollections((name) =>
      collections[name].filter(
        (record) =>
          !isRemovable(name, record) || referencedIds.has(COLLECTIONS[name].getId(record)),
      ),
    );
  const unremovable = keepRecords(new Set());
  // A skip refers to its schedule, and only that to the compound.
  const withParents = keepRecords(listReferencedIds(unremovable));
  return keepRecords(listReferencedIds(withParents));
}
