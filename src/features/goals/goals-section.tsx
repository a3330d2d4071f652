import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { getGoalsByStatus } from '../../domain/goals';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useContentStyle } from '../../ui/screen/content-style';
import { SectionHeader } from '../../ui/section-header';
import { GoalCard } from './goal-card';

const SECTIONS = [
  { key: 'active', title: 'Working on' },
  { key: 'achieved', title: 'Achieved' },
  { key: 'dropped', title: 'Dropped for now' },
] as const;

export function GoalsSection(): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const { goals } = useStoreState();
  const sections = SECTIONS.map((section) => ({
    ...section,
    data: getGoalsByStatus(goals, section.key),
  })).filter(({ data }) => data.length > 0);
  const hasActiveGoal = sections.some(({ key }) => key === 'active');
  const openForm = (): void => navigation.navigate('GoalForm');

  return (
    <SectionList
      sections={sections}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <GoalCard goal={item} />}
      renderSectionHeader={({ section }) => (
        <SectionHeader title={section.title} detail={formatCount(section.data.length, 'goal')} />
      )}
      renderSectionFooter={({ section }) =>
        section.key === 'active' ? (
          <Button label="Set a goal" icon={Plus} variant="secondary" onPress={openForm} />
        ) : null
      }
      ListHeaderComponent={
        hasActiveGoal ? null : (
          <EmptyState
            illustration="summit"
            title="What is your next goal?"
            message="Pick something that matters to you. Then break it into steps you can take."
          >
            <Button label="Set a goal" icon={Plus} onPress={openForm} />
          </EmptyState>
        )
      }
      stickySectionHeadersEnabled={false}
      contentContainerStyle={contentStyle}
    />
  );
}
