import type { StoredCollectionName } from './storedCollections';

export type StorageProblem = {
  /**
   * `corrupt` and `invalidRecords` have a recovery copy, and their key is in use again.
   * `unreadable` and `newerVersion` leave their key untouched and refuse writes to it.
   */
  kind: 'corrupt' | 'invalidRecords' | 'unreadable' | 'newerVersion';
  collection: StoredCollectionName;
  /** The recovery key where there is a copy, otherwise the key that could not be used. */
  storageKey: string;
  isAcknowledged: boolean;
};

const SLOT_COLLECTIONS: StoredCollectionName[] = ['schedules', 'logs', 'skippedSlots'];

/** The key may hold records that the app has not read, so nothing is written to it. */
export const isBlocking = ({ kind }: StorageProblem): boolean =>
  kind === 'unreadable' || kind === 'newerVersion';

export const listBlockedKeys = (problems: StorageProblem[]): string[] =>
  problems.filter(isBlocking).map(({ storageKey }) => storageKey);

export const isCollectionBlocked = (problems: StorageProblem[], collection: StoredCollectionName) =>
  problems.some((problem) => problem.collection === collection && isBlocking(problem));

/** A sync on incomplete records would cancel valid reminders or remind of logged slots. */
export const isReminderSyncBlocked = (problems: StorageProblem[]): boolean =>
  SLOT_COLLECTIONS.some((collection) => isCollectionBlocked(problems, collection));

export const hasUnacknowledgedLogLoss = (problems: StorageProblem[]): boolean =>
  problems.some(({ collection, isAcknowledged }) => collection === 'logs' && !isAcknowledged);
