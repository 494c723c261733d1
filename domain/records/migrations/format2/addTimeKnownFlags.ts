import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

/** Format 1 had no log without a time of day. */
export const addTimeKnownFlags: MigrationStep = ({ logs }) => ({
  logs: updateRecords(logs, v.object({}), () => ({ isTimeKnown: true })),
});
