import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const OptionalNumberSchema = v.nullable(v.number());

const CompoundSchema = v.object({ id: v.string(), concentrationMgPerMl: OptionalNumberSchema });

const LogSchema = v.object({
  vialId: v.string(),
  takenAt: v.string(),
  concentrationMgPerMl: OptionalNumberSchema,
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
  archivedAt: v.nullable(v.string()),
});

type VialFields = v.InferInput<typeof VialSchema>;
type LogFields = v.InferInput<typeof LogSchema>;

const toHundredths = (value: number): number => Math.round(value * 100);

/** Format 1 showed the total plus `correctionAmount` minus every log. */
function getRemainingAmount(vial: VialFields, logs: LogFields[]): number {
  const totalHundredths = toHundredths(vial.totalMl ?? vial.totalDoses ?? 0);
  const usedHundredths = sumBy(logs, ({ volumeMl }) =>
    vial.totalMl === null ? 100 : toHundredths(volumeMl ?? 0),
  );
  const remainingHundredths =
    totalHundredths + toHundredths(vial.correctionAmount) - usedHundredths;
  return clamp(remainingHundredths, 0, totalHundredths) / 100;
}

/**
 * A vial gets the concentration that it followed. A finished one gets that of its last log, because
 * its compound may since have been changed for a later vial. Corrections become a reading at the
 * time of the last log, so that the logs that a merge adds later count against it.
 */
export const measureVials: MigrationStep = (collections) => {
  const compounds = listMatchingRecords(collections.compounds, CompoundSchema);
  const logsByVialId = groupBy(listMatchingRecords(collections.logs, LogSchema), 'vialId');

  function computeFields(vial: VialFields) {
    const logs = logsByVialId[vial.id] ?? [];
    const lastLog = maxBy(logs, 'takenAt');
    const amount = getRemainingAmount(vial, logs);
    const isFinished = amount === 0 || vial.archivedAt !== null;
    const measuredAt = lastLog?.takenAt ?? vial.createdAt;
    return {
      concentrationMgPerMl:
        vial.concentrationMgPerMl ??
        (isFinished ? lastLog?.concentrationMgPerMl : null) ??
        compounds.find(({ id }) => id === vial.compoundId)?.concentrationMgPerMl ??
        null,
      stockReading: vial.correctionAmount === 0 ? null : { amount, measuredAt },
    };
  }

  return { vials: updateRecords(collections.vials, VialSchema, computeFields) };
};
