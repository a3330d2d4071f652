import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { getSession } from '../../content/sessions';
import { getResumeStepIndex, getSessionProgress } from '../../domain/session-progress';
import { useServices } from '../../services/services-context';
import { completeSession, saveSessionDraft } from '../../store/actions/sessions';
import { useStore } from '../../store/store-context';
import { Button } from '../../ui/button';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { SessionOverview } from './session-overview';
import { StepContent } from './step-content';
import { StepFooter } from './step-footer';
import { StepPosition } from './step-position';
import { useSessionDraft } from './use-session-draft';

/** After the first step the picture is shorter, so that callouts and activities are in view. */
const PICTURE_FRACTIONS = { opening: 0.3, reading: 0.19 };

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

  // A review starts at the overview and returns to it; a first reading does the same with the steps.
  const canReturn = isFocused && isOverviewOpen !== isReview;
  useBackButton(() => setIsOverviewOpen(isReview), canReturn);
  useBackButton(
    () => openStep(stepIndex - 1),
    isFocused && !isReview && !isOverviewOpen && stepIndex > 0,
  );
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
      <PictureScreen
        illustration={session.illustration}
        pictureFraction={PICTURE_FRACTIONS[step && stepIndex > 0 ? 'reading' : 'opening']}
        exit="close"
        scrollKey={step?.id}
        footer={footer}
      >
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
      </PictureScreen>
      {discardSheet}
    </>
  );
}
