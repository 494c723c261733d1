import { buildHormone } from '../../dev/sampleData/recordBuilders';
import { type SampleRecords, seedStorage } from '../../dev/sampleData/seedStorage';
import { getPageKey } from '../../store/persistence/storageKeys';
import { decodeValue } from '../../store/persistence/storedValue';
import { renderApp } from './renderApp';

/**
 * Renders the app with notifications allowed and, unless `records` differ, one hormone without a
 * schedule. `time` defaults to Thursday 2027-01-14 at 07:20 in Berlin.
 */
export async function renderAppWithRecords(records: SampleRecords = {}, time?: string) {
  const app = await renderApp({
    time,
    permission: 'granted',
    seed: ({ storage }) => seedStorage(storage, { compounds: [buildHormone()], ...records }),
  });
  const readStoredLogs = () =>
    decodeValue(app.services.storage.values.get(getPageKey('logs')) ?? '').records ?? [];
  return { ...app, readStoredLogs };
}
