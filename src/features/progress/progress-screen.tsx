import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabScreen } from '../../ui/screen/screen';
import { SegmentedControl } from '../../ui/segmented-control';
import { ChallengesSection } from '../challenges/challenges-section';
import { GoalsSection } from '../goals/goals-section';
import { JournalSection } from '../journal/journal-section';
import { MilestonesSection } from '../milestones/milestones-section';
import type { TabParamList } from '../shared/routes';

const SECTIONS = [
  { value: 'challenges', label: 'Challenges' },
  { value: 'goals', label: 'Goals' },
  { value: 'journal', label: 'Journal' },
  { value: 'milestones', label: 'Milestones' },
] as const;

export function ProgressScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Progress'>): ReactElement {
  const section = route.params?.section ?? 'challenges';
  return (
    <TabScreen
      title="Progress"
      controls={
        <SegmentedControl
          segments={SECTIONS}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'challenges' && <ChallengesSection />}
      {section === 'goals' && <GoalsSection />}
      {section === 'journal' && <JournalSection />}
      {section === 'milestones' && <MilestonesSection />}
    </TabScreen>
  );
}
