import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** `notEnrolled` means that the phone has no screen lock. */
export type AuthenticationResult = 'success' | 'failure' | 'notEnrolled';

export interface Authentication {
  /** Without `cancelLabel`, the prompt's button reads "Cancel" in every language. */
  authenticate(promptMessage: string, cancelLabel?: string): Promise<AuthenticationResult>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}

const MAX_BLUR_INTENSITY = 1;

async function authenticate(
  promptMessage: string,
  cancelLabel?: string,
): Promise<AuthenticationResult> {
  if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'notEnrolled';
  const { success } = await authenticateAsync({ promptMessage, cancelLabel });
  return success ? 'success' : 'failure';
}

function setAppSwitcherBlur(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? ScreenCapture.enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : ScreenCapture.disableAppSwitcherProtectionAsync();
}

/** Android blanks the app switcher through FLAG_SECURE, which also blocks screenshots. */
async function setSecureWindowFlag(isEnabled: boolean): Promise<void> {
  // A recreated activity has lost the flag, but the library ignores a repeated prevent call.
  await ScreenCapture.allowScreenCaptureAsync();
  if (isEnabled) await ScreenCapture.preventScreenCaptureAsync();
}

export function createDeviceAuthentication(): Authentication {
  return {
    authenticate,
    setAppSwitcherProtection: Platform.OS === 'ios' ? setAppSwitcherBlur : setSecureWindowFlag,
  };
}
