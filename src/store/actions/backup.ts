import { getDateOfTimestamp } from '../../domain/dates';
import { evaluateMilestones, markCelebrated } from '../../domain/milestones';
import type { PickedFile, ShareResult } from '../../services/services';
import { BackupError } from '../backup-error';
import { parseBackup, serializeBackup, type BackupContents } from '../backup-format';
import { summarizeRecords, type RecordSummary } from '../backup-summary';
import { readCurrentDate } from '../current-date';
import { ignoreWriteError } from '../errors';
import { replaceAllRecords } from '../replace-records';
import { runWrite } from '../run-write';
import type { Store } from '../store';
import { readUnreadableValues, updateUnreadableValueCount } from '../unreadable-values';
import { writeDeviceSettings } from '../write-records';
import { handleAppOpen } from './app-open';
import { reconcileReminder, writeReminderFailure } from './reminder';

export const MAX_BACKUP_BYTES = 50 * 1024 * 1024;

export interface Backup extends BackupContents {
  summary: RecordSummary;
}

/** A failed write is ignored, because the file has already been saved. */
export function recordExportDate(store: Store): void {
  ignoreWriteError(() => writeDeviceSettings(store, { lastExportDate: readCurrentDate(store) }));
}

/** Opens the share sheet with every record as JSON. Rejects when the file cannot be shared. */
export async function exportBackup(store: Store): Promise<ShareResult> {
  const exportedAt = store.services.clock.getTimestamp();
  const exportDate = getDateOfTimestamp(exportedAt);
  const unreadableValues = readUnreadableValues(store);
  const json = serializeBackup({ exportedAt, records: store.state, unreadableValues });

  // Other apps show the file name, so it must not mention recovery.
  const result = await store.services.files.shareJson(`wellbeing-${exportDate}.json`, json);
  if (result === 'shared') recordExportDate(store);
  return result;
}

function throwReadError(cause: unknown): never {
  throw new BackupError('read_failed', 'file cannot be picked or read', { cause });
}

function assertFileSize({ sizeBytes }: PickedFile): void {
  if (sizeBytes > MAX_BACKUP_BYTES) {
    const message = `sizeBytes must be at most ${MAX_BACKUP_BYTES}, got ${sizeBytes}`;
    throw new BackupError('too_large', message);
  }
}

/**
 * Lets the user pick a file and validates it, changing nothing. Resolves to `undefined` when the
 * user cancels, and rejects with `BackupError`.
 */
export async function pickBackup(store: Store): Promise<Backup | undefined> {
  const file = await store.services.files.pickFile().catch(throwReadError);
  if (!file) return undefined;
  assertFileSize(file);
  const contents = parseBackup(await file.readText().catch(throwReadError));
  return { ...contents, summary: summarizeRecords(contents.records) };
}

/** Keeps them for the next export. A failure loses nothing, because the file still holds them. */
function importUnreadableValues(store: Store, values: Record<string, string>): void {
  for (const [key, rawValue] of Object.entries(values)) {
    if (store.storage.getString(key) !== undefined) continue;
    ignoreWriteError(() => runWrite(store, key, () => store.storage.set(key, rawValue)));
  }
  updateUnreadableValueCount(store);
}

/**
 * Replaces all records with those of `backup`, or rejects with `StorageWriteError` and changes
 * nothing. Device settings, the app lock included, stay as they are.
 */
export async function importBackup(store: Store, backup: Backup): Promise<void> {
  // A reminder task in flight would apply its result to the restored profile.
  await store.reminderQueue;
  const { records, unreadableValues } = backup;
  // Milestones reached since the export count too: the old phone may have celebrated them.
  const milestones = evaluateMilestones(records, store.services.clock.getTimestamp());
  replaceAllRecords(store, { ...records, milestones: milestones.map(markCelebrated) });
  importUnreadableValues(store, unreadableValues);
  handleAppOpen(store);
  ignoreWriteError(() => writeReminderFailure(store, undefined));
  await reconcileReminder(store);
}
