import attempt from 'lodash/attempt';
import isError from 'lodash/isError';
import * as v from 'valibot';

import { TimestampSchema } from '../../types/fields';
import { BackupSettingsSchema } from '../../types/settings';
import {
  COLLECTION_NAMES,
  COLLECTIONS,
  type Collections,
  mapCollections,
  type StoredRecords,
} from '../records/collections';
import { KnownVersionSchema, NewerFormatSchema, RecordListSchema } from '../records/formatVersion';
import type { FractionListener } from '../records/mapInChunks';
import { FORMAT_VERSION, migrateCollections } from '../records/migrations/migrations';
import { toTimestamp } from '../time/localTime';
import { InvalidBackupError, parseCollections } from './backupRecords';
import type { Backup, BackupResult } from './backupTypes';
import { isPlausibleDate } from './implausibleDates';

/** What restores within a heap of 256 MB, as `benchmarks/restoreMemory.ts` checks. */
export const MAX_BACKUP_SIZE_BYTES = 40_000_000;

const BACKUP_FORMAT = 'pinwheel-backup';
const FILE_SIGNATURE = `{"format":"${BACKUP_FORMAT}"`;

const FormatSchema = v.looseObject({ format: v.literal(BACKUP_FORMAT) });
const HeaderSchema = v.object({
  version: KnownVersionSchema,
  createdAt: v.pipe(TimestampSchema, v.check(isPlausibleDate)),
  preferences: v.unknown(),
});

export const createBackup = (records: StoredRecords, nowMs: number): Backup => ({
  createdAt: toTimestamp(nowMs),
  // Parsing drops the settings that belong to this phone.
  preferences: v.parse(BackupSettingsSchema, {
    ...records.settings,
    // Pro may have ended by the time of the restore, and a lapse locks nothing.
    proEndedAt: records.settings.isPro ? toTimestamp(nowMs) : records.settings.proEndedAt,
  }),
  ...mapCollections((name) => {
    const { localFields } = COLLECTIONS[name];
    const collections: Collections = records;
    return collections[name].map((record) =>
      localFields ? { ...record, ...localFields } : record,
    );
  }),
});

export const serializeBackup = (backup: Partial<Backup>): string =>
  JSON.stringify({ format: BACKUP_FORMAT, version: FORMAT_VERSION, ...backup });

/** Tells a cut-off or damaged backup from another file that is not JSON. */
function isBackupFragment(text: string): boolean {
  const start = text.slice(0, 200).replace(/\s/g, '');
  return FILE_SIGNATURE.startsWith(start) || text.includes(`"${BACKUP_FORMAT}"`);
}

function parseSections<Schema extends v.GenericSchema>(schema: Schema, value: unknown) {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const fieldPath = v.getDotPath(result.issues[0]) ?? '';
  throw new InvalidBackupError({ errorCode: 'invalidSection', fieldPath });
}

type ParseOptions = { timeZone: string; onProgress?: FractionListener };

async function parseContents(file: unknown, options: ParseOptions): Promise<Backup> {
  const { version, createdAt, preferences } = parseSections(HeaderSchema, file);
  const names = COLLECTION_NAMES.filter((name) => COLLECTIONS[name].firstVersion <= version);
  const sections = parseSections(v.object(v.entriesFromList(names, RecordListSchema)), file);
  const migrated = migrateCollections({ ...sections, settings: [preferences] }, version, {
    timestamp: createdAt,
    timeZone: options.timeZone,
  });
  return {
    createdAt,
    ...parseSections(v.object({ preferences: BackupSettingsSchema }), {
      preferences: migrated.settings?.[0],
    }),
    ...(await parseCollections(migrated, options.onProgress)),
  };
}

/** Migrates and validates the whole file. The result names the first fault; no text makes it reject. */
export async function parseBackup(text: string, options: ParseOptions): Promise<BackupResult> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') return { ok: false, errorCode: 'empty' };

  const value: unknown = attempt(JSON.parse, json);
  if (isError(value)) {
    return { ok: false, errorCode: isBackupFragment(json) ? 'truncated' : 'foreign' };
  }
  if (!v.is(FormatSchema, value)) return { ok: false, errorCode: 'foreign' };
  if (v.is(NewerFormatSchema, value)) return { ok: false, errorCode: 'newerVersion' };

  // Without an `await` here, the text is freed before the records are copied.
  return parseContents(value, options).then(
    (backup): BackupResult => ({ ok: true, backup }),
    (error: unknown): BackupResult => {
      if (error instanceof InvalidBackupError) return { ok: false, ...error.details };
      throw error;
    },
  );
}
