import type { Display } from '../../src/services/services';

export interface FakeDisplay extends Display {
  isCaptureProtected: boolean;
  /** The number of `keepAwake` calls that have not been released. */
  wakeLockCount: number;
  /** While set, `setCaptureProtection` rejects with it. */
  error: Error | undefined;
}

export function createFakeDisplay(): FakeDisplay {
  const display: FakeDisplay = {
    isCaptureProtected: false,
    wakeLockCount: 0,
    error: undefined,
    async setCaptureProtection(isEnabled) {
      if (display.error) throw display.error;
      display.isCaptureProtected = isEnabled;
    },
    keepAwake() {
      display.wakeLockCount += 1;
      return () => {
        display.wakeLockCount -= 1;
      };
    },
  };
  return display;
}
