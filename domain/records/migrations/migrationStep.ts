import * as v from 'valibot';

/**
 * Unvalidated records by collection name. `settings` holds one record, which in a backup has only
 * the preferences.
 */
export type RawCollections = Partial<Record<string, unknown[]>>;

export type MigrationContext = {
  /** When the records were current: a backup's `createdAt`, or on a phone the time of migration. */
  timestamp: string;
  /** The phone's zone. */
  timeZone: string;
};

/**
 * A pure function that returns the collections it changes. It declares the fields that it reads
 * and imports no current schema or rule, so that its result stays the same in later versions.
 */
export type MigrationStep = (
  collections: RawCollections,
  context: MigrationContext,
) => RawCollections;

/** The records that have the fields of `schema`. */
export const listMatchingRecords = <Schema extends v.GenericSchema>(
  records: unknown[] | undefined,
  schema: Schema,
): v.InferInput<Schema>[] => (records ?? []).filter((record) => v.is(schema, record));

/**
 * Sets the fields that `computeFields` returns. A record without the fields of `schema` stays as it
 * is, for validation to report. Validation also drops the fields that the new format lacks.
 */
export const updateRecords = <Schema extends v.GenericSchema<object>>(
  records: unknown[] | undefined,
  schema: Schema,
  computeFields: (record: v.InferInput<Schema>, index: number) => object,
): unknown[] =>
  (records ?? []).map((record, index) =>
    v.is(schema, record) ? { ...record, ...computeFields(record, index) } : record,
  );
