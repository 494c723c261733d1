import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const OptionalNumberSchema = v.nullable(v.number());

const CompoundSchema = v.object({ id: v.string(), concentrationMgPerMl: OptionalNumberSchema });

const LogSchema = v.object({
  vialId: v.string(),
  takenAt: v.string(),
  volumeMl: OptionalNumberSchema,
});

const VialSchema = v.object({
  id: v.string(),
  compoundId: v.string(),
  totalDoses: OptionalNumberSchema,
  totalMl: OptionalNumberSchema,
  concentrationMgPerMl: OptionalNumberSchema,
  correctionAmount: v.number(),
  createdAt: v.string(),
});

const toHundredths = (value: number): number => Math.round(value * 100);

/**
 * Format 1 showed the total plus `correctionAmount` minus every log. A reading at the time of the
 * last log leaves the same, and the logs that a merge adds later count against it.
 */
function toStockReading(
  vial: v.InferInput<typeof VialSchema>,
  logs: v.InferInput<typeof LogSchema>[],
) {
  if (vial.correctionAmount === 0) return null;
  const totalHundredths = toHundredths(vial.totalMl ?? vial.totalDoses ?? 0);
  const usedHundredths = sumBy(logs, ({ volumeMl }) =>
    vial.totalMl === null ? 100 : toHundredths(volumeMl ?? 0),
  );
  const remainingHundredths =
    totalHundredths + toHundredths(vial.correctionAmount) - usedHundredths;
  return {
    amount: clamp(remainingHundredths, 0, totalHundredths) / 100,
    measuredAt: max(logs.map(({ takenAt }) => takenAt)) ?? vial.createdAt,
  };
}

/** A vial gets the concentration that it followed, and a reading in place of its corrections. */
export const measureVials: MigrationStep = (collections) => {
  const compounds = listMatchingRecords(collections.compounds, CompoundSchema);
  const logsByVialId = groupBy(listMatchingRecords(collections.logs, LogSchema), 'vialId');
  return {
    vials: updateRecords(collections.vials, VialSchema, (vial) => ({
      concentrationMgPerMl:
        vial.concentrationMgPerMl ??
        compounds.find(({ id }) => id === vial.compoundId)?.concentrationMgPerMl ??
        null,
      stockReading: toStockReading(vial, logsByVialId[vial.id] ?? []),
    })),
  };
};
