import { useCallback, useState, type ReactNode } from 'react';

import type { Rating } from '../../domain/records';
import { MoodSheet } from './mood-sheet';
import { useReminderTap } from './use-reminder-tap';

interface MoodSheetControls {
  /** Render this in the screen. */
  moodSheet: ReactNode;
  /** Keeps its identity between renders, so memoised rows can take it. */
  openMoodSheet: (date: string, initialRating?: Rating) => void;
}

export function useMoodSheet(): MoodSheetControls {
  const [request, setRequest] = useState<{ date: string; initialRating?: Rating }>();
  const closeSheet = (): void => setRequest(undefined);
  const openMoodSheet = useCallback(
    (date: string, initialRating?: Rating) => setRequest({ date, initialRating }),
    [],
  );

  // `ReminderCheckIn` opens its own sheet, which replaces this one. The draft is already stored.
  useReminderTap(closeSheet, request !== undefined);

  return {
    moodSheet: request && <MoodSheet key={request.date} {...request} onClose={closeSheet} />,
    openMoodSheet,
  };
}
