import * as v from 'valibot';

import {
  BACKUP_RECORD_SCHEMAS,
  type BackupCollection,
  type BackupError,
  type RecordErrorCode,
} from '../../types/backup';
import { mapChunks, type SteppedTask } from '../records/steppedTask';

/** The fields whose value starts with `YYYY-MM-DD`. Their schemas allow 31 days in every month. */
const DATE_FIELDS = [
  'anchorAt',
  'archivedAt',
  'createdAt',
  'endDate',
  'expiresAt',
  'firstSlotKey',
  'lastSlotKey',
  'lowWarningAt',
  'openedAt',
  'slotKey',
  'snoozedUntil',
  'takenAt',
  'updatedAt',
] as const;

type CheckedFields = Partial<Record<(typeof DATE_FIELDS)[number], string | null>> & {
  id?: string;
  revisions?: CheckedFields[];
};

export class InvalidRecordError extends Error {
  constructor(readonly details: Extract<BackupError, { errorCode: RecordErrorCode }>) {
    super(`Backup record ${details.collection}[${details.recordIndex}]: ${details.errorCode}`);
    this.name = 'InvalidRecordError';
  }
}

export function isCalendarDate(text: string): boolean {
  const day = Number(text.slice(8, 10));
  if (day <= 28) return true;
  const monthIndex = Number(text.slice(5, 7)) - 1;
  return new Date(Date.UTC(Number(text.slice(0, 4)), monthIndex, day)).getUTCDate() === day;
}

function findImpossibleDateField(record: CheckedFields): string | undefined {
  const field = DATE_FIELDS.find((name) => record[name] && !isCalendarDate(record[name]));
  return field ?? (record.revisions?.some(findImpossibleDateField) ? 'revisions' : undefined);
}

/** Throws an `InvalidRecordError` for the first of `values` that cannot be restored. */
export function* parseRecords<Name extends BackupCollection>(
  collection: Name,
  values: unknown[],
): SteppedTask<v.InferOutput<(typeof BACKUP_RECORD_SCHEMAS)[Name]>[]> {
  const seenIds = new Set<string>();
  let recordIndex = 0;
  const createError = (errorCode: RecordErrorCode, fieldPath: string | null) =>
    new InvalidRecordError({ errorCode, collection, recordIndex, fieldPath });

  function parseRecord(value: unknown) {
    const result = v.safeParse(BACKUP_RECORD_SCHEMAS[collection], value, { abortEarly: true });
    if (!result.success) throw createError('invalidRecord', v.getDotPath(result.issues[0]));

    const record: CheckedFields = result.output;
    const dateField = findImpossibleDateField(record);
    if (dateField) throw createError('impossibleDate', dateField);
    if (record.id) {
      if (seenIds.has(record.id)) throw createError('duplicateId', 'id');
      seenIds.add(record.id);
    }
    recordIndex++;
    return result.output;
  }

  const chunks = yield* mapChunks(values, (chunk) => chunk.map(parseRecord));
  return chunks.flat();
}
