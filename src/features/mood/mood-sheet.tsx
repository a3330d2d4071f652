import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { formatDateWithYear, formatLongDate } from '../../domain/dates';
import { findMoodDraft } from '../../domain/mood-drafts';
import { findMoodEntry, MAX_MOOD_NOTE_LENGTH } from '../../domain/moods';
import type { Rating } from '../../domain/records';
import { useServices } from '../../services/services-context';
import { useStore, useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet/sheet';
import { SheetTextField } from '../../ui/sheet/sheet-text-field';
import { useToast } from '../../ui/toast/toast-provider';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { formatLengthCounter } from '../shared/text-schema';
import { DeleteEntrySheet, DiscardDraftSheet } from './confirm-sheets';
import { RatingPicker } from './rating-faces';
import { TagPicker } from './tag-picker';
import { useMoodForm } from './use-mood-form';

interface MoodSheetProps {
  /** The entry is saved to this date, even if midnight passes. It must not change while mounted. */
  date: string;
  initialRating?: Rating;
  onClose: () => void;
}

/** A narrow layout gets shorter text, because a wrapped header leaves no room above the keyboard. */
function useSheetHeader(date: string): { title: string; subtitle: string } {
  const { currentDate } = useStoreState();
  const isNarrow = useIsNarrowLayout();
  if (isNarrow) return { title: 'Check in', subtitle: formatDateWithYear(date) };
  const title = date < currentDate ? 'How was it?' : 'How are you?';
  return { title, subtitle: formatLongDate(date, currentDate) };
}

export function MoodSheet({ date, initialRating, onClose }: MoodSheetProps): ReactElement {
  const store = useStore();
  const { moodEntries } = useStoreState();
  const header = useSheetHeader(date);
  const { haptics } = useServices();
  const { showToast } = useToast();
  const [isDraftRestored] = useState(() => findMoodDraft(store.state, date) !== undefined);
  const [confirmation, setConfirmation] = useState<'delete_entry' | 'discard_draft'>();
  const { fields, noteError, saveError, updateField, saveEntry } = useMoodForm({
    date,
    initialRating,
    onSaved() {
      haptics.playSuccess();
      showToast({ message: 'Check-in saved.' });
      onClose();
    },
  });

  const confirmProps = { date, onDone: onClose, onCancel: () => setConfirmation(undefined) };
  if (confirmation === 'delete_entry') return <DeleteEntrySheet {...confirmProps} />;
  if (confirmation === 'discard_draft') return <DiscardDraftSheet {...confirmProps} />;

  const footer = (
    <>
      {/* Beside Save, because the invalid field may have scrolled out of view. */}
      <FieldError message={saveError} />
      <Row>
        {findMoodEntry(moodEntries, date) && (
          <IconButton
            icon={Trash}
            label="Delete this check-in"
            color="danger"
            background="surfaceMuted"
            onPress={() => setConfirmation('delete_entry')}
          />
        )}
        <Column fill>
          <Button label="Save" onPress={saveEntry} />
        </Column>
      </Row>
    </>
  );

  return (
    <Sheet {...header} footer={footer} onClose={onClose}>
      {isDraftRestored && (
        <Notice
          message="You haven’t saved this yet."
          action={{ label: 'Discard draft', onPress: () => setConfirmation('discard_draft') }}
        />
      )}
      <RatingPicker
        value={fields.rating}
        onChange={(rating) => {
          haptics.playSelection();
          updateField('rating', rating);
        }}
      />
      <TagPicker
        value={fields.tags}
        onChange={(tags) => {
          haptics.playSelection();
          updateField('tags', tags);
        }}
      />
      <SheetTextField
        label="Note"
        isOptional
        multiline
        placeholder="What’s on your mind?"
        defaultValue={fields.note}
        counter={formatLengthCounter(fields.note, MAX_MOOD_NOTE_LENGTH)}
        error={noteError}
        onChangeText={(note) => updateField('note', note)}
      />
    </Sheet>
  );
}
