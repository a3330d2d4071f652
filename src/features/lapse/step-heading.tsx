import type { ReactElement } from 'react';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';

const STEP_COUNT = 4;

interface StepHeadingProps {
  stepNumber: number;
  title: string;
  message: string;
}

export function StepHeading({ stepNumber, title, message }: StepHeadingProps): ReactElement {
  const position = `Step ${stepNumber} of ${STEP_COUNT}`;
  useAnnouncement(`${position}. ${title}`);
  return (
    <Column gap="xs">
      <Text variant="caption" color="textMuted">
        {position}
      </Text>
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </Column>
  );
}
