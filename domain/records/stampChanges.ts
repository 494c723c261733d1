import isEqual from 'lodash/isEqual';
import partition from 'lodash/partition';

import { PREFERENCE_NAMES, type Settings } from '../../types/settings';
import type { Tombstone } from '../../types/tombstone';
import type { LogDiff } from '../logs/logIndex';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  type RecordOf,
  type StoredRecords,
} from './collections';
import { diffRecords, type RecordDiff } from './recordDiff';
import {
  getNextUpdatedAt,
  getTombstoneId,
  hasSameUserFields,
  mapDeletionTimes,
} from './recordVersions';

type Unstamped<Name extends CollectionName> = Omit<RecordOf<Name>, 'updatedAt'>;

/** The next value of each collection that changes. A record's `updatedAt` is ignored. */
type CollectionChanges = { [Name in CollectionName]?: Unstamped<Name>[] };

/** A change to the logs is a diff, so that a save does not compare the whole history. */
export type RecordChanges = Omit<CollectionChanges, 'logs'> & {
  logs?: never;
  logDiff?: LogDiff;
  settings?: Settings;
};

/** Changes with their own `updatedAt` values and tombstones. A merge has `logs` and no `logDiff`. */
export type StampedChanges = Partial<StoredRecords> & { logDiff?: LogDiff };

/** Returns a stamped copy of each added record, by that record, and the next `tombstones`. */
function stampDiff<Name extends CollectionName>(
  name: Name,
  { removed, added }: RecordDiff<RecordOf<Name>>,
  tombstones: Tombstone[],
  nowMs: number,
) {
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
  return { stampedRecords, tombstones: keptTombstones.concat(newTombstones) };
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
  changes: CollectionChanges,
  nowMs: number,
): Partial<Collections> & Pick<Collections, 'tombstones'> {
  const stamped: Partial<Collections> = {};
  let { tombstones } = stored;
  for (const name of COLLECTION_NAMES) {
    if (name === 'tombstones') continue;
    // Only the added records can lack `updatedAt`, and each of them gets one.
    const next = changes[name] as Collections[typeof name] | undefined;
    if (!next || next === stored[name]) continue;
    const diff = diffRecords<RecordOf<typeof name>>(stored[name], next);
    const result = stampDiff(name, diff, tombstones, nowMs);
    const records = next.map((record) => result.stampedRecords.get(record) ?? record);
    Object.assign(stamped, { [name]: records });
    tombstones = result.tombstones;
  }
  return { ...stamped, tombstones };
}

export function stampChanges(
  stored: StoredRecords,
  changes: RecordChanges,
  nowMs: number,
): StampedChanges {
  const collections = stampRecords(stored, changes, nowMs);
  const settings = stampPreferences(stored.settings, changes.settings ?? stored.settings, nowMs);
  const { logDiff } = changes;
  if (!logDiff) return { ...collections, settings };

  const { stampedRecords, tombstones } = stampDiff('logs', logDiff, collections.tombstones, nowMs);
  return {
    ...collections,
    settings,
    tombstones,
    logDiff: { removed: logDiff.removed, added: [...stampedRecords.values()] },
  };
}
