import type * as v from 'valibot';

import { CompoundSchema } from '../../types/compound';
import { InjectionLogSchema } from '../../types/injectionLog';
import { MeasurementSchema } from '../../types/measurement';
import { NoteSchema } from '../../types/note';
import { ScheduleSchema } from '../../types/schedule';
import type { Settings } from '../../types/settings';
import { SiteSchema } from '../../types/site';
import { SkippedSlotSchema } from '../../types/skippedSlot';
import { SnoozedSlotSchema } from '../../types/snoozedSlot';
import { SupplySchema } from '../../types/supply';
import { TombstoneSchema } from '../../types/tombstone';
import { VialSchema } from '../../types/vial';
import { getSlotId } from '../schedules/slots';

type Collection<Item> = {
  schema: v.GenericSchema<unknown, Item>;
  /** The first format that has the collection. An older backup lacks its section. */
  firstVersion: number;
  getId(record: NoInfer<Item>): string;
  /** The compound or schedule with which the record is removed. Null where it stands alone. */
  getParentId(record: NoInfer<Item>): string | null;
  /** The values that a backup holds in place of fields with a meaning only on one phone. */
  localFields?: Partial<NoInfer<Item>>;
  /** Fields that the app maintains. Like `localFields`, they change without a new `updatedAt`. */
  bookkeepingFields?: (keyof NoInfer<Item> & string)[];
};

const defineCollection = <Item extends { updatedAt: string }>(collection: Collection<Item>) =>
  collection;

const getId = ({ id }: { id: string }) => id;
const getCompoundId = ({ compoundId }: { compoundId: string }) => compoundId;
const getScheduleId = ({ scheduleId }: { scheduleId: string }) => scheduleId;
const getNoParentId = () => null;

const COLLECTION_TABLE = {
  compounds: defineCollection({
    schema: CompoundSchema,
    firstVersion: 1,
    getId,
    getParentId: getNoParentId,
  }),
  schedules: defineCollection({
    schema: ScheduleSchema,
    firstVersion: 1,
    getId,
    getParentId: getCompoundId,
    localFields: { notificationIds: [] },
    // A zone or clock change sets these without the user.
    bookkeepingFields: [
      'changedAt',
      'closedSlotKeys',
      'droppedSlotKeys',
      'earlierTimeZones',
      'clockJump',
    ],
  }),
  sites: defineCollection({
    schema: SiteSchema,
    firstVersion: 1,
    getId,
    getParentId: getNoParentId,
  }),
  vials: defineCollection({
    schema: VialSchema,
    firstVersion: 1,
    getId,
    getParentId: getCompoundId,
    bookkeepingFields: ['lowWarningAt'],
  }),
  supplies: defineCollection({
    schema: SupplySchema,
    firstVersion: 2,
    getId,
    getParentId: getNoParentId,
  }),
  measurements: defineCollection({
    schema: MeasurementSchema,
    firstVersion: 2,
    getId,
    getParentId: getNoParentId,
  }),
  notes: defineCollection({
    schema: NoteSchema,
    firstVersion: 2,
    getId,
    getParentId: getNoParentId,
  }),
  skippedSlots: defineCollection({
    schema: SkippedSlotSchema,
    firstVersion: 1,
    getId: getSlotId,
    getParentId: getScheduleId,
  }),
  snoozedSlots: defineCollection({
    schema: SnoozedSlotSchema,
    firstVersion: 1,
    getId: getSlotId,
    getParentId: getScheduleId,
  }),
  tombstones: defineCollection({
    schema: TombstoneSchema,
    firstVersion: 2,
    getId,
    getParentId: getNoParentId,
  }),
  logs: defineCollection({
    schema: InjectionLogSchema,
    firstVersion: 1,
    getId,
    getParentId: getCompoundId,
  }),
};

export type CollectionName = keyof typeof COLLECTION_TABLE;

type RecordTypes = {
  [Name in CollectionName]: v.InferOutput<(typeof COLLECTION_TABLE)[Name]['schema']>;
};

export type RecordOf<Name extends CollectionName> = RecordTypes[Name];

export type Collections = { [Name in CollectionName]: RecordOf<Name>[] };

export type StoredRecords = Collections & { settings: Settings };

/** Loading, writing, the backup, merging and deletion all follow from this table. */
export const COLLECTIONS: { [Name in CollectionName]: Collection<RecordOf<Name>> } =
  COLLECTION_TABLE;

export const COLLECTION_NAMES = Object.keys(COLLECTIONS) as CollectionName[];

/** Builds every collection from its name. */
export const mapCollections = (
  listRecords: <Name extends CollectionName>(name: Name) => RecordOf<Name>[],
): Collections =>
  Object.fromEntries(COLLECTION_NAMES.map((name) => [name, listRecords(name)])) as Collections;

/** `collections` without the compound, its schedules and the records that belong to either. */
export function removeCompoundRecords(collections: Collections, compoundId: string): Collections {
  const schedules = collections.schedules.filter((schedule) => schedule.compoundId === compoundId);
  const parentIds = new Set<string | null>([compoundId, ...schedules.map(getId)]);
  return {
    ...mapCollections((name) =>
      collections[name].filter((record) => !parentIds.has(COLLECTIONS[name].getParentId(record))),
    ),
    compounds: collections.compounds.filter(({ id }) => id !== compoundId),
  };
}
