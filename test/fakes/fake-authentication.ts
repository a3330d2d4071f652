import type { Authentication, AuthenticationResult } from '../../src/services/services';
import { createCallGate } from './call-gate';

export interface FakeAuthentication extends Authentication {
  /** What `authenticateUser` resolves to. `unavailable` also makes `isAvailable` false. */
  result: AuthenticationResult;
  promptMessages: string[];
  /** While set, both methods reject with it. */
  error: Error | undefined;
  /** Keeps the prompt open until the returned function is called. */
  holdCalls(): () => void;
}

export function createFakeAuthentication(): FakeAuthentication {
  const gate = createCallGate();
  const authentication: FakeAuthentication = {
    result: 'success',
    promptMessages: [],
    error: undefined,
    async isAvailable() {
      if (authentication.error) throw authentication.error;
      return authentication.result !== 'unavailable';
    },
    async authenticateUser(promptMessage) {
      authentication.promptMessages.push(promptMessage);
      await gate.waitUntilReleased();
      if (authentication.error) throw authentication.error;
      return authentication.result;
    },
    holdCalls: gate.hold,
  };
  return authentication;
}
