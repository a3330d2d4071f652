import { MAX_BACKUP_BYTES } from '../../store/actions/backup';
import type { BackupFailure } from '../../store/backup-error';

const MAX_BACKUP_MEGABYTES = MAX_BACKUP_BYTES / 1024 / 1024;

export const BACKUP_FAILURES: Record<BackupFailure, { title: string; message: string }> = {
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
    message: 'One of its entries can’t be read. Try another copy, or export a new one.',
  },
};
