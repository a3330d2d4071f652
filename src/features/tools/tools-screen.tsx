import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { TabScreen } from '../../ui/screen/screen';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { AssessmentList } from '../assessments/assessment-list';
import { ExerciseList } from '../exercises/exercise-list';
import { LapseLink } from '../lapse/lapse-link';
import { PracticeHistoryLink } from '../practice/practice-history-link';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import { SafetyPlanLink } from '../safety-plan/safety-plan-link';
import type { TabParamList } from '../shared/routes';
import { SkillList } from '../skills/skill-list';

const SECTIONS = [
  { value: 'skills', label: 'Skills' },
  { value: 'exercises', label: 'Exercises' },
  { value: 'assessments', label: 'Assessments' },
] as const;

export function ToolsScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Tools'>): ReactElement {
  const section = route.params?.section ?? 'skills';
  return (
    <TabScreen
      title="Tools"
      controls={
        <SegmentedControl
          segments={SECTIONS}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      }
    >
      {section === 'skills' && (
        <ScrollContent>
          <SkillList />
          <SectionHeader title="Also here for you" />
          <SafetyPlanLink />
          <LapseLink />
          <PracticeHistoryLink />
        </ScrollContent>
      )}
      {section === 'exercises' && (
        <ScrollContent>
          <ExerciseList />
          <PracticeHistoryLink />
        </ScrollContent>
      )}
      {section === 'assessments' && (
        <ScrollContent>
          <AssessmentList />
          <ProgressReportLink />
        </ScrollContent>
      )}
    </TabScreen>
  );
}
