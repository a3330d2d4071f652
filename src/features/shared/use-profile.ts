import type { Profile } from '../../domain/records';
import { useStoreState } from '../../store/store-context';

/** For screens that are reachable only after onboarding. */
export function useProfile(): Profile {
  const { profile } = useStoreState();
  if (!profile) throw new Error('profile is undefined: onboarding has not been completed');
  return profile;
}
