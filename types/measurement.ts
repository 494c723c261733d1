import * as v from 'valibot';

import { MAX_NAME_LENGTH, MAX_UNIT_LENGTH } from '../constants/limits';
import { MEASUREMENT_PRESET_KEYS } from '../constants/measurementPresets';
import { createTextSchema, IdSchema, TimestampSchema } from './fields';
import { RecordTimeSchema } from './recordTime';

/** A lab result or body value. */
export const MeasurementSchema = v.object({
  id: IdSchema,
  /** A suggested name, which is shown in the app's language. */
  presetKey: v.nullable(v.picklist(MEASUREMENT_PRESET_KEYS)),
  /** The user's own name. Empty where `presetKey` is set. */
  name: createTextSchema(MAX_NAME_LENGTH),
  /** Set where `value` is a limit of the test, as in `<5`. */
  comparator: v.nullable(v.picklist(['<', '>', '≤', '≥'])),
  value: v.pipe(v.number(), v.finite()),
  unit: createTextSchema(MAX_UNIT_LENGTH),
  ...RecordTimeSchema.entries,
  createdAt: TimestampSchema,
  updatedAt: TimestampSchema,
});

export type Measurement = v.InferOutput<typeof MeasurementSchema>;
export type MeasurementInput = Omit<Measurement, 'timeZone' | 'createdAt' | 'updatedAt'>;
export type MeasurementName = Pick<Measurement, 'presetKey' | 'name'>;
export type MeasurementValue = Pick<Measurement, 'comparator' | 'value'>;
export type MeasurementPresetKey = NonNullable<Measurement['presetKey']>;
