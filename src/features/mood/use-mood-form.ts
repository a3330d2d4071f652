import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { getMoodFields, type MoodFields } from '../../domain/mood-drafts';
import { MAX_MOOD_NOTE_LENGTH } from '../../domain/moods';
import { moodEntrySchema, type Rating } from '../../domain/records';
import { isRuleError } from '../../domain/rule-error';
import { saveMoodDraft, saveMoodEntry } from '../../store/actions/moods';
import { useStore } from '../../store/store-context';
import { createTextSchema } from '../shared/text-schema';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import { RATINGS } from './rating-labels';

const DRAFT_FAILURE_MESSAGE = 'Your draft didn’t save. It will be lost if you close this.';
const LONG_NOTE_MESSAGE = 'Shorten your note to save it.';
const FUTURE_DATE_MESSAGE = 'This day hasn’t started where you are. You can save it once it has.';

const moodFormSchema = z.object({
  rating: z
    .literal(RATINGS)
    .optional()
    .pipe(z.literal(RATINGS, 'Choose a face first. The closest one is fine.')),
  tags: moodEntrySchema.shape.tags,
  note: createTextSchema(MAX_MOOD_NOTE_LENGTH),
});

type ValidMoodFields = z.output<typeof moodFormSchema>;

interface MoodFormOptions {
  date: string;
  /** Replaces the rating of the draft or entry. */
  initialRating: Rating | undefined;
  onSaved: () => void;
}

interface MoodForm {
  fields: MoodFields;
  noteError: string | undefined;
  /** The reason why Save was refused. */
  saveError: string | undefined;
  /** Also stores the fields as the draft of `date`. */
  updateField: <Name extends keyof MoodFields>(name: Name, value: MoodFields[Name]) => void;
  saveEntry: () => void;
}

export function useMoodForm({ date, initialRating, onSaved }: MoodFormOptions): MoodForm {
  const store = useStore();
  // Read without a subscription, because each keystroke replaces the draft.
  const storedFields = getMoodFields(store.state, date);
  const form = useForm<MoodFields, unknown, ValidMoodFields>({
    resolver: zodResolver(moodFormSchema),
    defaultValues: { ...storedFields, rating: initialRating ?? storedFields.rating },
  });
  const [rating, tags, note] = useWatch({
    control: form.control,
    name: ['rating', 'tags', 'note'],
  });
  const { errors, isSubmitted } = form.formState;
  const noteSaveError = isSubmitted && errors.note ? LONG_NOTE_MESSAGE : undefined;

  function submitEntry(validFields: ValidMoodFields): void {
    try {
      saveMoodEntry(store, { ...validFields, date });
    } catch (error) {
      if (!isRuleError(error, 'future_date')) throw error;
      return form.setError('root', { message: FUTURE_DATE_MESSAGE });
    }
    onSaved();
  }

  const saveEntry = useSaveHandler(form.handleSubmit(submitEntry), FORM_FAILURE_MESSAGE);
  const saveDraft = useSaveHandler(
    () => saveMoodDraft(store, date, form.getValues()),
    DRAFT_FAILURE_MESSAGE,
  );

  return {
    fields: { rating, tags, note },
    noteError: errors.note?.message,
    saveError: errors.rating?.message ?? noteSaveError ?? errors.root?.message,
    updateField(name, value) {
      form.setValue<keyof MoodFields>(name, value, { shouldValidate: true });
      void saveDraft();
    },
    saveEntry,
  };
}
