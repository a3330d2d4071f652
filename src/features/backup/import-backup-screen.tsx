import { useIsFocused } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useState, type ReactElement } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { pickBackup, type Backup } from '../../store/actions/backup';
import { BackupError } from '../../store/backup-error';
import { useStore } from '../../store/store-context';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Pill } from '../../ui/pill';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { useLockExemption } from '../app-lock/app-lock-context';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { explainBackupError } from './backup-failures';
import { BackupPreview } from './backup-preview';

const INSTRUCTIONS = [
  'Choose the file you exported. Its name starts with “wellbeing”.',
  'Check what it holds.',
  'Restore it. Nothing changes until you say so.',
];

export function ImportBackupScreen(): ReactElement {
  const store = useStore();
  const isFocused = useIsFocused();
  const runExemptTask = useLockExemption();
  const { showBoundary } = useErrorBoundary();
  const [backup, setBackup] = useState<Backup>();
  const [failure, setFailure] = useState<BackupError>();
  const explanation = failure && explainBackupError(failure);

  const [chooseFile, isChoosing] = useExclusiveTask(async () => {
    setFailure(undefined);
    try {
      setBackup(await runExemptTask(() => pickBackup(store)));
    } catch (error) {
      if (error instanceof BackupError) setFailure(error);
      else showBoundary(error);
    }
  });

  useAnnouncement(explanation?.title);
  useBackButton(() => setBackup(undefined), isFocused && backup !== undefined);

  if (backup) return <BackupPreview backup={backup} onCancel={() => setBackup(undefined)} />;

  const chooseButton = (
    <Button label="Choose a file" icon={FolderOpen} isBusy={isChoosing} onPress={chooseFile} />
  );
  if (explanation) {
    return (
      <Screen title="Restore" footer={chooseButton}>
        <EmptyState illustration="rainbow_lake" {...explanation}>
          <Pill label="Nothing on this phone has changed" />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <PictureScreen illustration="forest_clearing" pictureFraction={0.36} footer={chooseButton}>
      <Text role="heading" variant="display">
        Restore from a file
      </Text>
      <Text color="textMuted">Pick up where you left off, on this phone or a new one.</Text>
      <Card>
        <BulletList items={INSTRUCTIONS} isNumbered />
      </Card>
    </PictureScreen>
  );
}
