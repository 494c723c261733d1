import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { createDeviceAuthentication } from './authentication';

jest.mock('expo-local-authentication');
jest.mock('expo-screen-capture');

const authentication = createDeviceAuthentication();

beforeEach(() => {
  jest.clearAllMocks();
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.SECRET);
  authenticateAsync.mockResolvedValue({ success: true });
});

test('prompts with the given texts and leaves the passcode fallback on', async () => {
  await authentication.authenticate('Pinwheel entsperren', 'Abbrechen');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Pinwheel entsperren',
    cancelLabel: 'Abbrechen',
  });
});

test('returns success on a phone that has only a passcode', async () => {
  expect(await authentication.authenticate('Unlock')).toBe('success');
});

test.each(['user_cancel', 'lockout', 'not_enrolled'])(
  'returns failure for %s on a phone with a screen lock',
  async (error) => {
    authenticateAsync.mockResolvedValue({ success: false, error });
    expect(await authentication.authenticate('Unlock')).toBe('failure');
  },
);

test('returns notEnrolled on a phone without a screen lock', async () => {
  getEnrolledLevelAsync.mockResolvedValue(SecurityLevel.NONE);
  expect(await authentication.authenticate('Unlock')).toBe('notEnrolled');
});

test("enables the platform's app switcher protection", async () => {
  await authentication.setAppSwitcherProtection(true);
  expect({
    blurCalls: ScreenCapture.enableAppSwitcherProtectionAsync.mock.calls,
    secureFlagCalls: ScreenCapture.preventScreenCaptureAsync.mock.calls,
  }).toEqual(
    Platform.select({
      ios: { blurCalls: [[1]], secureFlagCalls: [] },
      android: { blurCalls: [], secureFlagCalls: [[]] },
    }),
  );
});

if (Platform.OS === 'android') {
  test("releases the library's key before it sets FLAG_SECURE on a recreated activity", async () => {
    const calls = [];
    ScreenCapture.allowScreenCaptureAsync.mockImplementationOnce(() => calls.push('allow'));
    ScreenCapture.preventScreenCaptureAsync.mockImplementationOnce(() => calls.push('prevent'));
    await authentication.setAppSwitcherProtection(true);
    expect(calls).toEqual(['allow', 'prevent']);
  });
}

test("disables the platform's app switcher protection", async () => {
  await authentication.setAppSwitcherProtection(false);
  const disableProtection = Platform.select({
    ios: ScreenCapture.disableAppSwitcherProtectionAsync,
    android: ScreenCapture.allowScreenCaptureAsync,
  });
  expect(disableProtection).toHaveBeenCalledTimes(1);
});
