import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { subscribe } from 'valtio';

import { useStore } from '../../store/store-context';

/**
 * Calls `onPause` when another screen, such as Crisis, covers this one. The background and the app
 * lock do not blur the screen, so the audio continues there.
 */
export function usePauseWhenCovered(onPause: () => void): void {
  const navigation = useNavigation();
  const { state } = useStore();
  const handlePause = useEffectEvent(onPause);

  useEffect(() => navigation.addListener('blur', () => handlePause()), [navigation]);

  // The lock screen's Crisis is in a separate navigator, so it causes no blur.
  useEffect(
    () =>
      subscribe(state, () => {
        if (state.isLockCrisisOpen) handlePause();
      }),
    [state],
  );
}
