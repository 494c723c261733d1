import AsyncStorage from '@react-native-async-storage/async-storage';

import { createDeviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

const storage = createDeviceStorage();

beforeEach(() => AsyncStorage.clear());

test('reads a written value', async () => {
  await storage.writeValue('sites', '[]');
  expect(await storage.readValue('sites')).toBe('[]');
});

test('reads a missing key as null', async () => {
  expect(await storage.readValue('sites')).toBeNull();
});

test('removes only the given keys', async () => {
  await storage.writeValue('sites', '[]');
  await storage.writeValue('vials', '[]');
  await storage.removeKeys(['sites']);
  expect(await storage.listKeys()).toEqual(['vials']);
});

test('rejects on a failed read instead of returning null', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big'));
  await expect(storage.readValue('sites')).rejects.toThrow('Row too big');
});
