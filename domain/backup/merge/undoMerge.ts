import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';

import type { Settings } from '../../../types/settings';
import {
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
