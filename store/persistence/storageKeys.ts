import { type StoredCollectionName, isStoredCollectionName } from './storedCollections';
import type { StorageProblem } from './storageProblems';

const KEY_PREFIX = 'pinwheel:';
const PAGE_KEY_PATTERN = /^pinwheel:(\w+)(?::(\d+))?$/;
const RECOVERY_KEY_PATTERN = /^pinwheel:recovery:(corrupt|invalidRecords):(\w+):/;

export type PageLocation = { collection: StoredCollectionName; pageNumber: number };

export const isAppKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

/** As in format 1, only the logs name their page 0. */
export const getPageKey = (collection: StoredCollectionName, pageNumber = 0): string =>
  pageNumber === 0 && collection !== 'logs'
    ? `${KEY_PREFIX}${collection}`
    : `${KEY_PREFIX}${collection}:${pageNumber}`;

export function parsePageKey(key: string): PageLocation | null {
  const [, collection = '', pageNumber = 0] = PAGE_KEY_PATTERN.exec(key) ?? [];
  return isStoredCollectionName(collection) ? { collection, pageNumber: Number(pageNumber) } : null;
}

type RecoveryKeyParts = Pick<StorageProblem, 'kind' | 'collection'>;

/** The key describes the problem, because the value has to stay exactly as it was found. */
export const getRecoveryKey = ({ kind, collection }: RecoveryKeyParts, id: string): string =>
  `${KEY_PREFIX}recovery:${kind}:${collection}:${id}`;

export function parseRecoveryKey(key: string): RecoveryKeyParts | null {
  const match = RECOVERY_KEY_PATTERN.exec(key);
  return match && ({ kind: match[1], collection: match[2] } as RecoveryKeyParts);
}
