import { mapCollections } from '../../domain/records/collections';
import { BACKUP, parseValidBackup } from './backupFixture';
import type { startStore } from './startStore';

type Store = Awaited<ReturnType<typeof startStore>>;

export { BACKUP };

export const getLastFileText = ({ services }: Store) => services.files.sharedFiles.at(-1)!.text;

export function getRecords({ getState }: Store) {
  return { ...mapCollections((name) => getState()[name]), logs: getState().logIndex.all };
}

export async function shareBackup(store: Store) {
  await store.actions.shareBackup();
  return parseValidBackup(getLastFileText(store));
}

export async function restoreBackup(store: Store, backup = BACKUP) {
  await store.actions.restoreBackup(backup);
  await store.waitUntilIdle();
}

async function deleteAllDataAndAcceptDisclaimer({ actions }: Store) {
  await actions.deleteAllData();
  await actions.updateSettings({ disclaimerAccepted: true });
}

export async function runRoundTrip(store: Store) {
  const backup = await shareBackup(store);
  await deleteAllDataAndAcceptDisclaimer(store);
  await restoreBackup(store, backup);
  return store.restart();
}
