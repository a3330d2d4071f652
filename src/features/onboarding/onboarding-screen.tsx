import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Button, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { usePictureFraction } from '../../ui/screen/use-picture-fraction';
import { Text } from '../../ui/text';
import { durationMs, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { useProfileForm } from '../settings/use-profile-form';
import { DEFAULT_REMINDER_TIME } from '../settings/use-reminder-handler';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import { StepContent } from './step-content';
import { StepIndicator } from './step-indicator';
import { getStepIds, INTRO_STEP_IDS, STEPS, type StepId } from './steps';
import { SwipeArea } from './swipe-area';
import { useOnboardingCompletion } from './use-onboarding-completion';

export function OnboardingScreen(): ReactElement {
  const isFocused = useIsFocused();
  const completeOnboarding = useOnboardingCompletion();
  const { control, handleSubmit, trigger } = useProfileForm();
  const [reminderTime, setReminderTime] = useState(DEFAULT_REMINDER_TIME);
  const [stepId, setStepId] = useState<StepId>('welcome');
  const stepIds = getStepIds(useWatch({ control, name: 'mode' }));
  const stepIndex = stepIds.indexOf(stepId);
  const { illustration, title, message, panelHeight, fieldName } = STEPS[stepId];

  function openStep(index: number): void {
    Keyboard.dismiss();
    setStepId(stepIds[index] ?? stepId);
  }

  function openPreviousStep(): void {
    openStep(stepIndex - 1);
  }

  async function openNextStep(): Promise<void> {
    if (!fieldName || (await trigger(fieldName))) openStep(stepIndex + 1);
  }

  const [submitAnswers, isSubmitting] = useExclusiveTask((hasReminder: boolean) =>
    handleSubmit(
      (values) => completeOnboarding(values, hasReminder ? reminderTime : undefined),
      // Only the start date can become invalid after its step, when the clock moves back.
      () => setStepId('startDate'),
    )(),
  );
  const saveAnswers = useSaveHandler(submitAnswers, FORM_FAILURE_MESSAGE);

  useAnnouncement(title);
  useBackButton(openPreviousStep, isFocused && stepIndex > 0);

  const buttons =
    stepId === 'reminder' ? (
      <Column gap="xs">
        <Button label="Remind me" isBusy={isSubmitting} onPress={() => saveAnswers(true)} />
        <TextButton label="No reminder" onPress={() => saveAnswers(false)} />
      </Column>
    ) : (
      <Button label={stepId === 'safety' ? 'I understand' : 'Next'} onPress={openNextStep} />
    );

  return (
    <SwipeArea
      isEnabled={stepIndex < INTRO_STEP_IDS.length}
      onSwipeLeft={openNextStep}
      onSwipeRight={openPreviousStep}
    >
      <PictureScreen
        illustration={illustration}
        pictureFraction={usePictureFraction(panelHeight)}
        scrollKey={stepId}
        exit={stepIndex === 0 ? 'none' : 'back'}
        onExit={openPreviousStep}
        footer={
          <Column gap="lg">
            <StepIndicator stepIndex={stepIndex} stepCount={stepIds.length} />
            {buttons}
          </Column>
        }
      >
        <Animated.View entering={FadeIn.duration(durationMs.transition)} style={styles.step}>
          <Column gap="sm">
            <Text role="heading" variant="display">
              {title}
            </Text>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
          </Column>
          <StepContent
            stepId={stepId}
            control={control}
            reminderTime={reminderTime}
            onReminderTimeChange={setReminderTime}
            onSubmit={openNextStep}
          />
        </Animated.View>
      </PictureScreen>
    </SwipeArea>
  );
}

const styles = StyleSheet.create({ step: { gap: spacing.lg } });
