import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Runs `onPress` in place of Android's Back. The most recently enabled handler has priority. */
export function useBackButton(onPress: () => void, isEnabled = true): void {
  const handleBackPress = useEffectEvent(onPress);
  useEffect(() => {
    if (!isEnabled) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
