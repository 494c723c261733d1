import chunk from 'lodash/chunk';

import { BACKUP_KEY_PATTERN } from '../../types/settings';

const GROUP_LENGTH = 4;

/** The key as the user sees it: eight groups such as `9F3A`. */
export const listKeyGroups = (key: string): string[] =>
  chunk(key.toUpperCase(), GROUP_LENGTH).map((digits) => digits.join(''));

/**
 * Accepts any letter case, spacing and dashes, and the letters that handwriting confuses with 0 and
 * 1. Null where `text` cannot be a key.
 */
export function parseBackupKey(text: string): string | null {
  const key = text
    .toLowerCase()
    .replace(/[\s\u2010-\u2015-]/g, '')
    .replace(/o/g, '0')
    .replace(/[il]/g, '1');
  return BACKUP_KEY_PATTERN.test(key) ? key : null;
}
