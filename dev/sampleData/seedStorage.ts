import { DEFAULT_SETTINGS } from '../../constants/defaultSettings';
import { addMissingBuiltInSites } from '../../domain/sites/rotation';
import type { KeyValueStorage } from '../../services/storage';
import type { StoredRecords } from '../../store/appState';
import { appendLogs } from '../../store/persistence/logPages';
import { encodeLogPage } from '../../store/persistence/logPageValue';
import { getCollectionKey, getLogPageKey } from '../../store/persistence/storageKeys';
import { decodeValue, encodeValue } from '../../store/persistence/storedValue';
import type { InjectionLog } from '../../types/injectionLog';
import type { Settings } from '../../types/settings';

export type SampleRecords = Partial<Omit<StoredRecords, 'settings' | 'logPages'>> & {
  logs?: InjectionLog[];
  settings?: Partial<Settings>;
};

/** Stores `records` for a user who has accepted the disclaimer. Earlier seeded settings are kept. */
export async function seedStorage(storage: KeyValueStorage, records: SampleRecords = {}) {
  const { logs = [], settings, ...collections } = records;
  const settingsKey = getCollectionKey('settings');
  const [storedSettings] = decodeValue(
    'settings',
    (await storage.readValue(settingsKey)) ?? '',
  ).records;
  const nextSettings = {
    ...DEFAULT_SETTINGS,
    disclaimerAccepted: true,
    ...storedSettings,
    ...settings,
  };
  await storage.writeValue(settingsKey, encodeValue([nextSettings]));

  if (collections.compounds) {
    collections.sites = addMissingBuiltInSites(collections.sites ?? [], collections.compounds);
  }
  for (const [name, collection] of Object.entries(collections)) {
    await storage.writeValue(
      getCollectionKey(name as keyof typeof collections),
      encodeValue(collection),
    );
  }
  for (const [pageNumber, page] of appendLogs({ logPages: new Map(), storageProblems: [] }, logs)) {
    await storage.writeValue(getLogPageKey(pageNumber), await encodeLogPage(storage, page));
  }
}
