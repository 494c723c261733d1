import type * as v from 'valibot';

import { type CollectionName, COLLECTIONS } from '../../domain/records/collections';
import { SettingsSchema } from '../../types/settings';

export type StoredCollectionName = CollectionName | 'settings';

type StoredCollection = {
  schema: v.GenericSchema<unknown, object>;
  getId(record: object): string;
};

/** Storage treats the settings as a collection of one record. */
export const STORED_COLLECTIONS: Record<StoredCollectionName, StoredCollection> = {
  settings: { schema: SettingsSchema, getId: () => 'settings' },
  ...COLLECTIONS,
};

export const STORED_COLLECTION_NAMES = Object.keys(STORED_COLLECTIONS) as StoredCollectionName[];

export const isStoredCollectionName = (name: string): name is StoredCollectionName =>
  Object.hasOwn(STORED_COLLECTIONS, name);
