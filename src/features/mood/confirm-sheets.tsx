import type { ReactElement } from 'react';

import { formatLongDate } from '../../domain/dates';
import { deleteMoodEntry, discardMoodDraft } from '../../store/actions/moods';
import { useStore, useStoreState } from '../../store/store-context';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { useSaveHandler } from '../shared/use-save-handler';

interface ConfirmProps {
  date: string;
  onDone: () => void;
  onCancel: () => void;
}

export function DeleteEntrySheet({ date, onDone, onCancel }: ConfirmProps): ReactElement {
  const store = useStore();
  const { currentDate } = useStoreState();
  const { showToast } = useToast();
  const deleteEntry = useSaveHandler(() => {
    deleteMoodEntry(store, date);
    showToast({ message: 'Check-in deleted.' });
    onDone();
  }, 'That didn’t work. Your check-in is still here.');
  return (
    <ConfirmSheet
      title="Delete this check-in?"
      message={`Your mood and note for ${formatLongDate(date, currentDate)} will be gone for good.`}
      confirmLabel="Delete check-in"
      cancelLabel="Keep it"
      onConfirm={deleteEntry}
      onCancel={onCancel}
    />
  );
}

export function DiscardDraftSheet({ date, onDone, onCancel }: ConfirmProps): ReactElement {
  const store = useStore();
  const discardDraft = useSaveHandler(() => {
    discardMoodDraft(store, date);
    onDone();
  }, 'That didn’t work. Your draft is still here.');
  return (
    <ConfirmSheet
      title="Discard this draft?"
      message="The changes you haven’t saved will be lost."
      confirmLabel="Discard draft"
      cancelLabel="Keep it"
      onConfirm={discardDraft}
      onCancel={onCancel}
    />
  );
}
