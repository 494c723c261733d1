import * as v from 'valibot';

import { CompoundSchema } from './compound';
import { InjectionLogSchema } from './injectionLog';
import { ScheduleSchema } from './schedule';
import type { Preferences } from './settings';
import { SiteSchema } from './site';
import { SkippedSlotSchema } from './skippedSlot';
import { SnoozedSlotSchema } from './snoozedSlot';
import { VialSchema } from './vial';

export const BACKUP_RECORD_SCHEMAS = {
  compounds: CompoundSchema,
  // Notification ids have a meaning only on the phone that scheduled them.
  schedules: v.omit(ScheduleSchema, ['notificationIds']),
  sites: SiteSchema,
  vials: VialSchema,
  skippedSlots: SkippedSlotSchema,
  snoozedSlots: SnoozedSlotSchema,
  logs: InjectionLogSchema,
};

export type BackupCollection = keyof typeof BACKUP_RECORD_SCHEMAS;

export type BackupRecords = {
  [Name in BackupCollection]: v.InferOutput<(typeof BACKUP_RECORD_SCHEMAS)[Name]>[];
};

export type Backup = BackupRecords & { createdAt: string; preferences: Preferences };

type FileErrorCode = 'tooLarge' | 'unreadable' | 'empty' | 'truncated' | 'foreign' | 'newerVersion';

export type RecordErrorCode = 'invalidRecord' | 'impossibleDate' | 'duplicateId';

export type BackupError =
  | { errorCode: FileErrorCode }
  | { errorCode: 'invalidSection'; fieldPath: string }
  | {
      errorCode: RecordErrorCode;
      collection: BackupCollection;
      recordIndex: number;
      /** Null where the record as a whole is invalid. */
      fieldPath: string | null;
    };

export type BackupResult = { ok: true; backup: Backup } | ({ ok: false } & BackupError);
