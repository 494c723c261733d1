import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

/** A user of format 1 chooses about encryption at the next backup. */
export const addBackupSettings: MigrationStep = ({ settings }) => ({
  settings: updateRecords(settings, v.object({}), () => ({
    isBackupEncrypted: null,
    backupKey: null,
    backupReminderPostponedAt: null,
  })),
});
