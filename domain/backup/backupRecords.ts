import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { isCalendarDate } from '../../types/fields';
import {
  COLLECTION_NAMES,
  type CollectionName,
  COLLECTIONS,
  type Collections,
} from '../records/collections';
import { type FractionListener, mapInChunks } from '../records/mapInChunks';
import type { RawCollections } from '../records/migrations/migrationStep';
import type { BackupError, RecordErrorCode } from './backupTypes';
import { findImplausibleDatePath } from './implausibleDates';

export class InvalidBackupError extends Error {
  constructor(readonly details: BackupError) {
    super(`Backup rejected with errorCode "${details.errorCode}"`);
    this.name = 'InvalidBackupError';
  }
}

function parseRecords<Name extends CollectionName>(
  collection: Name,
  values: unknown[],
  onProgress: FractionListener,
) {
  const { schema, getId } = COLLECTIONS[collection];
  const seenIds = new Set<string>();

  function parseRecord(value: unknown, recordIndex: number) {
    const createError = (errorCode: RecordErrorCode, fieldPath: string | null) =>
      new InvalidBackupError({ errorCode, collection, recordIndex, fieldPath });

    const result = v.safeParse(schema, value, { abortEarly: true });
    if (!result.success) {
      const [issue] = result.issues;
      const errorCode = issue.requirement === isCalendarDate ? 'impossibleDate' : 'invalidRecord';
      throw createError(errorCode, v.getDotPath(issue));
    }
    const datePath = findImplausibleDatePath(result.output);
    if (datePath) throw createError('implausibleDate', datePath);
    const id = getId(result.output);
    if (seenIds.has(id)) throw createError('duplicateId', 'id');
    seenIds.add(id);
    return result.output;
  }

  return mapInChunks(values, parseRecord, onProgress);
}

/** Rejects with an `InvalidBackupError` for the first record that cannot be restored. */
export async function parseCollections(
  rawCollections: RawCollections,
  onProgress?: FractionListener,
): Promise<Collections> {
  const totalCount = sumBy(COLLECTION_NAMES, (name) => rawCollections[name]?.length ?? 0);
  const collections: RawCollections = {};
  let parsedCount = 0;
  for (const name of COLLECTION_NAMES) {
    const values = rawCollections[name] ?? [];
    collections[name] = await parseRecords(name, values, (fraction) =>
      onProgress?.((parsedCount + fraction * values.length) / Math.max(totalCount, 1)),
    );
    parsedCount += values.length;
  }
  return collections as Collections;
}
