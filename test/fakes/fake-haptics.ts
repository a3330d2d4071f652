import type { Haptics } from '../../src/services/services';

export interface FakeHaptics extends Haptics {
  played: ('selection' | 'success')[];
}

export function createFakeHaptics(): FakeHaptics {
  const haptics: FakeHaptics = {
    played: [],
    playSelection: () => void haptics.played.push('selection'),
    playSuccess: () => void haptics.played.push('success'),
  };
  return haptics;
}
