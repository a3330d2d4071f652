import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { deleteAllData } from '../../store/actions/deletion';
import { useStore } from '../../store/store-context';
import { BulletList } from '../../ui/bullet-list';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { LinkCard } from '../../ui/link-card';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useToast } from '../../ui/toast/toast-provider';
import { useAnnouncement } from '../../ui/use-announcement';
import { FormTextField } from '../shared/form-text-field';
import { useReopenStore } from '../shared/reopen-store-context';
import type { StackScreenProps } from '../shared/routes';
import { useExclusiveTask } from '../shared/use-exclusive-task';

const CONFIRMATION_WORD = 'DELETE';

const confirmationSchema = z.object({
  word: z
    .string()
    .trim()
    .toUpperCase()
    .refine((word): boolean => word === CONFIRMATION_WORD, 'Type the word DELETE to go ahead.'),
});

const DELETED_ITEMS = [
  'Your name, dates and plan',
  'Your moods, notes and scores',
  'Your sessions, goals and badges',
  'Your reminder and settings',
];

const FAILURE_TITLE = 'Deleting didn’t finish';

interface DeletionStepProps {
  isDeleting: boolean;
  onDelete: () => Promise<void>;
}

function DeletionForm({
  isDeleting,
  onDelete,
  onExport,
}: DeletionStepProps & { onExport: () => void }): ReactElement {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(confirmationSchema),
    defaultValues: { word: '' },
  });
  const submit = handleSubmit(onDelete);

  return (
    <Screen
      gap="lg"
      footer={
        <Button label="Delete everything" variant="danger" isBusy={isDeleting} onPress={submit} />
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="display">
          Delete all my data
        </Text>
        <Text color="textMuted">
          This removes everything you have saved on this phone. It can’t be undone.
        </Text>
      </Column>
      <Card>
        <BulletList items={DELETED_ITEMS} markerColor="danger" />
      </Card>
      <LinkCard
        icon={Share}
        title="Want to keep a copy?"
        subtitle="Export your data first"
        onPress={onExport}
      />
      <FormTextField
        control={control}
        name="word"
        label="Type DELETE to confirm"
        maxLength={Infinity}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
    </Screen>
  );
}

function DeletionFailure({ isDeleting, onDelete }: DeletionStepProps): ReactElement {
  useAnnouncement(FAILURE_TITLE);
  return (
    <Screen
      footer={<Button label="Try again" variant="danger" isBusy={isDeleting} onPress={onDelete} />}
    >
      <EmptyState
        illustration="rainbow_lake"
        title={FAILURE_TITLE}
        message="Some of your data may still be on this phone. Try again, or restart your phone and come back."
      />
    </Screen>
  );
}

export function DeleteDataScreen({ navigation }: StackScreenProps<'DeleteData'>): ReactElement {
  const store = useStore();
  const reopenStore = useReopenStore();
  const { showToast } = useToast();
  const [hasFailed, setHasFailed] = useState(false);

  function reportFailure(): void {
    if (hasFailed) showToast({ message: 'It still didn’t finish.', isError: true });
    setHasFailed(true);
  }

  const [deleteData, isDeleting] = useExclusiveTask(() =>
    deleteAllData(store).then(reopenStore, reportFailure),
  );

  // Deletion disables the store, so leaving after a failure must load whatever remains.
  usePreventRemove(isDeleting || hasFailed, () => {
    if (!isDeleting) reopenStore();
  });

  if (hasFailed) return <DeletionFailure isDeleting={isDeleting} onDelete={deleteData} />;
  return (
    <DeletionForm
      isDeleting={isDeleting}
      onDelete={deleteData}
      onExport={() => navigation.navigate('ExportBackup')}
    />
  );
}
