import { HOUR_MS } from '../../constants/time';
import { buildLog } from '../../dev/sampleData/recordBuilders';
import { startStoreWithRecords } from '../../tests/helpers/startStoreWithRecords';

const FILTER = { firstDate: '2027-01-01', lastDate: '2027-01-14', compoundId: null };

/** Starts a PDF export whose printing lasts until `finishPrinting` is called. */
async function startSlowExport(settings = {}) {
  const store = await startStoreWithRecords({ logs: [buildLog()], settings });
  await store.actions.unlockApp('Unlock');
  const { files } = store.services;
  const { writeFile } = files;
  let resumeWrite;
  files.writeFile = (content) =>
    new Promise((resolve) => (resumeWrite = resolve)).then(() => writeFile(content));
  void store.actions.exportLogs('pdf', FILTER);
  await store.runTimers(100);

  async function finishPrinting() {
    resumeWrite();
    await store.waitUntilIdle();
  }
  return { ...store, files, finishPrinting };
}

describe('a PDF that is still printing during Delete all data', () => {
  async function deleteAllDataDuringExport() {
    const store = await startSlowExport();
    await store.actions.deleteAllData();
    await store.finishPrinting();
    return store.files;
  }

  test('is not shared', async () => {
    expect((await deleteAllDataDuringExport()).sharedFiles).toEqual([]);
  });

  test('does not stay in the cache', async () => {
    expect((await deleteAllDataDuringExport()).getCachedFiles()).toEqual([]);
  });
});

describe('an export that the user leaves for 8 hours with the lock on', () => {
  async function returnToExport() {
    const store = await startSlowExport({ appLockEnabled: true });
    await store.moveToBackground();
    await store.finishPrinting();
    store.services.clock.advanceTime(8 * HOUR_MS);
    await store.moveToForeground();
    return store;
  }

  test('is locked on return', async () => {
    expect((await returnToExport()).getState().isLocked).toBe(true);
  });

  test('opens no share sheet over the lock', async () => {
    expect((await returnToExport()).files.sharedFiles).toEqual([]);
  });

  test('is shared after the unlock', async () => {
    const store = await returnToExport();

    await store.actions.unlockApp('Unlock');
    await store.waitUntilIdle();

    expect(store.files.sharedFiles).toHaveLength(1);
  });
});
