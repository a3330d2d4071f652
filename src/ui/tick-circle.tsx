import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { Icon } from './icon';
import { createThemedStyles } from './theme';
import { durationMs, radius } from './tokens';

interface TickCircleProps {
  isChecked: boolean;
  size: number;
  /** The look of the empty circle. */
  appearance?: 'default' | 'highlighted' | 'disabled';
}

/** Draws the state only; the `Touchable` around it carries the role and the name. */
export function TickCircle({
  isChecked,
  size,
  appearance = 'default',
}: TickCircleProps): ReactElement {
  const styles = useStyles();
  const fillStyle = useAnimatedStyle(() => {
    const timing = { duration: durationMs.transition };
    return {
      opacity: withTiming(isChecked ? 1 : 0, timing),
      transform: [{ scale: withTiming(isChecked ? 1 : 0.4, timing) }],
    };
  });
  return (
    <View style={{ width: size, height: size }}>
      <View style={[StyleSheet.absoluteFill, styles.circle, styles[appearance]]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.circle, styles.fill, fillStyle]}>
        <Icon icon={Check} color="onPrimary" size={size * 0.56} />
      </Animated.View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: { borderRadius: radius.full, alignItems: 'center', justifyContent: 'center' },
  default: { borderWidth: 1.5, borderColor: colors.borderStrong },
  highlighted: {
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryMuted,
  },
  disabled: { backgroundColor: colors.surfaceMuted },
  fill: { backgroundColor: colors.primary },
}));
