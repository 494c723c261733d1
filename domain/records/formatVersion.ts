import * as v from 'valibot';

import { FIRST_FORMAT_VERSION, FORMAT_VERSION } from './migrations/migrations';

export const KnownVersionSchema = v.pipe(
  v.number(),
  v.integer(),
  v.minValue(FIRST_FORMAT_VERSION),
  v.maxValue(FORMAT_VERSION),
);

export const NewerFormatSchema = v.object({
  version: v.pipe(v.number(), v.gtValue(FORMAT_VERSION)),
});

/** Leaves the items unchecked, so that each record is validated and reported on its own. */
export const RecordListSchema = v.custom<unknown[]>(Array.isArray);
