import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getGoalProgress } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { useStoreState } from '../../store/store-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { TitledText } from '../../ui/titled-text';
import { GoalPill } from './goal-pill';
import { GoalProgressBar } from './goal-progress-bar';
import { formatGoalProgress, formatNextAction, formatTargetDate } from './goal-text';

export function GoalCard({ goal }: { goal: Goal }): ReactElement {
  const navigation = useNavigation();
  const { currentDate } = useStoreState();
  const progress = getGoalProgress(goal);
  const nextAction = formatNextAction(goal);
  const labelParts = [
    goal.title,
    goal.status === 'active' ? formatTargetDate(goal, currentDate) : goal.status,
    progress && formatGoalProgress(progress),
    nextAction,
  ];
  return (
    <PressableCard
      label={labelParts.filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Goal', { goalId: goal.id })}
    >
      <Row gap="sm">
        <Column fill gap="sm" align="flex-start">
          <TitledText title={goal.title} subtitle={nextAction} />
          <GoalPill goal={goal} currentDate={currentDate} />
        </Column>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Row>
      {progress && (
        // The card's label already has the progress.
        <View aria-hidden>
          <GoalProgressBar progress={progress} />
        </View>
      )}
    </PressableCard>
  );
}
