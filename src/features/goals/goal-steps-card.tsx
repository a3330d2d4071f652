import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { findNextStep, getGoalProgress } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { setGoalStepDone } from '../../store/actions/goals';
import { useStore } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { useSaveHandler } from '../shared/use-save-handler';
import { GoalProgressBar } from './goal-progress-bar';

export function GoalStepsCard({ goal }: { goal: Goal }): ReactElement | null {
  const progress = getGoalProgress(goal);
  if (!progress) return null;
  const nextStep = findNextStep(goal);
  return (
    <Card gap="sm" style={styles.card}>
      <GoalProgressBar progress={progress} />
      <Column gap="none">
        {goal.steps.map((step, index) => (
          <Fragment key={step.id}>
            {index > 0 && <Divider />}
            <StepCheckbox goalId={goal.id} step={step} isNext={step === nextStep} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

interface StepCheckboxProps {
  goalId: string;
  step: Goal['steps'][number];
  isNext: boolean;
}

function StepCheckbox({ goalId, step, isNext }: StepCheckboxProps): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  const setDone = useSaveHandler((isDone: boolean) => {
    setGoalStepDone(store, goalId, step.id, isDone);
    haptics.playSelection();
  });
  return (
    <Touchable
      role="checkbox"
      label={step.text}
      aria-checked={step.done}
      onPress={() => setDone(!step.done)}
      style={styles.step}
    >
      <TickCircle isChecked={step.done} size={28} appearance={isNext ? 'highlighted' : 'default'} />
      <Text color={step.done ? 'textMuted' : 'text'}>{step.text}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.xs },
  step: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingVertical: spacing.md,
  },
});
