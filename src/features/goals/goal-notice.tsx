import type { ReactElement } from 'react';

import { isTargetDatePassed } from '../../domain/goals';
import type { Goal } from '../../domain/records';
import { Notice } from '../../ui/notice';

interface GoalNoticeProps {
  goal: Goal;
  currentDate: string;
  onEdit: () => void;
}

export function GoalNotice({ goal, currentDate, onEdit }: GoalNoticeProps): ReactElement | null {
  if (goal.status === 'achieved') {
    return (
      <Notice
        title="You did it"
        message="You chose this and saw it through. Take a moment to notice that."
      />
    );
  }
  if (goal.status === 'dropped') {
    return (
      <Notice
        tint="neutral"
        message="Plans change, and that’s okay. This goal will be here if you want it back."
      />
    );
  }
  if (isTargetDatePassed(goal, currentDate)) {
    return (
      <Notice
        tint="info"
        message="Things often take longer than we plan. Keep going at your own pace."
        action={{ label: 'Pick a new date', onPress: onEdit }}
      />
    );
  }
  if (goal.steps.length === 0) {
    return (
      <Notice
        tint="primary"
        message="Mark this achieved when you get there. If it feels big, break it down."
        action={{ label: 'Add steps', onPress: onEdit }}
      />
    );
  }
  return null;
}
