import min from 'lodash/min';

import { DAY_MS } from '../../constants/time';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { StoredRecords } from '../records/collections';
import { hasChangesAfter } from '../records/hasChangesAfter';
import { isAheadOfClock } from '../schedules/recentLog';

export const REMINDER_LOG_COUNT = 20;
export const REMINDER_DAY_COUNT = 90;
const POSTPONE_DAY_COUNT = 14;

type BackupReminderReason = 'logCount' | 'age';

const countElapsedDays = (timestamp: string, nowMs: number): number =>
  (nowMs - Date.parse(timestamp)) / DAY_MS;

/** A time that a wrong clock recorded must hold back no reminder. */
const ignoreIfAhead = (timestamp: string | null, nowMs: number): string | null =>
  timestamp && isAheadOfClock(timestamp, nowMs) ? null : timestamp;

/** Null where no backup is due. Without a backup, the days count from the first routine. */
export function findBackupReminderReason(
  records: StoredRecords,
  nowMs: number,
): BackupReminderReason | null {
  const lastBackupAt = ignoreIfAhead(records.settings.lastBackupAt, nowMs);
  const postponedAt = ignoreIfAhead(records.settings.backupReminderPostponedAt, nowMs);
  if (postponedAt && countElapsedDays(postponedAt, nowMs) < POSTPONE_DAY_COUNT) return null;

  // New logs are appended, so those that the backup lacks are at the end.
  const unsavedLogs = records.logs
    .slice(-REMINDER_LOG_COUNT)
    .filter(({ createdAt }) => createdAt > (lastBackupAt ?? ZERO_TIMESTAMP));
  if (unsavedLogs.length === REMINDER_LOG_COUNT) return 'logCount';

  const startedAt = lastBackupAt ?? min(records.compounds.map(({ createdAt }) => createdAt));
  if (!startedAt || countElapsedDays(startedAt, nowMs) < REMINDER_DAY_COUNT) return null;
  return hasChangesAfter(records, lastBackupAt ?? ZERO_TIMESTAMP) ? 'age' : null;
}
