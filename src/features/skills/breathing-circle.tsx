import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { BREATHING_SKILL_ID, URGE_SKILL_ID, type Skill } from '../../content/skills';
import { formatDuration } from '../../domain/dates';
import { Text } from '../../ui/text';
import { CountdownRing } from './countdown-ring';
import { HaloCircle } from './halo-circle';
import type { SkillTimerControls } from './use-skill-timer';

const MIN_DIAMETER = 200;
const MAX_DIAMETER = 320;
/** The urge skill leaves space for the personal values. */
const WINDOW_HEIGHT_FRACTIONS = { default: 0.35, urge: 0.27 };
const HALO_FRACTION = 0.9;
const SCALE_BY_DIRECTION = { in: 1, out: 0.76 };

interface BreathingCircleProps {
  skill: Skill;
  timer: SkillTimerControls;
}

function getCaption({ skill, timer }: BreathingCircleProps): string | undefined {
  if (!timer.isRunning) return 'Paused';
  return skill.id === BREATHING_SKILL_ID ? `Breathe ${timer.breathPhase.direction}` : undefined;
}

export function BreathingCircle({ skill, timer }: BreathingCircleProps): ReactElement {
  const { breathPhase, isRunning, remainingMs } = timer;
  const heightFraction = WINDOW_HEIGHT_FRACTIONS[skill.id === URGE_SKILL_ID ? 'urge' : 'default'];
  const preferredDiameter = useWindowDimensions().height * heightFraction;
  const diameter = Math.min(MAX_DIAMETER, Math.max(MIN_DIAMETER, preferredDiameter));
  const isMotionReduced = useReducedMotion();
  const scale = useSharedValue(SCALE_BY_DIRECTION[isMotionReduced ? 'in' : 'out']);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const caption = getCaption({ skill, timer });

  const animateToPhaseEnd = useEffectEvent(() => {
    const timing = { duration: breathPhase.remainingMs, easing: Easing.inOut(Easing.sin) };
    scale.set(withTiming(SCALE_BY_DIRECTION[breathPhase.direction], timing));
  });

  useEffect(() => {
    if (!isRunning || isMotionReduced) return undefined;
    animateToPhaseEnd();
    return () => cancelAnimation(scale);
  }, [breathPhase.direction, isRunning, isMotionReduced, scale]);

  return (
    <View style={[styles.centred, styles.container, { width: diameter, height: diameter }]}>
      <CountdownRing remainingFraction={remainingMs / (skill.durationSec * 1000)} />
      <Animated.View style={scaleStyle}>
        <HaloCircle diameter={diameter * HALO_FRACTION} />
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.centred]}>
        <Text role="timer" variant="display" color="onPrimary" maxFontSizeMultiplier={1}>
          {formatDuration(Math.ceil(remainingMs / 1000))}
        </Text>
        {caption !== undefined && (
          <Text variant="caption" color="onPrimary" maxFontSizeMultiplier={1}>
            {caption}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center' },
  centred: { alignItems: 'center', justifyContent: 'center' },
});
