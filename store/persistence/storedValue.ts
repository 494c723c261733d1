import attempt from 'lodash/attempt';
import * as v from 'valibot';

import {
  KnownVersionSchema,
  NewerFormatSchema,
  RecordListSchema,
} from '../../domain/records/formatVersion';
import { FORMAT_VERSION } from '../../domain/records/migrations/migrations';

const StoredValueSchema = v.object({ version: KnownVersionSchema, records: RecordListSchema });

export type StoredValue = v.InferOutput<typeof StoredValueSchema>;

export const encodeValue = (records: readonly unknown[]): string =>
  JSON.stringify({ version: FORMAT_VERSION, records });

/** The records are neither migrated nor validated. */
export function decodeValue(text: string): StoredValue | 'corrupt' | 'newerVersion' {
  const value: unknown = attempt(JSON.parse, text);
  if (v.is(NewerFormatSchema, value)) return 'newerVersion';
  return v.is(StoredValueSchema, value) ? value : 'corrupt';
}
