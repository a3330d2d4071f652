import type { ByMonth, UserRecords } from '../domain/records';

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

function countRecords(months: ByMonth<unknown>): number {
  return Object.values(months).reduce((count, records) => count + records.length, 0);
}

/** Describes a backup's records, or the current ones, before the user confirms a restore. */
export function summarizeRecords(records: UserRecords): RecordSummary {
  const completedSessions = records.sessionProgress.filter(({ state }) => state === 'completed');
  return {
    nickname: records.profile?.nickname,
    moodEntryCount: countRecords(records.moodEntries),
    completedSessionCount: completedSessions.length,
    practiceLogCount: countRecords(records.practiceLogs),
    assessmentResultCount: records.assessmentResults.length,
    challengeCount: records.challenges.length,
    goalCount: records.goals.length,
    personalValueCount: records.personalValues.length,
    hasSafetyPlan: Object.values(records.safetyPlan ?? {}).flat().length > 0,
  };
}
