import { DEFAULT_SETTINGS } from '../constants/defaultSettings';
import { createLogIndex } from '../domain/logs/logIndex';
import { addMissingBuiltInSites } from '../domain/sites/rotation';
import type { AppServices } from '../services/appServices';
import type { AppState } from './appState';

export const createEmptyRecords = () =>
  ({
    compounds: [],
    schedules: [],
    sites: addMissingBuiltInSites([], []),
    vials: [],
    skippedSlots: [],
    snoozedSlots: [],
    settings: DEFAULT_SETTINGS,
    logPages: new Map(),
    logIndex: createLogIndex([]),
    storageProblems: [],
  }) satisfies Partial<AppState>;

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
  isLocked: false,
  isForeground: true,
  notificationResponse: null,
});
