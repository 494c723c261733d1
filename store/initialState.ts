import { DEFAULT_SETTINGS } from '../constants/defaultSettings';
import { createLogIndex } from '../domain/logs/logIndex';
import { mapCollections } from '../domain/records/collections';
import { addMissingBuiltInSites } from '../domain/sites/siteCatalog';
import type { AppServices } from '../services/appServices';
import type { AppState, LoadedRecords } from './appState';

export const createEmptyRecords = (): LoadedRecords => ({
  ...mapCollections(() => []),
  sites: addMissingBuiltInSites([]),
  settings: DEFAULT_SETTINGS,
  logIndex: createLogIndex([]),
  pages: [],
  isMigrationPending: false,
  storageProblems: [],
  lastMerge: null,
});

export const createInitialState = ({ clock, locale }: AppServices): AppState => ({
  ...createEmptyRecords(),
  loadStatus: 'loading',
  nowMs: clock.getNowMs(),
  displayTimeZone: clock.getTimeZone(),
  deviceLocale: locale.getDeviceLocale(),
  reminderStatus: {
    permission: null,
    canScheduleExactAlarms: true,
    hasSyncFailed: false,
    pendingRequests: [],
    coveredUntilMs: null,
  },
  snapshotOffer: { status: 'checking' },
  isLocked: false,
  isForeground: true,
  notificationResponse: null,
});
