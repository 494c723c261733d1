import * as v from 'valibot';

import { getLocalDate } from '../../../time/localTime';
import { type MigrationStep, updateRecords } from '../migrationStep';

const CompoundFieldsSchema = v.object({ defaultAmount: v.string(), defaultUnit: v.string() });

/** Format 1 kept only the current amount, which is not known to have applied on any earlier day. */
export const addPlannedAmounts: MigrationStep = ({ compounds }, { timestamp, timeZone }) => ({
  compounds: updateRecords(compounds, CompoundFieldsSchema, ({ defaultAmount, defaultUnit }) => ({
    plannedAmounts: defaultAmount
      ? [
          {
            startDate: getLocalDate(Date.parse(timestamp), timeZone),
            amountText: defaultAmount,
            unit: defaultUnit,
            isInitial: true,
          },
        ]
      : [],
  })),
});
