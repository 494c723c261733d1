import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

/** Format 1 did not store the zone. The phone's would mislabel every log of a user who is away. */
export const addLogTimeZones: MigrationStep = ({ logs }) => ({
  logs: updateRecords(logs, v.object({}), () => ({ timeZone: null })),
});
