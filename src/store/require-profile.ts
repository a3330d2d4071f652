import type { Profile } from '../domain/records';
import type { Store } from './store';

export function requireProfile(store: Store): Profile {
  const { profile } = store.state;
  if (!profile) throw new Error('profile is undefined: onboarding has not been completed');
  return profile;
}
