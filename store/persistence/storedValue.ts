import attempt from 'lodash/attempt';
import * as v from 'valibot';

import { CompoundSchema } from '../../types/compound';
import { InjectionLogSchema } from '../../types/injectionLog';
import { ScheduleSchema } from '../../types/schedule';
import { SettingsSchema } from '../../types/settings';
import { SiteSchema } from '../../types/site';
import { SkippedSlotSchema } from '../../types/skippedSlot';
import { SnoozedSlotSchema } from '../../types/snoozedSlot';
import type { CollectionName, StorageProblem } from '../../types/storageProblem';
import { VialSchema } from '../../types/vial';

export const STORAGE_VERSION = 1;

export const RECORD_SCHEMAS = {
  compounds: CompoundSchema,
  schedules: ScheduleSchema,
  sites: SiteSchema,
  vials: VialSchema,
  skippedSlots: SkippedSlotSchema,
  snoozedSlots: SnoozedSlotSchema,
  settings: SettingsSchema,
  logs: InjectionLogSchema,
};

export type RecordOf<Name extends CollectionName> = v.InferOutput<(typeof RECORD_SCHEMAS)[Name]>;

const NewerValueSchema = v.object({ version: v.pipe(v.number(), v.gtValue(STORAGE_VERSION)) });
const CurrentValueSchema = v.object({
  version: v.literal(STORAGE_VERSION),
  records: v.custom<unknown[]>(Array.isArray),
});

export const encodeValue = (records: readonly unknown[]): string =>
  JSON.stringify({ version: STORAGE_VERSION, records });

/** The valid records of a stored value, and what is wrong with the rest. */
export function decodeValue<Name extends CollectionName>(
  collection: Name,
  text: string,
): { records: RecordOf<Name>[]; problemKind: StorageProblem['kind'] | null } {
  const value: unknown = attempt(JSON.parse, text);
  if (v.is(NewerValueSchema, value)) return { records: [], problemKind: 'newerVersion' };
  if (!v.is(CurrentValueSchema, value)) return { records: [], problemKind: 'corrupt' };

  const records: RecordOf<Name>[] = [];
  for (const record of value.records) {
    const result = v.safeParse(RECORD_SCHEMAS[collection], record);
    if (result.success) records.push(result.output);
  }
  return { records, problemKind: records.length < value.records.length ? 'invalidRecords' : null };
}
