import FileText from 'lucide-react-native/icons/file-text';
import LockOpen from 'lucide-react-native/icons/lock-open';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';

import { formatDateWithYear } from '../../domain/dates';
import { useServices } from '../../services/services-context';
import { exportBackup, recordExportDate } from '../../store/actions/backup';
import { summarizeRecords } from '../../store/backup-summary';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast/toast-provider';
import { useAnnouncement } from '../../ui/use-announcement';
import { useIsLocked, useLockExemption } from '../app-lock/app-lock-context';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { RecordSummaryCard } from './record-summary-card';

const FAILURE_MESSAGE = 'The export didn’t work. Check your phone has free space, then try again.';

function formatLastExport(date: string | undefined): string {
  return date ? `Last exported ${formatDateWithYear(date)}` : 'Not exported yet';
}

export function ExportBackupScreen(): ReactElement {
  const store = useStore();
  const state = useStoreState();
  const { haptics } = useServices();
  const { showToast } = useToast();
  const isLocked = useIsLocked();
  const runExemptTask = useLockExemption();
  const [hasFailed, setHasFailed] = useState(false);
  const [isUnconfirmed, setIsUnconfirmed] = useState(false);
  useAnnouncement(hasFailed ? FAILURE_MESSAGE : undefined);

  function showSuccess(): void {
    haptics.playSuccess();
    showToast({ message: 'Your data was exported.' });
  }

  function confirmExport(): void {
    setIsUnconfirmed(false);
    recordExportDate(store);
    showSuccess();
  }

  const [shareFile, isSharing] = useExclusiveTask(async () => {
    setHasFailed(false);
    try {
      const result = await runExemptTask(() => exportBackup(store));
      if (result === 'shared') showSuccess();
      setIsUnconfirmed(result === 'unconfirmed');
    } catch {
      setHasFailed(true);
    }
  });

  return (
    <PictureScreen
      illustration="harbour"
      scrollKey={String(hasFailed)}
      footer={<Button label="Export file" icon={Share} isBusy={isSharing} onPress={shareFile} />}
    >
      <Text role="heading" variant="display">
        Keep a copy
      </Text>
      {hasFailed && <Notice tint="danger" message={FAILURE_MESSAGE} />}
      <Text color="textMuted">
        Your data lives only on this phone. With a file, you can restore it on a new one.
      </Text>
      <Notice
        icon={LockOpen}
        title="The file is not encrypted"
        message="Anyone who opens it can read it all, even your notes. Keep it somewhere private."
      />
      <RecordSummaryCard
        icon={FileText}
        title="What goes in the file"
        subtitle={formatLastExport(state.deviceSettings.lastExportDate)}
        summary={summarizeRecords(state)}
      />
      {isUnconfirmed && !isLocked && (
        <ConfirmSheet
          title="Did you save the file?"
          message="This phone doesn’t tell us. If you saved or sent it, we’ll note today as your last export."
          confirmLabel="Yes, it’s saved"
          confirmVariant="primary"
          cancelLabel="Not yet"
          onConfirm={confirmExport}
          onCancel={() => setIsUnconfirmed(false)}
        />
      )}
    </PictureScreen>
  );
}
