import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { Easing, useAnimatedProps, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useColors } from '../../ui/theme';
import { TICK_INTERVAL_MS } from './use-skill-timer';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const RADIUS = 49;
const STROKE_WIDTH = 1.8;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

/** Fills its parent. The arc grows clockwise from the top as `remainingFraction` falls to 0. */
export function CountdownRing({ remainingFraction }: { remainingFraction: number }): ReactElement {
  const colors = useColors();
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: withTiming(CIRCUMFERENCE * remainingFraction, {
      duration: TICK_INTERVAL_MS,
      easing: Easing.linear,
    }),
  }));
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.startAtTop]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100" fill="none">
        <Circle r={RADIUS} stroke={colors.text} strokeOpacity={0.14} strokeWidth={STROKE_WIDTH} />
        <AnimatedCircle
          r={RADIUS}
          stroke={colors.accent}
          strokeWidth={STROKE_WIDTH}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE, CIRCUMFERENCE]}
          animatedProps={arcProps}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ startAtTop: { transform: [{ rotate: '-90deg' }] } });
