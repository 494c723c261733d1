/** `notEnrolled` means that the phone has no screen lock. */
export type AuthenticationResult = 'success' | 'failure' | 'notEnrolled';

export interface Authentication {
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
  setAppSwitcherProtection(isEnabled: boolean): Promise<void>;
}
