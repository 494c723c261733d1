import clamp from 'lodash/clamp';
import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sumBy from 'lodash/sumBy';
import * as v from 'valibot';

import { listMatchingRecords, type MigrationStep, updateRecords } from '../migrationStep';

const ZERO_TIMESTAMP = '1970-01-01T00:00:00.000Z';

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
  archivedAt: v.nullable(v.string()),
});

type VialFields = v.InferInput<typeof VialSchema>;
type LogFields = v.InferInput<typeof LogSchema>;

const toHundredths = (value: number): number => Math.round(value * 100);

/** Format 1 showed the total plus `correctionAmount` minus every log, between zero and the total. */
function getAmounts(vial: VialFields, logs: LogFields[]) {
  const totalHundredths = toHundredths(vial.totalMl ?? vial.totalDoses ?? 0);
  const usedHundredths = sumBy(logs, ({ volumeMl }) =>
    vial.totalMl === null ? 100 : toHundredths(volumeMl ?? 0),
  );
  const correctedHundredths = totalHundredths + toHundredths(vial.correctionAmount);
  return {
    initialAmount: clamp(correctedHundredths, 0, totalHundredths + usedHundredths) / 100,
    isEmpty: correctedHundredths <= usedHundredths,
  };
}

/**
 * A vial gets the concentration that it followed. A finished one gets that of its last log, because
 * its compound may since have been changed for a later vial. Format 1 did not date a correction,
 * so it becomes a reading that precedes every log, and each log counts once wherever it is moved.
 */
export const measureVials: MigrationStep = (collections) => {
  const compounds = listMatchingRecords(collections.compounds, CompoundSchema);
  const logsByVialId = groupBy(listMatchingRecords(collections.logs, LogSchema), 'vialId');

  function computeFields(vial: VialFields) {
    const logs = logsByVialId[vial.id] ?? [];
    const lastLog = maxBy(logs, 'takenAt');
    const { initialAmount, isEmpty } = getAmounts(vial, logs);
    const isFinished = isEmpty || vial.archivedAt !== null;
    return {
      concentrationMgPerMl:
        vial.concentrationMgPerMl ??
        (isFinished ? lastLog?.concentrationMgPerMl : null) ??
        compounds.find(({ id }) => id === vial.compoundId)?.concentrationMgPerMl ??
        null,
      stockReading:
        vial.correctionAmount === 0 ? null : { amount: initialAmount, measuredAt: ZERO_TIMESTAMP },
    };
  }

  return { vials: updateRecords(collections.vials, VialSchema, computeFields) };
};
