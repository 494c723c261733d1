export type CollectionName =
  | 'compounds'
  | 'schedules'
  | 'sites'
  | 'vials'
  | 'skippedSlots'
  | 'snoozedSlots'
  | 'settings'
  | 'logs';

export type StorageProblem = {
  /**
   * `corrupt` and `invalidRecords` have a recovery copy, and their key is in use again.
   * `unreadable` and `newerVersion` leave their key untouched and refuse writes to it.
   */
  kind: 'corrupt' | 'invalidRecords' | 'unreadable' | 'newerVersion';
  collection: CollectionName;
  /** The recovery key where there is a copy, otherwise the key that could not be used. */
  storageKey: string;
  isAcknowledged: boolean;
};
