import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const ScheduleFieldsSchema = v.object({ notificationIds: v.optional(v.unknown()) });

/** A format 1 backup omits `notificationIds`. In format 2, backups and storage share each schema. */
export const addNotificationIds: MigrationStep = ({ schedules }) => ({
  schedules: updateRecords(schedules, ScheduleFieldsSchema, ({ notificationIds = [] }) => ({
    notificationIds,
  })),
});
