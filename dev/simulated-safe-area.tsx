import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaFrameContext, SafeAreaInsetsContext } from 'react-native-safe-area-context';

const TALL_PHONE_MIN_HEIGHT = 780;
const TALL_PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };
const SHORT_PHONE_INSETS = { top: 20, right: 0, bottom: 0, left: 0 };

/** Replaces `SafeAreaProvider`, which measures insets of zero in a browser. */
export function SimulatedSafeArea({ children }: { children: ReactNode }): ReactElement {
  const { width, height } = useWindowDimensions();
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = height >= TALL_PHONE_MIN_HEIGHT ? TALL_PHONE_INSETS : SHORT_PHONE_INSETS;
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
