import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { PREFERENCE_NAMES, type Settings } from '../../types/settings';
import type { Tombstone } from '../../types/tombstone';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordOf,
  type StoredRecords,
} from './collections';
import { diffRecords } from './recordDiff';
import {
  getNextUpdatedAt,
  getTombstoneId,
  hasSameUserFields,
  mapDeletionTimes,
} from './recordVersions';

type Unstamped<Name extends CollectionName> = Omit<RecordOf<Name>, 'updatedAt'>;

/** The next value of each collection that changes. A record's `updatedAt` is ignored. */
export type RecordChanges = { [Name in CollectionName]?: Unstamped<Name>[] } & {
  settings?: Settings;
};

function stampCollection<Name extends CollectionName>(
  name: Name,
  { previous, next }: Record<'previous' | 'next', RecordOf<Name>[]>,
  tombstones: Tombstone[],
  nowMs: number,
) {
  const { removed, added } = diffRecords(previous, next);
  const removedById = new Map(removed.map((record) => [getTombstoneId(name, record), record]));
  const addedIds = new Set(added.map((record) => getTombstoneId(name, record)));
  const [obsoleteTombstones, keptTombstones] = partition(
    tombstones,
    ({ id }) => addedIds.has(id) || removedById.has(id),
  );
  const deletionTimes = mapDeletionTimes(obsoleteTombstones);

  function stampRecord(record: RecordOf<Name>): RecordOf<Name> {
    const id = getTombstoneId(name, record);
    const stored = removedById.get(id);
    const updatedAt =
      stored && hasSameUserFields(name, stored, record)
        ? stored.updatedAt
        : getNextUpdatedAt(deletionTimes.get(id) ?? stored?.updatedAt, nowMs);
    return { ...record, updatedAt };
  }

  const stampedRecords = new Map(added.map((record) => [record, stampRecord(record)]));
  const newTombstones = [...removedById]
    .filter(([id]) => !addedIds.has(id))
    .map(([id, record]) => ({ id, updatedAt: getNextUpdatedAt(record.updatedAt, nowMs) }));
  return {
    records: added.length ? next.map((record) => stampedRecords.get(record) ?? record) : next,
    tombstones: keptTombstones.concat(newTombstones),
  };
}

function stampPreferences(previous: Settings, next: Settings, nowMs: number): Settings {
  const changedNames = PREFERENCE_NAMES.filter((name) => !isEqual(previous[name], next[name]));
  if (changedNames.length === 0) return next;
  const preferencesUpdatedAt = { ...previous.preferencesUpdatedAt };
  for (const name of changedNames) {
    preferencesUpdatedAt[name] = getNextUpdatedAt(preferencesUpdatedAt[name], nowMs);
  }
  return { ...next, preferencesUpdatedAt };
}

/** Sets `updatedAt` on each record that the user added or changed, and a tombstone for each removal. */
export function stampRecords(
  stored: Collections,
  changes: RecordChanges,
  nowMs: number,
): Partial<Collections> {
  const stamped: Partial<Collections> = {};
  let { tombstones } = stored;
  for (const name of COLLECTION_NAMES) {
    if (name === 'tombstones') continue;
    // Only the added records can lack `updatedAt`, and each of them gets one.
    const next = changes[name] as Collections[typeof name] | undefined;
    if (!next || next === stored[name]) continue;
    const result = stampCollection(name, { previous: stored[name], next }, tombstones, nowMs);
    Object.assign(stamped, { [name]: result.records });
    tombstones = result.tombstones;
  }
  return { ...stamped, tombstones };
}

export const stampChanges = (
  stored: StoredRecords,
  changes: RecordChanges,
  nowMs: number,
): Partial<StoredRecords> => ({
  ...stampRecords(stored, changes, nowMs),
  settings: stampPreferences(stored.settings, changes.settings ?? stored.settings, nowMs),
});
