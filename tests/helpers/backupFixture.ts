import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';
import * as v from 'valibot';

import { parseBackup } from '../../domain/backup/backup';
import type { Backup } from '../../domain/backup/backupTypes';
import { COLLECTIONS, mapCollections } from '../../domain/records/collections';
import { migrateCollections } from '../../domain/records/migrations/migrations';
import { BackupSettingsSchema } from '../../types/settings';
import backupFile from '../fixtures/backup-v1.json';
import storageDump from '../fixtures/storage-v1.json';

const timeZone = 'Europe/Berlin';

export const BACKUP_TEXT = JSON.stringify(backupFile);

export const parseBackupText = (text: string) => parseBackup(text, { timeZone });

export async function parseValidBackup(text = BACKUP_TEXT): Promise<Backup> {
  const result = await parseBackupText(text);
  if (!result.ok) throw new Error(`Expected a valid backup, got ${JSON.stringify(result)}`);
  return result.backup;
}

function migrateBackupFixture(): Backup {
  const { format, version, createdAt, preferences, ...sections } = backupFile;
  const context = { timestamp: createdAt, timeZone };
  const migrated = migrateCollections({ ...sections, settings: [preferences] }, version, context);
  return {
    createdAt,
    preferences: v.parse(BackupSettingsSchema, migrated.settings[0]),
    ...mapCollections((name) => v.parse(v.array(COLLECTIONS[name].schema), migrated[name] ?? [])),
  };
}

/** The format 1 backup fixture in the current format, for tests that need it without `await`. */
export const BACKUP = migrateBackupFixture();

/** The stored values from which the backup fixture was made, as the storage holds them. */
export const STORED_VALUES = mapValues(storageDump, (value) => JSON.stringify(value));

/** Parses the backup fixture with the value at `path` replaced. */
export const parseWithValue = (path: string, value: unknown) =>
  parseBackupText(JSON.stringify(set(cloneDeep(backupFile), path, value)));
