import type { AppLifecycle, AppStatus } from '../../src/services/services';

export interface FakeLifecycle extends AppLifecycle {
  isSplashScreenVisible: boolean;
  emit(status: AppStatus): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const listeners = new Set<(status: AppStatus) => void>();
  const lifecycle: FakeLifecycle = {
    isSplashScreenVisible: true,
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    hideSplashScreen() {
      lifecycle.isSplashScreenVisible = false;
    },
    emit(status) {
      for (const listener of [...listeners]) listener(status);
    },
  };
  return lifecycle;
}
