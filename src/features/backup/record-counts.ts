import { formatCount } from '../../domain/text';
import type { RecordSummary } from '../../store/backup-summary';

const COUNT_NOUNS = {
  moodEntryCount: 'mood check-in',
  completedSessionCount: 'finished session',
  practiceLogCount: 'practice',
  assessmentResultCount: 'score',
  challengeCount: 'challenge',
  goalCount: 'goal',
  personalValueCount: 'value',
};

const COUNT_NAMES = Object.keys(COUNT_NOUNS) as (keyof typeof COUNT_NOUNS)[];

/** Returns a label, such as "3 goals", for each kind of record that is present. */
export function formatRecordCounts(summary: RecordSummary): string[] {
  const labels = COUNT_NAMES.filter((name) => summary[name] > 0).map((name) =>
    formatCount(summary[name], COUNT_NOUNS[name]),
  );
  return summary.hasSafetyPlan ? [...labels, 'My plan'] : labels;
}
