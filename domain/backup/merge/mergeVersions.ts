import * as v from 'valibot';

import {
  type CollectionName,
  COLLECTIONS,
  type Collections,
  mapCollections,
  type RecordOf,
} from '../../records/collections';
import {
  getTombstoneId,
  hasSameUserFields,
  mapDeletionTimes,
  omitAppFields,
} from '../../records/recordVersions';
import { removeUnreferencedRecords } from './references';

/** Parsing puts the fields in the schema's order, so that equal content gives equal text. */
const serializeContent = <Name extends CollectionName>(name: Name, record: RecordOf<Name>) =>
  JSON.stringify(omitAppFields(name, v.parse(COLLECTIONS[name].schema, record)));

/** Ties break by content, so that both phones choose the same version. */
function isLaterVersion<Name extends CollectionName>(
  name: Name,
  record: RecordOf<Name>,
  other: RecordOf<Name>,
): boolean {
  if (record.updatedAt !== other.updatedAt) return record.updatedAt > other.updatedAt;
  if (hasSameUserFields(name, record, other)) return false;
  return serializeContent(name, record) > serializeContent(name, other);
}

function listLatestVersions<Name extends CollectionName>(
  name: Name,
  localRecords: RecordOf<Name>[],
  incomingRecords: RecordOf<Name>[],
): RecordOf<Name>[] {
  const { getId } = COLLECTIONS[name];
  const recordsById = new Map(localRecords.map((record) => [getId(record), record]));
  for (const record of incomingRecords) {
    const localRecord = recordsById.get(getId(record));
    if (!localRecord || isLaterVersion(name, record, localRecord)) {
      recordsById.set(getId(record), record);
    }
  }
  return [...recordsById.values()];
}

/**
 * The latest version of every record of either side, without those that were deleted since. The
 * result is the same for either order of the arguments. Unchanged records of `local` keep their
 * identity.
 */
export function mergeVersions(local: Collections, incoming: Collections): Collections {
  const latest = mapCollections((name) => listLatestVersions(name, local[name], incoming[name]));
  const deletionTimes = mapDeletionTimes(latest.tombstones);
  const obsoleteIds = new Set<string>();

  const merged = removeUnreferencedRecords(latest, (name, record) => {
    const id = getTombstoneId(name, record);
    const deletedAt = deletionTimes.get(id);
    if (deletedAt === undefined) return false;
    if (deletedAt < record.updatedAt) obsoleteIds.add(id);
    return deletedAt >= record.updatedAt;
  });
  return { ...merged, tombstones: merged.tombstones.filter(({ id }) => !obsoleteIds.has(id)) };
}
