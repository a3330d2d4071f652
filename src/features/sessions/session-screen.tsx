import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getSession } from '../../content/sessions';
import { getResumeStepIndex, getSessionProgress } from '../../domain/session-progress';
import { useServices } from '../../services/services-context';
import { completeSession, saveSessionDraft } from '../../store/actions/sessions';
import { useStore } from '../../store/store-context';
import { Button } from '../../ui/button';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { SessionFrame } from './session-frame';
import { SessionOverview } from './session-overview';
import { StepContent } from './step-content';
import { StepFooter } from './step-footer';
import { StepPosition } from './step-position';
import { useSessionDraft } from './use-session-draft';

export function SessionScreen({ navigation, route }: StackScreenProps<'Session'>): ReactElement {
  const store = useStore();
  const { haptics } = useServices();
  const isFocused = useIsFocused();
  const session = getSession(route.params.sessionId);
  const [initialProgress] = useState(() =>
    getSessionProgress(store.state.sessionProgress, session.id),
  );
  const isReview = initialProgress.state === 'completed';
  const [stepIndex, setStepIndex] = useState(getResumeStepIndex(session, initialProgress));
  const [isOverviewOpen, setIsOverviewOpen] = useState(isReview);
  const step = isOverviewOpen ? undefined : session.steps[stepIndex];
  const sessionDraft = useSessionDraft(session.id, step?.id);
  const { draft, discardSheet } = sessionDraft;

  function openStep(index: number): void {
    setStepIndex(index);
    setIsOverviewOpen(false);
  }

  const complete = useSaveHandler(() => {
    if (!navigation.isFocused()) return;
    saveSessionDraft(store, draft);
    completeSession(store, session.id);
    if (!isReview) haptics.playSuccess();
    navigation.popTo('Tabs', { screen: 'Sessions' });
  });

  function goBack(): void {
    if (isReview) setIsOverviewOpen(true);
    else openStep(isOverviewOpen ? stepIndex : stepIndex - 1);
  }

  const isAtStart = isReview ? isOverviewOpen : !isOverviewOpen && stepIndex === 0;
  useBackButton(goBack, isFocused && !isAtStart);
  useAnnouncement(
    step ? `Step ${stepIndex + 1} of ${session.steps.length}. ${step.title}` : session.title,
  );

  const stepProps = { session, progress: draft, onSelectStep: openStep };
  const footer = step ? (
    <StepFooter {...stepProps} stepIndex={stepIndex} onComplete={complete} />
  ) : (
    <Button
      label={isReview ? 'Read it again' : 'Continue'}
      onPress={() => openStep(isReview ? 0 : stepIndex)}
    />
  );

  return (
    <>
      <SessionFrame session={session} step={step} footer={footer}>
        {step ? (
          <>
            <StepPosition
              session={session}
              stepIndex={stepIndex}
              onOpenOverview={() => setIsOverviewOpen(true)}
            />
            <StepContent step={step} sessionDraft={sessionDraft} />
          </>
        ) : (
          <SessionOverview {...stepProps} />
        )}
      </SessionFrame>
      {discardSheet}
    </>
  );
}
