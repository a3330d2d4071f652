import type { ReactElement } from 'react';

import type { Session } from '../../content/sessions';
import type { SessionProgress } from '../../domain/records';
import { canCompleteSession } from '../../domain/session-progress';
import { Button, ButtonRow, TextButton } from '../../ui/button';

interface StepFooterProps {
  session: Session;
  progress: SessionProgress;
  stepIndex: number;
  onSelectStep: (stepIndex: number) => void;
  onComplete: () => void;
}

export function StepFooter({
  session,
  progress,
  stepIndex,
  onSelectStep,
  onComplete,
}: StepFooterProps): ReactElement {
  const isLastStep = stepIndex === session.steps.length - 1;
  const isReview = progress.state === 'completed';
  const isBlocked = isLastStep && !isReview && !canCompleteSession(session, progress);
  const unreadIndex = session.steps.findIndex(({ id }) => !progress.viewedStepIds.includes(id));
  const completeLabel = isReview ? 'Done' : 'Mark complete';
  return (
    <>
      {isBlocked && (
        <TextButton
          label={`To finish, read step ${unreadIndex + 1}`}
          isUnderlined
          onPress={() => onSelectStep(unreadIndex)}
        />
      )}
      <ButtonRow>
        {stepIndex > 0 && (
          <Button
            label="Back"
            variant="secondary"
            grow={1}
            onPress={() => onSelectStep(stepIndex - 1)}
          />
        )}
        <Button
          label={isLastStep ? completeLabel : 'Next'}
          isDisabled={isBlocked}
          grow={4}
          onPress={isLastStep ? onComplete : () => onSelectStep(stepIndex + 1)}
        />
      </ButtonRow>
    </>
  );
}
