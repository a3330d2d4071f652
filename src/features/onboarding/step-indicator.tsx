import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '../../ui/layout';
import { StepProgress } from '../../ui/progress-bar';
import { createThemedStyles } from '../../ui/theme';
import { radius, spacing } from '../../ui/tokens';
import { INTRO_STEP_IDS } from './steps';

const CARD_COUNT = INTRO_STEP_IDS.length;

interface StepIndicatorProps {
  stepIndex: number;
  stepCount: number;
}

/** Page dots for the introduction cards, then a progress bar for the remaining steps. */
export function StepIndicator({ stepIndex, stepCount }: StepIndicatorProps): ReactElement {
  const styles = useStyles();
  if (stepIndex >= CARD_COUNT) {
    const value = stepIndex + 1 - CARD_COUNT;
    const max = stepCount - CARD_COUNT;
    return (
      <View style={styles.progress}>
        <StepProgress label={`Step ${value} of ${max}`} value={value} max={max} />
      </View>
    );
  }
  return (
    <Row
      accessible
      role="img"
      aria-label={`Card ${stepIndex + 1} of ${CARD_COUNT}`}
      gap="sm"
      justify="center"
    >
      {INTRO_STEP_IDS.map((id, index) => (
        <View key={id} style={[styles.dot, index === stepIndex && styles.currentDot]} />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: { alignSelf: 'center', width: '40%' },
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  currentDot: { width: 3 * spacing.sm, backgroundColor: colors.primary },
}));
