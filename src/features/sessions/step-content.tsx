import type { ReactElement } from 'react';

import type { SessionStep } from '../../content/sessions';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ChallengeActivity } from './challenge-activity';
import { PracticeActivity } from './practice-activity';
import { ReflectionActivity } from './reflection-activity';
import { StepBody } from './step-body';
import { StepCallout } from './step-callout';
import { StepLink } from './step-link';
import type { SessionDraft } from './use-session-draft';

interface StepContentProps {
  step: SessionStep;
  sessionDraft: SessionDraft;
}

function StepActivity({ step, sessionDraft }: StepContentProps): ReactElement | null {
  switch (step.type) {
    case 'text':
      return null;
    case 'skill':
      return <PracticeActivity kind="skill" refId={step.refId} />;
    case 'audio':
      return <PracticeActivity kind="exercise" refId={step.refId} />;
    case 'challenge':
      return <ChallengeActivity challenge={step.challenge} />;
    case 'reflection':
      return (
        <ReflectionActivity
          question={step.question}
          text={sessionDraft.draft.reflections[step.id] ?? ''}
          saveState={sessionDraft.reflectionSaveState}
          onChangeText={(text) => sessionDraft.editReflection(step.id, text)}
        />
      );
  }
}

export function StepContent({ step, sessionDraft }: StepContentProps): ReactElement {
  return (
    <Column gap="lg">
      <Text role="heading" variant="display">
        {step.title}
      </Text>
      <StepBody body={step.body} />
      <StepActivity step={step} sessionDraft={sessionDraft} />
      {step.callout && <StepCallout {...step.callout} />}
      {step.links?.map((target) => (
        <StepLink key={target} target={target} />
      ))}
    </Column>
  );
}
