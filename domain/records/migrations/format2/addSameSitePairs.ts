import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

export const addSameSitePairs: MigrationStep = ({ settings }) => ({
  settings: updateRecords(settings, v.object({}), () => ({ sameSitePairs: [] })),
});
