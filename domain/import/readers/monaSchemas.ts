import compact from 'lodash/compact';
import mapKeys from 'lodash/mapKeys';
import upperFirst from 'lodash/upperFirst';
import * as v from 'valibot';

import { LocalDateSchema } from '../../../types/fields';
import { TextSchema } from './textSchema';

/** From this version on, an intake has its instant in UTC and its zone beside it. */
export const MIN_MONA_VERSION = 4;
export const MAX_MONA_VERSION = 27;

/** The columns of earlier versions that hold the same facts under another name. */
const CURRENT_COLUMN_NAMES: Record<string, string> = {
  dose: 'takenDose',
  moleculeJson: 'molecule',
  administrationRouteName: 'administrationRoute',
  esterName: 'ester',
  supplyItemId: 'medicationSupplyItemId',
  concentration: 'dosePerUnit',
  schedulingStrategy: 'scheduling',
};

const createRowSchema = <Entries extends v.ObjectEntries>(entries: Entries) =>
  v.pipe(
    v.record(v.string(), v.unknown()),
    v.transform((row) => mapKeys(row, (_value, name) => CURRENT_COLUMN_NAMES[name] ?? name)),
    v.object(entries),
  );

const createJsonSchema = <Schema extends v.GenericSchema>(schema: Schema) =>
  v.pipe(v.string(), v.parseJson(), schema);

const TableSchema = v.optional(v.array(v.unknown()), []);

export const MonaBackupSchema = v.object({
  metadata: v.object({ database_version: v.number() }),
  data: v.object({
    medication_intakes: TableSchema,
    medication_schedules: TableSchema,
    supply_items: TableSchema,
    blood_tests: TableSchema,
  }),
});

const MedicationSchema = v.object({
  molecule: createJsonSchema(
    v.object({ name: v.string(), massUnit: TextSchema, unit: TextSchema }),
  ),
  administrationRoute: v.string(),
  ester: TextSchema,
});

const PlacementSchema = v.object({ preset: TextSchema, label: TextSchema });

export const IntakeSchema = createRowSchema({
  ...MedicationSchema.entries,
  takenDateTime: TextSchema,
  takenTimeZone: TextSchema,
  takenDose: TextSchema,
  medicationSupplyItemId: v.nullish(v.number()),
  notes: TextSchema,
  placements: v.nullish(createJsonSchema(v.array(PlacementSchema)), '[]'),
  /** In place of `placements` before version 14. */
  side: TextSchema,
  injectionType: TextSchema,
});

export const SupplyItemSchema = createRowSchema({ id: v.number(), dosePerUnit: v.string() });

/** Before version 18 a level is only its value, with the unit in a column of its own. */
const LevelSchema = v.nullish(
  v.union([
    createJsonSchema(v.object({ value: v.string(), unit: v.string(), comparison: TextSchema })),
    v.pipe(
      v.string(),
      v.transform((value) => ({ value, unit: '', comparison: '' })),
    ),
  ]),
);

export const BloodTestSchema = v.object({
  dateTime: TextSchema,
  timeZone: TextSchema,
  estradiolLevels: LevelSchema,
  testosteroneLevels: LevelSchema,
  estradiolUnit: v.nullish(v.string(), 'pg/mL'),
  testosteroneUnit: v.nullish(v.string(), 'ng/dL'),
  notes: TextSchema,
});

const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(1000));
const TimesSchema = v.optional(
  v.array(v.pipe(v.string(), v.regex(/^([01]?\d|2[0-3]):[0-5]?\d$/))),
  [],
);

export const ScheduleSchema = createRowSchema({
  ...MedicationSchema.entries,
  startDate: v.pipe(
    v.string(),
    v.transform((text) => text.slice(0, 10)),
    LocalDateSchema,
  ),
  scheduling: createJsonSchema(
    v.object({
      type: v.string(),
      intervalDays: v.optional(CountSchema),
      intervalMonths: v.optional(CountSchema),
      dayOfMonth: v.optional(CountSchema),
      daysOfWeek: v.optional(v.array(v.picklist([1, 2, 3, 4, 5, 6, 7]))),
      notificationTimes: TimesSchema,
      intakeTimes: TimesSchema,
    }),
  ),
});

const splitCamelCase = (text: string): string => text.replace(/\B[A-Z]/g, ' $&').toLowerCase();

/** "Estradiol enanthate" */
export const getMedicationName = ({ molecule, ester }: v.InferOutput<typeof MedicationSchema>) =>
  upperFirst(compact([molecule.name, splitCamelCase(ester)]).join(' '));
