import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AssessmentResultScreen } from '../features/assessments/assessment-result-screen';
import { AssessmentScreen } from '../features/assessments/assessment-screen';
import { QuestionnaireScreen } from '../features/assessments/questionnaire-screen';
import { ExportBackupScreen } from '../features/backup/export-backup-screen';
import { ImportBackupScreen } from '../features/backup/import-backup-screen';
import { ChallengeFormScreen } from '../features/challenges/challenge-form-screen';
import { PastChallengesScreen } from '../features/challenges/past-challenges-screen';
import { CrisisScreen } from '../features/crisis/crisis-screen';
import { ExerciseScreen } from '../features/exercises/exercise-screen';
import { GoalFormScreen } from '../features/goals/goal-form-screen';
import { GoalScreen } from '../features/goals/goal-screen';
import { MoodInsightsScreen } from '../features/journal/mood-insights-screen';
import { LapseScreen } from '../features/lapse/lapse-screen';
import { RecoveryPeriodsScreen } from '../features/lapse/recovery-periods-screen';
import { OnboardingScreen } from '../features/onboarding/onboarding-screen';
import { PersonalValuesScreen } from '../features/personal-values/personal-values-screen';
import { PracticeHistoryScreen } from '../features/practice/practice-history-screen';
import { ProgressReportScreen } from '../features/progress-report/progress-report-screen';
import { SafetyPlanFormScreen } from '../features/safety-plan/safety-plan-form-screen';
import { SafetyPlanScreen } from '../features/safety-plan/safety-plan-screen';
import { SessionScreen } from '../features/sessions/session-screen';
import { AboutScreen } from '../features/settings/about-screen';
import { DeleteDataScreen } from '../features/settings/delete-data-screen';
import { NicknameFormScreen } from '../features/settings/nickname-form-screen';
import { ProgrammeFormScreen } from '../features/settings/programme-form-screen';
import { SettingsScreen } from '../features/settings/settings-screen';
import { StartDateFormScreen } from '../features/settings/start-date-form-screen';
import type { StackParamList } from '../features/shared/routes';
import { SkillScreen } from '../features/skills/skill-screen';
import { useStore } from '../store/store-context';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParamList>();

// Every screen is pushed, never presented modally: on iOS a modal would cover sheets and the lock.
export function StackNavigator(): ReactElement {
  const store = useStore();
  return (
    <Stack.Navigator
      initialRouteName={store.state.profile ? 'Tabs' : 'Onboarding'}
      screenOptions={{ headerShown: false }}
    >
      <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="Crisis" component={CrisisScreen} />
      <Stack.Screen name="Session" component={SessionScreen} />
      <Stack.Screen name="Skill" component={SkillScreen} />
      <Stack.Screen name="Exercise" component={ExerciseScreen} />
      <Stack.Screen name="PracticeHistory" component={PracticeHistoryScreen} />
      <Stack.Screen name="Assessment" component={AssessmentScreen} />
      <Stack.Screen name="Questionnaire" component={QuestionnaireScreen} />
      <Stack.Screen name="AssessmentResult" component={AssessmentResultScreen} />
      <Stack.Screen name="ChallengeForm" component={ChallengeFormScreen} />
      <Stack.Screen name="PastChallenges" component={PastChallengesScreen} />
      <Stack.Screen name="Goal" component={GoalScreen} />
      <Stack.Screen name="GoalForm" component={GoalFormScreen} />
      <Stack.Screen name="PersonalValues" component={PersonalValuesScreen} />
      <Stack.Screen name="MoodInsights" component={MoodInsightsScreen} />
      <Stack.Screen name="ProgressReport" component={ProgressReportScreen} />
      <Stack.Screen name="SafetyPlan" component={SafetyPlanScreen} />
      <Stack.Screen name="SafetyPlanForm" component={SafetyPlanFormScreen} />
      <Stack.Screen name="Lapse" component={LapseScreen} />
      <Stack.Screen name="RecoveryPeriods" component={RecoveryPeriodsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="NicknameForm" component={NicknameFormScreen} />
      <Stack.Screen name="StartDateForm" component={StartDateFormScreen} />
      <Stack.Screen name="ProgrammeForm" component={ProgrammeFormScreen} />
      <Stack.Screen name="ExportBackup" component={ExportBackupScreen} />
      <Stack.Screen name="ImportBackup" component={ImportBackupScreen} />
      <Stack.Screen name="DeleteData" component={DeleteDataScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
    </Stack.Navigator>
  );
}
