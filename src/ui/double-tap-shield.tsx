import { createContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_INTERVAL_MS = 400;
/** Half a touch target, so that a quick tap on a neighbouring control still works. */
const SHIELD_RADIUS = 22;

interface TapPosition {
  pageX: number;
  pageY: number;
}

/** `Touchable` reports the position of each press here. */
export const ReportTapContext = createContext<((position: TapPosition) => void) | undefined>(
  undefined,
);

/**
 * Covers the position of each press briefly. A shaking hand taps twice, and the second tap would
 * otherwise land on whatever replaced the control, such as the button that leaves Crisis.
 */
export function DoubleTapShield({ children }: { children: ReactNode }): ReactElement {
  const [tap, setTap] = useState<TapPosition>();
  useEffect(() => {
    if (!tap) return undefined;
    const timer = setTimeout(() => setTap(undefined), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [tap]);

  return (
    <ReportTapContext value={setTap}>
      {children}
      {tap && (
        <View collapsable={false} style={[styles.shield, { left: tap.pageX, top: tap.pageY }]} />
      )}
    </ReportTapContext>
  );
}

const styles = StyleSheet.create({
  shield: {
    position: 'absolute',
    width: 2 * SHIELD_RADIUS,
    height: 2 * SHIELD_RADIUS,
    marginLeft: -SHIELD_RADIUS,
    marginTop: -SHIELD_RADIUS,
  },
});
