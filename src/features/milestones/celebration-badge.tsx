import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

import type { MilestoneDefinition } from '../../domain/milestones';
import { durationMs, moodColors, radius } from '../../ui/tokens';
import { Rosette } from './rosette';

/** With its confetti, this is as wide as a sheet's content at 320 points. */
const BADGE_SIZE = 168;
const RISE_DISTANCE = 40;

/** `x` and `y` are the final offsets from the badge's centre, as fractions of its size. */
const CONFETTI = [
  { x: -0.56, y: -0.44, degrees: 60, color: moodColors[5] },
  { x: -0.73, y: -0.27, degrees: 20, color: moodColors[1] },
  { x: -0.82, y: 0.05, degrees: 80, color: moodColors[4] },
  { x: -0.63, y: 0.2, degrees: -30, color: moodColors[3] },
  { x: -0.72, y: 0.41, degrees: 35, color: moodColors[2] },
  { x: 0.45, y: -0.46, degrees: 10, color: moodColors[3] },
  { x: 0.64, y: -0.34, degrees: 40, color: moodColors[2] },
  { x: 0.7, y: -0.12, degrees: -55, color: moodColors[5] },
  { x: 0.8, y: 0.13, degrees: -20, color: moodColors[4] },
  { x: 0.58, y: 0.38, degrees: 70, color: moodColors[1] },
];

interface ConfettiPieceProps {
  piece: (typeof CONFETTI)[number];
  progress: SharedValue<number>;
}

function ConfettiPiece({ piece, progress }: ConfettiPieceProps): ReactElement {
  const flightStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, progress.get()),
    transform: [
      { translateX: piece.x * BADGE_SIZE * progress.get() },
      { translateY: piece.y * BADGE_SIZE * progress.get() },
      { rotate: `${(piece.degrees + 360) * progress.get()}deg` },
    ],
  }));
  return <Animated.View style={[styles.piece, { backgroundColor: piece.color }, flightStyle]} />;
}

/** The badge rises once and the confetti flies out. Under Reduce Motion both start at rest. */
export function CelebrationBadge({ milestone }: { milestone: MilestoneDefinition }): ReactElement {
  const progress = useSharedValue(0);
  const riseStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, 2 * progress.get()),
    transform: [
      { translateY: RISE_DISTANCE * (1 - progress.get()) },
      { scale: 0.6 + 0.4 * progress.get() },
    ],
  }));

  useEffect(() => {
    const timing = { duration: durationMs.celebration, easing: Easing.out(Easing.back(1.4)) };
    // The delay lets the sheet slide in first.
    progress.set(withDelay(durationMs.transition, withTiming(1, timing)));
  }, [progress]);

  return (
    <View style={styles.container}>
      {CONFETTI.map((piece, index) => (
        <ConfettiPiece key={index} piece={piece} progress={progress} />
      ))}
      <Animated.View style={riseStyle}>
        <Rosette milestone={milestone} isEarned size={BADGE_SIZE} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center' },
  piece: { position: 'absolute', width: 18, height: 9, borderRadius: radius.full },
});
