import * as v from 'valibot';

import { MAX_NAME_LENGTH } from '../constants/limits';
import { SITE_LOCATION_KEYS } from '../constants/siteCatalog';
import { CountSchema, createTextSchema, IdSchema, TimestampSchema } from './fields';

export const SiteSchema = v.object({
  id: IdSchema,
  /** Empty for a built-in site, whose name is the translation of `locationKey`. */
  name: createTextSchema(MAX_NAME_LENGTH),
  side: v.nullable(v.picklist(['L', 'R'])),
  /** The position in lists of all sites. A rotation has its own order, in its compound. */
  order: CountSchema,
  locationKey: v.nullable(v.picklist(SITE_LOCATION_KEYS)),
  archivedAt: v.nullable(TimestampSchema),
  updatedAt: TimestampSchema,
});

export type Site = v.InferOutput<typeof SiteSchema>;
export type SiteLocationKey = NonNullable<Site['locationKey']>;
