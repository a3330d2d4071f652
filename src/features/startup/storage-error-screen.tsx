import { useState, type ReactElement } from 'react';

import { useServices } from '../../services/services-context';
import type { StorageOpenFailure } from '../../services/storage';
import { eraseDeviceData } from '../../store/actions/deletion';
import { Button, TextButton } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { useExclusiveTask } from '../shared/use-exclusive-task';

export type StartupFailure = StorageOpenFailure | 'newer_version';

const EXPLANATIONS: Record<StartupFailure, { title: string; message: string }> = {
  temporary: {
    title: 'We couldn’t open your data',
    message: 'Nothing has been deleted. Try again, or restart your phone and come back.',
  },
  undecryptable: {
    title: 'Your data can’t be opened here',
    message:
      'Its key is missing, which can happen after moving to a new phone. If you exported a file, start again and restore from it.',
  },
  newer_version: {
    title: 'Please update the app',
    message: 'Your data was saved by a newer version. It’s safe, and will open once you update.',
  },
};

interface StorageErrorScreenProps {
  failure: StartupFailure;
  /** Returns whether storage opened. */
  onRetry: () => boolean;
}

export function StorageErrorScreen({ failure, onRetry }: StorageErrorScreenProps): ReactElement {
  const services = useServices();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  function retryOpening(): void {
    if (!onRetry()) showToast({ message: 'It still won’t open.', isError: true });
  }

  const [startAgain] = useExclusiveTask(() => {
    setIsConfirming(false);
    return eraseDeviceData(services).then(retryOpening, () =>
      showToast({ message: 'That didn’t work. Restart your phone and try again.', isError: true }),
    );
  });

  return (
    <Screen
      exit="none"
      footer={
        <>
          <Button label="Retry" onPress={retryOpening} />
          {/* Data of a newer version is intact, so deleting it is never the remedy. */}
          {failure !== 'newer_version' && (
            <TextButton label="Start again" color="danger" onPress={() => setIsConfirming(true)} />
          )}
        </>
      }
    >
      <EmptyState illustration="lighthouse" {...EXPLANATIONS[failure]} />
      {isConfirming && (
        <ConfirmSheet
          title="Start again?"
          message="This deletes everything the app has saved on this phone. It can’t be undone."
          confirmLabel="Delete and start again"
          cancelLabel="Keep my data"
          onConfirm={startAgain}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
