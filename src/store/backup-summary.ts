import { flattenMonths } from '../domain/by-month';
import type { UserRecords } from '../domain/records';
import { countCompletedSessions } from '../domain/session-progress';

export interface RecordSummary {
  nickname: string | undefined;
  moodEntryCount: number;
  completedSessionCount: number;
  practiceLogCount: number;
  assessmentResultCount: number;
  challengeCount: number;
  goalCount: number;
  personalValueCount: number;
  hasSafetyPlan: boolean;
}

/** Describes a backup's records, or the current ones, before the user confirms a restore. */
export function summarizeRecords(records: UserRecords): RecordSummary {
  return {
    nickname: records.profile?.nickname,
    moodEntryCount: flattenMonths(records.moodEntries).length,
    completedSessionCount: countCompletedSessions(records.sessionProgress),
    practiceLogCount: flattenMonths(records.practiceLogs).length,
    assessmentResultCount: records.assessmentResults.length,
    challengeCount: records.challenges.length,
    goalCount: records.goals.length,
    personalValueCount: records.personalValues.length,
    hasSafetyPlan: Object.values(records.safetyPlan ?? {}).flat().length > 0,
  };
}
