import { MAX_BACKUP_BYTES } from '../../store/actions/backup';
import type { BackupError, BackupFailure } from '../../store/backup-error';
import type { CollectionName } from '../../store/collections';

const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 / 1024;

interface Explanation {
  title: string;
  message: string;
}

const COLLECTION_LABELS: Record<CollectionName, string> = {
  profile: 'your details',
  sessionProgress: 'your sessions',
  practiceLogs: 'your practice history',
  assessmentResults: 'your scores',
  moodEntries: 'your mood check-ins',
  challenges: 'your challenges',
  goals: 'your goals',
  milestones: 'your badges',
  personalValues: 'your values',
  safetyPlan: 'your plan',
};

const EXPLANATIONS: Record<BackupFailure, Explanation> = {
  too_large: {
    title: 'That file is too big',
    message: `The app can’t open a file over ${MAX_BACKUP_MEGABYTES} MB. Look for one whose name starts with “wellbeing”.`,
  },
  read_failed: {
    title: 'We couldn’t open that file',
    message: 'If it’s in an email or online, save it to this phone first. Then try again.',
  },
  truncated: {
    title: 'That file is incomplete',
    message: 'It may have been cut short on its way here. Save it again, or try another copy.',
  },
  wrong_format: {
    title: 'That file isn’t from this app',
    message: 'Look for a file whose name starts with “wellbeing”, followed by a date.',
  },
  newer_version: {
    title: 'Please update the app first',
    message: 'That file was made by a newer version. Update the app, then choose it again.',
  },
  invalid_record: {
    title: 'Part of that file is damaged',
    message: 'Try another copy, or export a new one.',
  },
};

export function explainBackupError({ reason, location }: BackupError): Explanation {
  const { title, message } = EXPLANATIONS[reason];
  if (!location) return { title, message };
  const cause = `Something in ${COLLECTION_LABELS[location.collection]} can’t be read.`;
  return { title, message: `${cause} ${message}` };
}
