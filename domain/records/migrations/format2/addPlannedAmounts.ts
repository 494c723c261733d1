import * as v from 'valibot';

import { type MigrationStep, updateRecords } from '../migrationStep';

const CompoundFieldsSchema = v.object({ defaultAmount: v.string(), defaultUnit: v.string() });

/** Format 1 kept only the current amount, which is not known to have applied on any earlier day. */
export const addPlannedAmounts: MigrationStep = ({ compounds }, { timestamp }) => ({
  compounds: updateRecords(compounds, CompoundFieldsSchema, ({ defaultAmount, defaultUnit }) => ({
    plannedAmounts: defaultAmount
      ? [{ startDate: timestamp.slice(0, 10), amountText: defaultAmount, unit: defaultUnit }]
      : [],
  })),
});
