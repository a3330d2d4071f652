import * as SplashScreen from 'expo-splash-screen';
import { AppState } from 'react-native';

import type { AppLifecycle } from '../services/services';

/** Call before the first render: the splash screen then stays until `hideSplashScreen`. */
export function createLifecycle(): AppLifecycle {
  void SplashScreen.preventAutoHideAsync();
  return {
    subscribe(listener) {
      const subscription = AppState.addEventListener('change', (status) => {
        if (status !== 'unknown' && status !== 'extension') listener(status);
      });
      return () => subscription.remove();
    },
    hideSplashScreen: () => SplashScreen.hide(),
  };
}
