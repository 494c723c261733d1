import type { Settings } from '../types/settings';

export const DEFAULT_SETTINGS: Settings = {
  showNamesInNotifications: false,
  followUpMinutes: 120,
  reorderLeadDayCount: 14,
  sameSitePairs: [],
  colorScheme: 'system',
  timeFormat: 'system',
  firstWeekday: 'system',
  language: 'system',
  homeTimeZone: null,
  preferencesUpdatedAt: {},
  disclaimerAccepted: false,
  analyticsEnabled: true,
  appLockEnabled: false,
  isPro: false,
  proExpiresAt: null,
  proEndedAt: null,
  lastReminderReschedule: null,
  reminderTimeZone: null,
  lastTimeZoneChange: null,
  hasTimeZoneNotice: false,
  lastBackupAt: null,
  backupReminderPostponedAt: null,
  isBackupEncrypted: null,
  backupKey: null,
  acknowledgedRecoveryKeys: [],
  unconfirmedSlotIds: [],
};

/** Replaces lost settings: the user may have opted out of analytics and turned the lock on. */
export const RECOVERY_SETTINGS: Settings = {
  ...DEFAULT_SETTINGS,
  disclaimerAccepted: true,
  analyticsEnabled: false,
  appLockEnabled: true,
};
