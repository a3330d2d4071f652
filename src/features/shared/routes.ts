import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { SafetyPlan } from '../../domain/records';

type ToolsSection = 'skills' | 'exercises' | 'assessments';
type ProgressSection = 'challenges' | 'goals' | 'journal' | 'milestones';
export type CrisisSection = 'overdose' | 'withdrawal';

export type TabParamList = {
  Today: undefined;
  Sessions: undefined;
  Tools: { section: ToolsSection } | undefined;
  Progress: { section: ProgressSection } | undefined;
};

export type StackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  /** `section` moves that guide up, directly below the emergency number. */
  Crisis: { section: CrisisSection } | undefined;

  Session: { sessionId: string };
  Skill: { skillId: string };
  Exercise: { exerciseId: string };
  PracticeHistory: undefined;
  Assessment: { questionnaireId: string };
  Questionnaire: { questionnaireId: string };
  AssessmentResult: { resultId: string };

  ChallengeForm: { challengeId: string } | undefined;
  PastChallenges: undefined;
  Goal: { goalId: string };
  GoalForm: { goalId: string } | undefined;
  PersonalValues: undefined;
  MoodInsights: undefined;
  ProgressReport: undefined;

  SafetyPlan: undefined;
  SafetyPlanForm: { section: keyof SafetyPlan };
  Lapse: undefined;
  RecoveryPeriods: undefined;

  Settings: undefined;
  NicknameForm: undefined;
  StartDateForm: undefined;
  ProgrammeForm: undefined;
  ExportBackup: undefined;
  ImportBackup: undefined;
  DeleteData: undefined;
  About: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;
