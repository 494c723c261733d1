import type { BackupSettings } from '../../types/settings';
import type { CollectionName, Collections } from '../records/collections';

export type Backup = Collections & { createdAt: string; preferences: BackupSettings };

type FileErrorCode = 'tooLarge' | 'unreadable' | 'empty' | 'truncated' | 'foreign' | 'newerVersion';

export type RecordErrorCode =
  'invalidRecord' | 'impossibleDate' | 'implausibleDate' | 'duplicateId';

export type BackupError =
  | { errorCode: FileErrorCode }
  | { errorCode: 'invalidSection'; fieldPath: string }
  | {
      errorCode: RecordErrorCode;
      collection: CollectionName;
      recordIndex: number;
      /** Null where the record as a whole is invalid. */
      fieldPath: string | null;
    };

export type BackupResult = { ok: true; backup: Backup } | ({ ok: false } & BackupError);
