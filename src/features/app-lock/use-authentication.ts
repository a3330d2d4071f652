import type { AuthenticationResult } from '../../services/services';
import { useServices } from '../../services/services-context';
import { useLockExemption } from './app-lock-context';

/** Returns a function that shows the phone's prompt. It reports an error as `failure`. */
export function useAuthentication(): (promptMessage: string) => Promise<AuthenticationResult> {
  const { authentication } = useServices();
  const runExemptTask = useLockExemption();
  return (promptMessage) =>
    runExemptTask(() => authentication.authenticateUser(promptMessage)).catch(() => 'failure');
}
