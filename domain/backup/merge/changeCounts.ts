import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  type Collections,
} from '../../records/collections';
import { getTombstoneId, hasSameUserFields, mapDeletionTimes } from '../../records/recordVersions';

export const CHANGE_KINDS = ['added', 'changed', 'removed', 'kept'] as const;

/** `kept` counts the records of the file that differ from the phone's later version. */
type ChangeCounts = Record<(typeof CHANGE_KINDS)[number], number>;

export type VisibleCollectionName = Exclude<CollectionName, 'tombstones' | 'snoozedSlots'>;

/** The collections whose records the user sees as such. */
export const VISIBLE_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  (name): name is VisibleCollectionName => name !== 'tombstones' && name !== 'snoozedSlots',
);

type Sides = Record<'local' | 'incoming' | 'merged', Collections>;

/** To the user an archived record is deleted, except a vial, which stays listed. */
const isArchived = (name: CollectionName, record: object): boolean =>
  name !== 'vials' && 'archivedAt' in record && record.archivedAt !== null;

/** Every phone has the built-in sites. */
const isBuiltIn = (record: object): boolean => 'locationKey' in record && !!record.locationKey;

function countCollectionChanges<Name extends CollectionName>(name: Name, sides: Sides) {
  const mapById = (collections: Collections) =>
    new Map(
      collections[name]
        .filter((record) => !isArchived(name, record) && !isBuiltIn(record))
        .map((record) => [COLLECTIONS[name].getId(record), record]),
    );
  const local = mapById(sides.local);
  const incoming = mapById(sides.incoming);
  const merged = mapById(sides.merged);

  const counts: ChangeCounts = { added: 0, changed: 0, removed: 0, kept: 0 };
  for (const [id, after] of merged) {
    const before = local.get(id);
    if (!before) counts.added++;
    else if (!hasSameUserFields(name, before, after)) counts.changed++;
    else if (!hasSameUserFields(name, before, incoming.get(id) ?? before)) counts.kept++;
  }
  const deletionTimes = mapDeletionTimes(sides.merged.tombstones);
  for (const [id, before] of local) {
    if (merged.has(id)) continue;
    const isJoined = deletionTimes.get(getTombstoneId(name, before)) === before.updatedAt;
    // A joined record lives on under the id of one that was counted as added.
    if (isJoined) counts.added = Math.max(0, counts.added - 1);
    counts[isJoined ? 'changed' : 'removed']++;
  }
  return counts;
}

/** What becoming `merged` does to the phone's records, by collection. */
export const countChanges = (sides: Sides) =>
  Object.fromEntries(
    VISIBLE_COLLECTION_NAMES.map((name) => [name, countCollectionChanges(name, sides)]),
  ) as Record<VisibleCollectionName, ChangeCounts>;
