import cloneDeep from 'lodash/cloneDeep';
import mapValues from 'lodash/mapValues';
import set from 'lodash/set';

import { parseBackup } from '../../domain/backup/backup';
import type { Backup } from '../../types/backup';
import backupFile from '../fixtures/backup-v1.json';
import storageDump from '../fixtures/storage-v1.json';

export const BACKUP_TEXT = JSON.stringify(backupFile);

export function parseValidBackup(text = BACKUP_TEXT): Backup {
  const result = parseBackup(text);
  if (!result.ok) throw new Error(`Expected a valid backup, got ${JSON.stringify(result)}`);
  return result.backup;
}

/** The stored values from which the backup fixture was made, as the storage holds them. */
export const STORED_VALUES = mapValues(storageDump, (value) => JSON.stringify(value));

/** Parses the backup fixture with the value at `path` replaced. */
export const parseWithValue = (path: string, value: unknown) =>
  parseBackup(JSON.stringify(set(cloneDeep(backupFile), path, value)));
