import type {
  AssessmentResult,
  ByMonth,
  Challenge,
  MoodEntry,
  PracticeLog,
  Profile,
  Rating,
} from '../../src/domain/records';

export function buildTestProfile(fields: Partial<Profile> = {}): Profile {
  return {
    mode: 'self_help',
    reminderEnabled: false,
    createdAt: '2027-01-01T09:00:00+00:00',
    ...fields,
  };
}

export function buildTestMood(date: string, rating: Rating = 3, tags: string[] = []): MoodEntry {
  return { date, rating, tags, updatedAt: `${date}T09:00:00+00:00` };
}

export function groupMoodsByMonth(entries: MoodEntry[]): ByMonth<MoodEntry> {
  const entriesByMonth: ByMonth<MoodEntry> = {};
  for (const entry of entries) (entriesByMonth[entry.date.slice(0, 7)] ??= []).push(entry);
  return entriesByMonth;
}

export function buildTestPracticeLog(date: string): PracticeLog {
  return { id: date, kind: 'skill', refId: 'anchor-points', at: `${date}T09:00:00+00:00` };
}

export function buildTestChallenge(fields: Partial<Challenge> = {}): Challenge {
  return {
    id: 'walk',
    weekStart: '2027-01-11',
    title: 'Walk outside',
    targetDays: 3,
    doneDates: [],
    archived: false,
    ...fields,
  };
}

export function buildTestResult(
  questionnaireId: string,
  date: string,
  total = 0,
): AssessmentResult {
  const takenAt = `${date}T09:00:00+00:00`;
  return { id: date, questionnaireId, answers: [total], total, band: 'Mild', takenAt };
}
