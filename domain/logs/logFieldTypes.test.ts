import * as v from 'valibot';

import { buildLog } from '../../dev/sampleData/recordBuilders';
import { InjectionLogSchema } from '../../types/injectionLog';
import { hasLogFieldTypes } from './logFieldTypes';

/** A value of each type. A field accepts or refuses them by their type or its options alone. */
const VALUES = [undefined, null, true, 1, [], {}];

test.each(Object.keys(InjectionLogSchema.entries))(
  'the field %s accepts the same types as its schema',
  (field) => {
    const logs = VALUES.map((value) => ({ ...buildLog(), [field]: value }));

    expect(logs.map(hasLogFieldTypes)).toEqual(logs.map((log) => v.is(InjectionLogSchema, log)));
  },
);

test.each([
  'isTimeKnown',
  'amountMg',
  'concentrationMgPerMl',
  'volumeMl',
  'deadSpaceMl',
  'syringeMl',
])('the field %s refuses a string', (field) => {
  expect(hasLogFieldTypes({ ...buildLog(), [field]: '1' })).toBe(false);
});
