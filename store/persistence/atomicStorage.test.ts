import { createFakeStorage } from '../../dev/fakeStorage';
import { createAtomicStorage } from './atomicStorage';

const WRITES = ['a', 'b'].map((key) => ({ key, getText: () => 'new' }));
/** Two staged values and the commit key. */
const COMMIT_WRITE_COUNT = 3;

async function relaunchAfterKill(writeCount) {
  const device = createFakeStorage({ a: 'old', b: 'old' });
  device.killAfterWrites(writeCount);
  await createAtomicStorage(device)
    .writeValues(WRITES)
    .catch(() => {});
  const storage = createAtomicStorage(device);
  await storage.listKeys();
  return { device, storage };
}

test('one value takes one write', async () => {
  const device = createFakeStorage();

  await createAtomicStorage(device).writeValues([WRITES[0]]);

  expect(device.writeLog).toEqual([{ operation: 'write', key: 'a' }]);
});

test('a committed transaction is read whole while no write succeeds', async () => {
  const { storage } = await relaunchAfterKill(COMMIT_WRITE_COUNT + 1);

  expect([await storage.readValue('a'), await storage.readValue('b')]).toEqual(['new', 'new']);
});

test('a later write is not replaced by a staged value', async () => {
  const { device, storage } = await relaunchAfterKill(COMMIT_WRITE_COUNT);
  device.clearFailures();

  await storage.writeValue('b', 'newest');

  expect(Object.fromEntries(device.values)).toEqual({ a: 'new', b: 'newest' });
});

test('an uncommitted value does not join the next transaction', async () => {
  const { device, storage } = await relaunchAfterKill(COMMIT_WRITE_COUNT - 1);
  device.clearFailures();

  await storage.writeValues(['c', 'd'].map((key) => ({ key, getText: () => 'other' })));

  expect(Object.fromEntries(device.values)).toEqual({ a: 'old', b: 'old', c: 'other', d: 'other' });
});

test('a removed key does not return from its staged value', async () => {
  const { device, storage } = await relaunchAfterKill(COMMIT_WRITE_COUNT);
  device.clearFailures();

  await storage.removeKeys(['b']);

  expect(Object.fromEntries(device.values)).toEqual({ a: 'new' });
});
