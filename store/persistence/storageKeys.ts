import type { CollectionName, StorageProblem } from '../../types/storageProblem';

const KEY_PREFIX = 'pinwheel:';
const LOG_PAGE_KEY_PATTERN = /^pinwheel:logs:(\d+)$/;
const RECOVERY_KEY_PATTERN = /^pinwheel:recovery:(corrupt|invalidRecords):(\w+):/;

export const isAppKey = (key: string): boolean => key.startsWith(KEY_PREFIX);

export const getCollectionKey = (collection: CollectionName): string =>
  `${KEY_PREFIX}${collection}`;

export const getLogPageKey = (pageNumber: number): string => `${KEY_PREFIX}logs:${pageNumber}`;

/** The page numbers of the logs keys among `keys`, ascending. */
export const listLogPageNumbers = (keys: readonly string[]): number[] =>
  keys
    .flatMap((key) => LOG_PAGE_KEY_PATTERN.exec(key)?.[1] ?? [])
    .map(Number)
    .sort((first, second) => first - second);

type RecoveryKeyParts = Pick<StorageProblem, 'kind' | 'collection'>;

/** The key describes the problem, because the value has to stay exactly as it was found. */
export const getRecoveryKey = ({ kind, collection }: RecoveryKeyParts, id: string): string =>
  `${KEY_PREFIX}recovery:${kind}:${collection}:${id}`;

export function parseRecoveryKey(key: string): RecoveryKeyParts | null {
  const match = RECOVERY_KEY_PATTERN.exec(key);
  return match && ({ kind: match[1], collection: match[2] } as RecoveryKeyParts);
}
