import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';

import { deferCelebration } from '../../store/actions/milestones';
import { readCurrentDate } from '../../store/current-date';
import { useStore } from '../../store/store-context';
import { useIsLocked } from '../app-lock/app-lock-context';
import { MoodSheet } from './mood-sheet';
import { useReminderTap } from './use-reminder-tap';

/** Opens today's Mood sheet when the reminder is tapped. Render it once, in the `Tabs` route. */
export function ReminderCheckIn(): ReactElement | null {
  const store = useStore();
  const navigation = useNavigation();
  const isLocked = useIsLocked();
  const [date, setDate] = useState<string>();
  const isOpen = date !== undefined && !isLocked;

  useReminderTap(() => {
    // Today offers support after a low rating. A changed form asks before it closes; if the user
    // stays in it, the sheet opens after they leave.
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Today' }));
    // The tap can arrive before the resume that refreshes `state.currentDate`.
    setDate(readCurrentDate(store));
  });

  // A launch or an unlock can open a celebration in the same render. It follows the save instead.
  useEffect(() => {
    if (isOpen) deferCelebration(store);
  }, [isOpen, store]);

  return isOpen ? <MoodSheet key={date} date={date} onClose={() => setDate(undefined)} /> : null;
}
