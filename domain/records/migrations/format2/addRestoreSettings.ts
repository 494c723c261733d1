import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const FREE_SCHEDULE_LIMIT = 1;

const SettingsFieldsSchema = v.object({ disclaimerAccepted: v.optional(v.unknown()) });
const CurrentScheduleSchema = v.object({ archivedAt: v.null() });

/**
 * A format 1 backup lacks the privacy settings, and gets the values with which a restore changes
 * nothing. More schedules than the free plan runs suggest that Pro has existed.
 */
export const addRestoreSettings: MigrationStep = ({ settings, schedules }, { timestamp }) => {
  const hadPro = listMatchingRecords(schedules, CurrentScheduleSchema).length > FREE_SCHEDULE_LIMIT;
  return {
    settings: updateRecords(settings, SettingsFieldsSchema, ({ disclaimerAccepted }) => {
      const isBackup = disclaimerAccepted === undefined;
      const proEndedAt = hadPro ? timestamp : null;
      return isBackup
        ? { analyticsEnabled: true, appLockEnabled: false, proEndedAt }
        : { unconfirmedSlotIds: [] };
    }),
  };
};
