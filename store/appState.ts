import type { StoreApi } from 'zustand/vanilla';

import type { MergeUndo } from '../domain/backup/merge/undoMerge';
import type { LogIndex } from '../domain/logs/logIndex';
import type { StoredRecords } from '../domain/records/collections';
import type { Snapshot } from '../domain/backup/snapshot';
import type { DeviceLocale } from '../services/locale';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';
import type { Page } from './persistence/pages';
import type { StorageProblem } from './persistence/storageProblems';

export type { RecordChanges } from '../domain/records/stampChanges';

export type LastMerge = MergeUndo & { source: 'restore' | 'import' };

export type LoadedRecords = StoredRecords & {
  logIndex: LogIndex;
  /** The records by storage key, each collection's pages in ascending order. */
  pages: Page[];
  /** Storage still holds an older format, so the next commit writes every page. */
  isMigrationPending: boolean;
  storageProblems: StorageProblem[];
  /** The restore or import that can still be undone. It is not stored. */
  lastMerge: LastMerge | null;
};

export type ReminderStatus = {
  /** Null until the first sync has read it. */
  permission: NotificationPermission | null;
  canScheduleExactAlarms: boolean;
  hasSyncFailed: boolean;
  /** What the last sync left pending, soonest first. */
  pendingRequests: NotificationRequest[];
  /** Every reminder before this instant is pending. Null where none is left out. */
  coveredUntilMs: number | null;
};

/** `unreadable` occurs only with empty storage, where the snapshot is all that is left. */
export type SnapshotOffer =
  { status: 'checking' | 'none' | 'unreadable' } | { status: 'available'; snapshot: Snapshot };

export type AppState = LoadedRecords & {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Advances once a minute, on every foreground and with every saved change. */
  nowMs: number;
  /** The phone's zone. `selectScheduleTimeZone` gives the zone of the schedules. */
  displayTimeZone: string;
  deviceLocale: DeviceLocale;
  reminderStatus: ReminderStatus;
  snapshotOffer: SnapshotOffer;
  /** The user must authenticate before any record is shown. */
  isLocked: boolean;
  /** False while the app is inactive or in the background. */
  isForeground: boolean;
  /** A tap on a notification that no screen has handled yet. */
  notificationResponse: NotificationResponse | null;
};

export type AppStateStore = StoreApi<AppState>;
