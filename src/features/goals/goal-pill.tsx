import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';

import type { Goal } from '../../domain/records';
import { Pill } from '../../ui/pill';
import { formatTargetDate } from './goal-text';

interface GoalPillProps {
  goal: Goal;
  currentDate: string;
}

/** Shows the target date of an active goal, and the status of any other. */
export function GoalPill({ goal, currentDate }: GoalPillProps): ReactElement | null {
  if (goal.status === 'achieved') return <Pill label="Achieved" tint="accent" icon={Star} />;
  if (goal.status === 'dropped') return <Pill label="Dropped" tint="neutral" icon={Archive} />;
  const targetDate = formatTargetDate(goal, currentDate);
  return targetDate === undefined ? null : (
    <Pill label={targetDate} tint="info" icon={CalendarDays} />
  );
}
