import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const AnyRecordSchema = v.object({});

/** Format 1 had no dead space, no sealed vials, no limit after opening and no reorder warning. */
export const addSupplyFields: MigrationStep = ({ compounds, logs, vials, settings }) => ({
  compounds: updateRecords(compounds, AnyRecordSchema, () => ({ deadSpaceMl: 0 })),
  logs: updateRecords(logs, AnyRecordSchema, () => ({ deadSpaceMl: 0 })),
  vials: updateRecords(vials, AnyRecordSchema, () => ({
    unsealedAt: null,
    useWithinDayCount: null,
  })),
  settings: updateRecords(settings, AnyRecordSchema, () => ({ reorderLeadDayCount: 14 })),
});
