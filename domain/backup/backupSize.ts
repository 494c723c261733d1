import sumBy from 'lodash/sumBy';

import { COLLECTION_NAMES, type Collections } from '../records/collections';
import { MAX_BACKUP_SIZE_BYTES } from './backup';

/** An encrypted backup is in Base64. */
const ENCRYPTION_FACTOR = 4 / 3;

/** Whether a backup of `records` can be restored. It builds no text of the whole. */
export function fitsInBackup(records: Collections): boolean {
  const encoder = new TextEncoder();
  const sizeBytes = sumBy(COLLECTION_NAMES, (name) =>
    sumBy<object>(records[name], (record) => encoder.encode(`${JSON.stringify(record)},`).length),
  );
  return sizeBytes * ENCRYPTION_FACTOR < MAX_BACKUP_SIZE_BYTES;
}
