import type { ReactElement } from 'react';

import type { GoalProgress } from '../../domain/goals';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { formatGoalProgress } from './goal-text';

export function GoalProgressBar({ progress }: { progress: GoalProgress }): ReactElement {
  return (
    <Column gap="sm">
      <Row wrap gap="xs" justify="space-between">
        <Text variant="secondary" color="textMuted">
          {formatGoalProgress(progress)}
        </Text>
        {progress.doneCount > 0 && (
          <Text variant="label" color="primary">
            {`${Math.round(progress.fraction * 100)}%`}
          </Text>
        )}
      </Row>
      <ProgressBar label="Steps done" value={progress.doneCount} max={progress.stepCount} />
    </Column>
  );
}
