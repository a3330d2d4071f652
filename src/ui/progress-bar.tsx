import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from './theme';
import { durationMs, radius, spacing } from './tokens';

const BAR_HEIGHT = 6;

interface ProgressProps {
  label: string;
  value: number;
  max: number;
}

function ProgressTrack({
  label,
  value,
  max,
  children,
}: ProgressProps & { children: ReactElement | ReactElement[] }): ReactElement {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={Math.round(max)}
      aria-valuenow={Math.round(value)}
      style={useStyles().track}
    >
      {children}
    </View>
  );
}

export function ProgressBar(props: ProgressProps): ReactElement {
  const styles = useStyles();
  const percent = Math.min(100, (props.value / props.max) * 100);
  const widthStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: durationMs.transition }),
  }));
  return (
    <ProgressTrack {...props}>
      <View style={styles.segment}>
        <Animated.View style={[styles.fill, widthStyle]} />
      </View>
    </ProgressTrack>
  );
}

/** One segment for each of `max` steps, of which the first `value` are filled. */
export function StepProgress(props: ProgressProps): ReactElement {
  const styles = useStyles();
  return (
    <ProgressTrack {...props}>
      {Array.from({ length: props.max }, (_, index) => (
        <View key={index} style={[styles.segment, index < props.value && styles.fill]} />
      ))}
    </ProgressTrack>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', gap: spacing.xs },
  segment: {
    flex: 1,
    height: BAR_HEIGHT,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  fill: { height: BAR_HEIGHT, borderRadius: radius.full, backgroundColor: colors.primary },
}));
