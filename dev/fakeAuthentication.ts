import type { Authentication, AuthenticationResult } from '../services/authentication';

export interface FakeAuthentication extends Authentication {
  /** The message of every prompt shown, oldest first. */
  readonly promptMessages: string[];
  /** Sets the result of all later prompts. It starts as `success`. */
  setResult(result: AuthenticationResult): void;
  isAppSwitcherProtected(): boolean;
}

export function createFakeAuthentication(): FakeAuthentication {
  const promptMessages: string[] = [];
  let promptResult: AuthenticationResult = 'success';
  let isProtected = false;

  return {
    async authenticate(promptMessage) {
      promptMessages.push(promptMessage);
      return promptResult;
    },
    async setAppSwitcherProtection(isEnabled) {
      isProtected = isEnabled;
    },

    promptMessages,
    setResult(result) {
      promptResult = result;
    },
    isAppSwitcherProtected: () => isProtected,
  };
}
