import * as v from 'valibot';

import { buildLog, buildMeasurement } from '../../dev/sampleData/recordBuilders';
import { InjectionLogSchema } from '../../types/injectionLog';
import { MeasurementSchema } from '../../types/measurement';
import { hasLogFieldTypes, hasMeasurementFieldTypes } from './fieldTypes';

/** A field accepts or refuses each of these by its type or its options alone. */
const VALUES = [undefined, null, true, 1, [], {}];

describe.each([
  ['a log', hasLogFieldTypes, InjectionLogSchema, buildLog()],
  ['a measurement', hasMeasurementFieldTypes, MeasurementSchema, buildMeasurement()],
])('%s', (_name, hasFieldTypes, schema: v.ObjectSchema<v.ObjectEntries, undefined>, record) => {
  const fields = Object.keys(schema.entries);

  test.each(fields)('accepts the same types in %s as its schema', (field) => {
    const records = VALUES.map((value) => ({ ...record, [field]: value }));

    expect(records.map(hasFieldTypes)).toEqual(records.map((other) => v.is(schema, other)));
  });

  test.each(fields.filter((field) => ['number', 'boolean'].includes(typeof record[field])))(
    'refuses a string in %s',
    (field) => {
      expect(hasFieldTypes({ ...record, [field]: '1' })).toBe(false);
    },
  );

  test('refuses null', () => {
    expect(hasFieldTypes(null)).toBe(false);
  });
});
