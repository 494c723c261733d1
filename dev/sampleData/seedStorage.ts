import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { COLLECTION_NAMES, type Collections } from '../../domain/records/collections';
import { addMissingBuiltInSites } from '../../domain/sites/siteCatalog';
import type { KeyValueStorage } from '../../services/storage';
import { createPages, getKeyOfPage } from '../../store/persistence/pages';
import { getPageKey } from '../../store/persistence/storageKeys';
import { encodeValue } from '../../store/persistence/storedValue';
import { ZERO_TIMESTAMP } from '../../types/fields';
import type { Settings } from '../../types/settings';

export type SampleRecords = Partial<Collections> & { settings?: Partial<Settings> };

/** Stores `records` for a user who has accepted the disclaimer. Earlier seeded settings are kept. */
export async function seedStorage(storage: KeyValueStorage, records: SampleRecords = {}) {
  const { settings, ...collections } = records;
  const settingsKey = getPageKey('settings');
  const storedText = await storage.readValue(settingsKey);
  const nextSettings = {
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    ...(storedText && JSON.parse(storedText).records[0]),
    ...settings,
  };
  await storage.writeValue(settingsKey, encodeValue([nextSettings]));

  if (collections.compounds) collections.sites = addMissingBuiltInSites(collections.sites ?? []);
  for (const name of COLLECTION_NAMES) {
    const collection = collections[name];
    if (collection?.length === 0) await storage.writeValue(getPageKey(name), encodeValue([]));
    const datedRecords = collection?.map((record: object) => ({
      updatedAt: ZERO_TIMESTAMP,
      ...record,
    }));
    for (const page of createPages(name, datedRecords ?? [])) {
      await storage.writeValue(getKeyOfPage(page), encodeValue(page.records));
    }
  }
}
