import { createFakeStorage } from './fakeStorage';

test('rejects a read of a value over 2 MB of UTF-8', async () => {
  const storage = createFakeStorage({ logs: 'ü'.repeat(1024 * 1024 + 1) });
  await expect(storage.readValue('logs')).rejects.toThrow('exceeds 2097152 bytes');
});

test('fails only the nth write', async () => {
  const storage = createFakeStorage();
  storage.failNthWrite(2);
  await Promise.allSettled(['a', 'b', 'c'].map((key) => storage.writeValue(key, '1')));
  expect(await storage.listKeys()).toEqual(['a', 'c']);
});

test('applies no write after it is killed', async () => {
  const storage = createFakeStorage();
  storage.killAfterWrites(1);
  await Promise.allSettled(['a', 'b', 'c'].map((key) => storage.writeValue(key, '1')));
  expect(await storage.listKeys()).toEqual(['a']);
});
