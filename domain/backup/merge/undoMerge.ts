import differenceBy from 'lodash/differenceBy';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { Settings } from '../../../types/settings';
import {
  COLLECTION_NAMES,
  type CollectionName,
  type Collections,
  mapCollections,
  type RecordOf,
  type StoredRecords,
} from '../../records/collections';
import { diffRecords } from '../../records/recordDiff';
import { getTombstoneId } from '../../records/recordVersions';
import { removeUnreferencedRecords } from './references';

/** The records on either side of a restore or an import. */
export type MergeUndo = Record<'before' | 'after', StoredRecords>;

/** The records of `next` that are new or have another `updatedAt` than in `previous`. */
function listChangedRecords<Name extends CollectionName>(
  name: Name,
  previous: Collections,
  next: Collections,
): RecordOf<Name>[] {
  const { removed, added } = diffRecords(previous[name], next[name]);
  return differenceBy(added, removed, (record) => getTombstoneId(name, record) + record.updatedAt);
}

/**
 * False once the user has changed or referred to a schedule or vial that the merge added or changed.
 * An undo would keep that record without its logs: a slot would open again, or a vial fill up.
 */
export function canUndoMerge(current: Collections, { before, after }: MergeUndo): boolean {
  const mergedIds = new Set<string | null>(
    (['schedules', 'vials'] as const).flatMap((name) =>
      listChangedRecords(name, before, after).map(({ id }) => id),
    ),
  );
  return !COLLECTION_NAMES.some((name) =>
    listChangedRecords(name, after, current).some(
      (record) =>
        ('id' in record && mergedIds.has(record.id)) ||
        ('scheduleId' in record && mergedIds.has(record.scheduleId)) ||
        ('vialId' in record && mergedIds.has(record.vialId)),
    ),
  );
}

function revertSettings(current: Settings, { before, after }: MergeUndo): Settings {
  const names = Object.keys(current) as (keyof Settings)[];
  const unchangedNames = names.filter((name) => isEqual(current[name], after.settings[name]));
  const reverted = { ...current, ...pick(before.settings, unchangedNames) };
  return isEqual(reverted, current) ? current : reverted;
}

/**
 * Reverts what a merge did, and writes no tombstone, so that the same file can be restored again.
 * A record that the user has changed since stays, and so does what it refers to.
 */
export function undoMerge(current: StoredRecords, undo: MergeUndo): StoredRecords {
  const addedRecords = new Set<object>();

  function revertCollection<Name extends CollectionName>(name: Name): RecordOf<Name>[] {
    const getId = (record: RecordOf<Name>) => getTombstoneId(name, record);
    const { before, after }: Record<keyof MergeUndo, Collections> = undo;
    const records = (current as Collections)[name];
    const { removed, added } = diffRecords(before[name], after[name]);
    const previousById = new Map(removed.map((record) => [getId(record), record]));
    const mergedTimes = new Map(added.map((record) => [getId(record), record.updatedAt]));
    const currentIds = new Set(records.map(getId));

    const revertedRecords = records.map((record) => {
      if (mergedTimes.get(getId(record)) !== record.updatedAt) return record;
      const previous = previousById.get(getId(record));
      if (!previous) addedRecords.add(record);
      return previous ?? record;
    });
    return revertedRecords.concat(
      removed.filter((record) => !mergedTimes.has(getId(record)) && !currentIds.has(getId(record))),
    );
  }

  const reverted = mapCollections(revertCollection);
  return {
    ...removeUnreferencedRecords(reverted, (_name, record) => addedRecords.has(record)),
    settings: revertSettings(current.settings, undo),
  };
}
