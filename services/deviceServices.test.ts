import { notificationAsync } from 'expo-haptics';

import { createDeviceServices } from './deviceServices';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));
jest.mock('expo-crypto', () => ({ randomUUID: () => '3b241101-e2bb-4255-8caf-4136c566a962' }));
jest.mock('expo-haptics');
jest.mock('expo-notifications', () => ({ setNotificationHandler: jest.fn() }));

test('takes the version from the app config', () => {
  expect(createDeviceServices().appVersion).toBe('1.2.3');
});

test('generates ids with expo-crypto', () => {
  expect(createDeviceServices().generateId()).toBe('3b241101-e2bb-4255-8caf-4136c566a962');
});

test('plays the success haptic', () => {
  notificationAsync.mockResolvedValue(undefined);
  createDeviceServices().playSuccessHaptic();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('has no billing in a build without the native module', async () => {
  const result = createDeviceServices().billing.getStatus();
  await expect(result).rejects.toMatchObject({ code: 'unavailable' });
});

test('posts telemetry to the address in EXPO_PUBLIC_TELEMETRY_URL', () => {
  process.env.EXPO_PUBLIC_TELEMETRY_URL = 'https://telemetry.test/events';
  globalThis.fetch = jest.fn(async () => ({ ok: true }));
  const { telemetry } = createDeviceServices();
  telemetry.setEnabled(true);
  telemetry.track('app_opened', {});
  expect(fetch).toHaveBeenCalledWith('https://telemetry.test/events', expect.anything());
});
