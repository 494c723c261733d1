import compact from 'lodash/compact';
import * as v from 'valibot';

import { HORMONE_UNIT } from '../../../constants/presets';
import type { InjectionRoute } from '../../../types/compound';
import type { RecordTime } from '../../../types/recordTime';
import { parseConcentration } from '../../input/fieldValidation';
import { type FractionListener, mapInChunks } from '../../records/mapInChunks';
import { findAmountMg, isAmount, parseWithSeparator, toAmountUnit } from '../cells/amountCell';
import { parseDateCell } from '../cells/dateCell';
import { parseMeasurementCell } from '../cells/measurementCell';
import { resolveRowTime } from '../cells/rowTime';
import { assertRowCount, ImportError } from '../importError';
import {
  type ImportContext,
  type ImportRow,
  NO_SYRINGE,
  omitRow,
  type RowPosition,
  toMeasurementRow,
} from '../importRow';
import { listMonaScheduleOffers } from './monaSchedules';
import {
  BloodTestSchema,
  getMedicationName,
  IntakeSchema,
  MAX_MONA_VERSION,
  MIN_MONA_VERSION,
  type MonaBackupSchema,
  SupplyItemSchema,
} from './monaSchemas';

const ROUTES: Record<string, InjectionRoute> = { intramuscular: 'IM', subcutaneous: 'SC' };
const COMPARISON_SIGNS: Record<string, string> = { below: '≤', above: '≥' };
const SIDES = ['left', 'right'];

type Intake = v.InferOutput<typeof IntakeSchema>;
type MonaContext = ImportContext & { concentrationsById: Map<number, number | null> };

const readTime = (text: string, zone: string, position: RowPosition, context: ImportContext) =>
  resolveRowTime({ text, cell: parseDateCell(text, context.vocabulary), zone, position }, context);

/** The first placement that names a part of the body is the site, and the others go in the note. */
function splitPlacements({ placements, side }: Intake, { vocabulary }: ImportContext) {
  const all = side ? [{ preset: side, label: '' }] : placements;
  const site = all.find(({ preset }) => !SIDES.includes(preset));
  const getName = ({ preset, label }: (typeof all)[number]) =>
    label || (vocabulary.placementNames[preset] ?? preset);
  return {
    siteName: site ? getName(site) : '',
    otherNames: all.filter((placement) => placement !== site).map(getName),
  };
}

function readIntake(value: unknown, position: RowPosition, context: MonaContext): ImportRow {
  const { success, output: intake } = v.safeParse(IntakeSchema, value);
  if (!success) return omitRow(position, 'malformed');
  const { takenDateTime, takenDose, molecule } = intake;
  const compoundName = getMedicationName(intake);
  if (intake.administrationRoute !== 'injection') {
    return omitRow(position, 'notInjection', compoundName);
  }
  if (takenDateTime === '') return omitRow(position, 'notTaken', compoundName);
  const time = readTime(takenDateTime, intake.takenTimeZone, position, context);
  if ('reason' in time) return time;
  if (!isAmount(takenDose)) return omitRow(position, 'notAnAmount', takenDose);

  const unit = toAmountUnit(molecule.massUnit || molecule.unit, context.vocabulary);
  const { siteName, otherNames } = splitPlacements(intake, context);
  return {
    type: 'injection',
    position,
    time,
    compoundName,
    isHormone: unit === HORMONE_UNIT,
    amountText: takenDose,
    unit,
    amountMg: findAmountMg(takenDose, unit, '.'),
    concentrationMgPerMl:
      context.concentrationsById.get(intake.medicationSupplyItemId ?? NaN) ?? null,
    route: ROUTES[intake.injectionType] ?? null,
    ...NO_SYRINGE,
    siteName,
    note: compact([intake.notes, ...otherNames]).join('\n'),
  };
}

function listResults(
  test: v.InferOutput<typeof BloodTestSchema>,
  base: { position: RowPosition; time: RecordTime },
  { vocabulary }: ImportContext,
): ImportRow[] {
  const levels = [
    { name: 'Estradiol', level: test.estradiolLevels, defaultUnit: test.estradiolUnit },
    { name: 'Testosterone', level: test.testosteroneLevels, defaultUnit: test.testosteroneUnit },
  ];
  return levels.flatMap(({ name, level, defaultUnit }): ImportRow | [] => {
    if (!level) return [];
    const text = (COMPARISON_SIGNS[level.comparison] ?? '') + level.value;
    const fields = parseMeasurementCell(
      text,
      { name, unit: level.unit || defaultUnit },
      '.',
      vocabulary,
    );
    return toMeasurementRow(base, fields, text);
  });
}

function readBloodTest(value: unknown, position: RowPosition, context: ImportContext): ImportRow[] {
  const { success, output: test } = v.safeParse(BloodTestSchema, value);
  if (!success) return [omitRow(position, 'malformed')];
  const time = readTime(test.dateTime, test.timeZone, position, context);
  if ('reason' in time) return [time];
  const results = listResults(test, { position, time }, context);
  const fields = { kind: 'text', text: test.notes, severity: null } as const;
  return test.notes ? [...results, { type: 'note', position, time, fields }] : results;
}

function mapConcentrations(supplyItems: unknown[]): MonaContext['concentrationsById'] {
  const results = supplyItems.map((item) => v.safeParse(SupplyItemSchema, item));
  return new Map(
    results
      .filter((result) => result.success)
      .map(({ output }) => [
        output.id,
        parseWithSeparator(parseConcentration, output.dosePerUnit, '.'),
      ]),
  );
}

export async function readMonaBackup(
  { metadata, data }: v.InferOutput<typeof MonaBackupSchema>,
  context: ImportContext,
  onProgress?: FractionListener,
) {
  const version = metadata.database_version;
  if (version < MIN_MONA_VERSION || version > MAX_MONA_VERSION) {
    throw new ImportError('monaVersion', version);
  }
  const { medication_intakes: intakes, blood_tests: bloodTests } = data;
  assertRowCount(intakes.length + bloodTests.length);

  const monaContext = { ...context, concentrationsById: mapConcentrations(data.supply_items) };
  const getPosition = (index: number) => ({ sheetName: null, rowNumber: index + 1 });
  const intakeRows = await mapInChunks(
    intakes,
    (intake, index) => readIntake(intake, getPosition(index), monaContext),
    onProgress,
  );
  const resultRows = bloodTests.flatMap((test, index) =>
    readBloodTest(test, getPosition(intakes.length + index), context),
  );
  return {
    rows: intakeRows.concat(resultRows),
    scheduleOffers: listMonaScheduleOffers(data.medication_schedules, context),
  };
}
