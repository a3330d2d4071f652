import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState, type ReactElement } from 'react';

import { formatDateWithYear, getDateOfTimestamp } from '../../domain/dates';
import { useServices } from '../../services/services-context';
import { importBackup, type Backup } from '../../store/actions/backup';
import { summarizeRecords } from '../../store/backup-summary';
import { useStore } from '../../store/store-context';
import { Button } from '../../ui/button';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast/toast-provider';
import { useAnnouncement } from '../../ui/use-announcement';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { useSaveHandler } from '../shared/use-save-handler';
import { formatRecordCounts } from './record-counts';
import { RecordSummaryCard } from './record-summary-card';

const TITLE = 'Is this the right file?';
const SUCCESS_MESSAGE = 'Your data is restored.';
const REMINDER_OFF_MESSAGE = `${SUCCESS_MESSAGE} Turn your reminder back on in Settings.`;
const FAILURE_MESSAGE = 'That didn’t restore. Nothing has changed.';

interface BackupPreviewProps {
  backup: Backup;
  onCancel: () => void;
}

/** Shows `backup` beside the records that it would replace, and restores it on request. */
export function BackupPreview({ backup, onCancel }: BackupPreviewProps): ReactElement {
  const navigation = useNavigation();
  const store = useStore();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);
  // Read once, so that the screen does not change while the restore finishes.
  const [replacedSummary] = useState(() => {
    const summary = summarizeRecords(store.state);
    // Records exist without a profile when the stored profile was unreadable.
    return store.state.profile || formatRecordCounts(summary).length > 0 ? summary : undefined;
  });
  const exportDate = formatDateWithYear(getDateOfTimestamp(backup.exportedAt));
  useAnnouncement(TITLE);

  const [replaceRecords, isRestoring] = useExclusiveTask(async () => {
    setIsConfirming(false);
    await importBackup(store, backup);
    haptics.playSuccess();
    if (navigation.isFocused()) navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
    const { reminderFailure } = store.state.deviceSettings;
    showToast({ message: reminderFailure ? REMINDER_OFF_MESSAGE : SUCCESS_MESSAGE });
  });
  const restoreBackup = useSaveHandler(replaceRecords, FAILURE_MESSAGE);

  return (
    <PictureScreen
      illustration="blossom_bench"
      pictureFraction={0.24}
      onExit={onCancel}
      footer={
        <Button
          label="Restore this file"
          isBusy={isRestoring}
          onPress={replacedSummary ? () => setIsConfirming(true) : restoreBackup}
        />
      }
    >
      <Text role="heading" variant="display">
        {TITLE}
      </Text>
      <RecordSummaryCard
        icon={FileText}
        title="In the file"
        subtitle={`Exported ${exportDate}`}
        summary={backup.summary}
      />
      {replacedSummary && (
        <RecordSummaryCard
          icon={Smartphone}
          tint="accent"
          title="On this phone now"
          subtitle="The file will replace all of this"
          summary={replacedSummary}
        />
      )}
      {isConfirming && (
        <ConfirmSheet
          title="Replace what’s on this phone?"
          message={`Everything you have saved here will be replaced by the file from ${exportDate}. This can’t be undone.`}
          confirmLabel="Replace my data"
          cancelLabel="Keep my data"
          onConfirm={restoreBackup}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </PictureScreen>
  );
}
