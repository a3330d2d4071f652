import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { Goal } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { setGoalStatus } from '../../store/actions/goals';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { Text } from '../../ui/text';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { GoalActions } from './goal-actions';
import { GoalNotice } from './goal-notice';
import { GoalPill } from './goal-pill';
import { GoalStepsCard } from './goal-steps-card';

const ILLUSTRATIONS = { active: 'sunrise_path', achieved: 'summit', dropped: 'harbour' } as const;

const STATUS_ANNOUNCEMENTS = {
  active: 'Goal reopened',
  achieved: 'Goal achieved',
  dropped: 'Goal dropped for now',
};

export function GoalScreen({ navigation, route }: StackScreenProps<'Goal'>): ReactElement | null {
  const { goalId } = route.params;
  const store = useStore();
  const { haptics } = useServices();
  const closeScreen = useCloseScreen();
  const { goals, currentDate } = useStoreState();
  const openForm = (): void => navigation.navigate('GoalForm', { goalId });

  const changeStatus = useSaveHandler((status: Goal['status']) => {
    setGoalStatus(store, goalId, status);
    AccessibilityInfo.announceForAccessibility(STATUS_ANNOUNCEMENTS[status]);
    if (status === 'achieved') haptics.playSuccess();
    else haptics.playSelection();
  });

  const goal = goals.find(({ id }) => id === goalId);
  // The goal was deleted and this screen is closing.
  if (!goal) return null;

  const footer =
    goal.status === 'active' ? (
      <Button
        label="Mark achieved"
        icon={Star}
        variant={goal.steps.every(({ done }) => done) ? 'primary' : 'secondary'}
        onPress={() => changeStatus('achieved')}
      />
    ) : (
      <Button label="Back to goals" onPress={closeScreen} />
    );

  return (
    <PictureScreen
      illustration={ILLUSTRATIONS[goal.status]}
      scrollKey={goal.status}
      footer={footer}
    >
      <Column gap="sm" align="flex-start">
        <Text role="heading" variant="title">
          {goal.title}
        </Text>
        <GoalPill goal={goal} currentDate={currentDate} />
      </Column>
      <GoalNotice goal={goal} currentDate={currentDate} onEdit={openForm} />
      <GoalStepsCard goal={goal} />
      <GoalActions goal={goal} onEdit={openForm} onStatusChange={changeStatus} />
    </PictureScreen>
  );
}
