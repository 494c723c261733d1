import type { TFunction } from 'i18next';

import type { BackupError } from '../../domain/backup/backupTypes';

export function describeBackupError(error: BackupError, t: TFunction): string {
  if (error.errorCode === 'invalidSection') {
    return t('backup.error.invalidSection', { field: error.fieldPath });
  }
  if (!('collection' in error)) return t(`backup.error.${error.errorCode}`);

  const record = t(`backup.record.${error.collection}`, { number: error.recordIndex + 1 });
  return error.fieldPath === null
    ? t('backup.error.malformedRecord', { record })
    : t(`backup.error.${error.errorCode}`, { record, field: error.fieldPath });
}
