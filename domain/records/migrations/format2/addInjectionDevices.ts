import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const AnyRecordSchema = v.object({});

/** Format 1 had no pens, and only syringes with an ml scale. */
export const addInjectionDevices: MigrationStep = ({ compounds, logs }) => ({
  compounds: updateRecords(compounds, AnyRecordSchema, () => ({
    defaultSyringeScale: 'ml',
    isPen: false,
  })),
  logs: updateRecords(logs, AnyRecordSchema, () => ({ syringeScale: 'ml' })),
});
