import * as v from 'valibot';

import { MAX_REORDER_LEAD_DAY_COUNT } from '../constants/limits';
import { CountSchema, TimestampSchema } from './fields';

/** 128 bits in hexadecimal. */
export const BACKUP_KEY_PATTERN = /^[0-9a-f]{32}$/;
export const LANGUAGES = ['en', 'de', 'es', 'fr', 'pt'] as const;
export const FOLLOW_UP_MINUTES = [30, 60, 120] as const;

/** The settings of which a restore takes the later value. */
export const PreferencesSchema = v.object({
  showNamesInNotifications: v.boolean(),
  followUpMinutes: v.nullable(v.picklist(FOLLOW_UP_MINUTES)),
  /** Days before a run-out date. 0 turns the reorder warning off. */
  reorderLeadDayCount: v.pipe(CountSchema, v.maxValue(MAX_REORDER_LEAD_DAY_COUNT)),
  /** The compounds that are logged at the same site: two sorted ids, joined by a space. */
  sameSitePairs: v.array(v.string()),
  colorScheme: v.picklist(['system', 'light', 'dark']),
  timeFormat: v.picklist(['system', '12h', '24h']),
  /** 1 is Monday, 6 is Saturday and 7 is Sunday. */
  firstWeekday: v.picklist(['system', 1, 6, 7]),
  language: v.picklist(['system', ...LANGUAGES]),
  /** The zone that the schedules keep on a journey. Null follows the phone. */
  homeTimeZone: v.nullable(v.string()),
});

export const PREFERENCE_NAMES = v.keyof(PreferencesSchema).options;

export const SettingsSchema = v.object({
  ...PreferencesSchema.entries,
  /** When the user last changed each preference. One that was never changed has no entry. */
  preferencesUpdatedAt: v.record(v.picklist(PREFERENCE_NAMES), TimestampSchema),
  disclaimerAccepted: v.boolean(),
  analyticsEnabled: v.boolean(),
  appLockEnabled: v.boolean(),
  isPro: v.boolean(),
  proExpiresAt: v.nullable(TimestampSchema),
  proEndedAt: v.nullable(TimestampSchema),
  /** When every notification was last submitted again. */
  lastReminderReschedule: v.nullable(TimestampSchema),
  /** The zone that the pending reminders were planned in. This phone may not know its name. */
  reminderTimeZone: v.nullable(v.string()),
  /** `offsetChangeMs` is positive for a move east. */
  lastTimeZoneChange: v.nullable(
    v.object({
      changedAt: TimestampSchema,
      offsetChangeMs: v.number(),
      previousTimeZone: v.string(),
    }),
  ),
  hasTimeZoneNotice: v.boolean(),
  /** When the last backup that the user confirmed as saved was made. */
  lastBackupAt: v.nullable(TimestampSchema),
  backupReminderPostponedAt: v.nullable(TimestampSchema),
  /** Null until the user chooses, at the first backup. */
  isBackupEncrypted: v.nullable(v.boolean()),
  /** The "recovery key". It stays while encryption is off, so that earlier files still open. */
  backupKey: v.nullable(v.pipe(v.string(), v.regex(BACKUP_KEY_PATTERN))),
  acknowledgedRecoveryKeys: v.array(v.string()),
  /** The open slots that fell due after a restored backup was made, until the user answers. */
  unconfirmedSlotIds: v.array(v.string()),
});

/** The settings that a backup carries to another phone. */
export const BackupSettingsSchema = v.pick(SettingsSchema, [
  'preferencesUpdatedAt',
  'analyticsEnabled',
  'appLockEnabled',
  'proEndedAt',
  ...PREFERENCE_NAMES,
]);

export type BackupSettings = v.InferOutput<typeof BackupSettingsSchema>;
export type Preferences = v.InferOutput<typeof PreferencesSchema>;
export type Settings = v.InferOutput<typeof SettingsSchema>;
export type Language = (typeof LANGUAGES)[number];
