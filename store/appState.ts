import type { StoreApi } from 'zustand/vanilla';

import type { LogIndex } from '../domain/logs/logIndex';
import type { LogPages } from '../domain/logs/logPage';
import type { DeviceLocale } from '../services/locale';
import type { Compound } from '../types/compound';
import type {
  NotificationPermission,
  NotificationRequest,
  NotificationResponse,
} from '../types/notification';
import type { Schedule } from '../types/schedule';
import type { Settings } from '../types/settings';
import type { Site } from '../types/site';
import type { SkippedSlot } from '../types/skippedSlot';
import type { SnoozedSlot } from '../types/snoozedSlot';
import type { StorageProblem } from '../types/storageProblem';
import type { Vial } from '../types/vial';

export type StoredRecords = {
  compounds: Compound[];
  schedules: Schedule[];
  sites: Site[];
  vials: Vial[];
  skippedSlots: SkippedSlot[];
  snoozedSlots: SnoozedSlot[];
  settings: Settings;
  logPages: LogPages;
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

export type AppState = StoredRecords & {
  loadStatus: 'loading' | 'ready' | 'failed';
  logIndex: LogIndex;
  storageProblems: StorageProblem[];
  /** Advances once a minute, on every foreground and with every saved change. */
  nowMs: number;
  /** The phone's zone. `selectScheduleTimeZone` gives the zone of the schedules. */
  displayTimeZone: string;
  deviceLocale: DeviceLocale;
  reminderStatus: ReminderStatus;
  /** The user must authenticate before any record is shown. */
  isLocked: boolean;
  /** False while the app is inactive or in the background. */
  isForeground: boolean;
  /** A tap on a notification that no screen has handled yet. */
  notificationResponse: NotificationResponse | null;
};

export type AppStateStore = StoreApi<AppState>;
