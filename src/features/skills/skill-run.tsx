import { useIsFocused } from '@react-navigation/native';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Skill } from '../../content/skills';
import { useServices } from '../../services/services-context';
import { Button, ButtonRow } from '../../ui/button';
import { IconButton } from '../../ui/icon-button';
import { Column } from '../../ui/layout';
import { StepProgress } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing, typography } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';
import { useBackButton } from '../../ui/use-back-button';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { BreathingCircle } from './breathing-circle';
import { SkillFrame } from './skill-frame';
import { useSkillTimer, type SkillTimerControls } from './use-skill-timer';

/** Has no label in a narrow layout, where two rows of buttons would cover the instruction. */
function PauseButton({ timer }: { timer: SkillTimerControls }): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const buttonProps = timer.isRunning
    ? { label: 'Pause', icon: Pause, onPress: timer.pause }
    : { label: 'Resume', icon: Play, onPress: timer.resume };
  if (!isNarrow) return <Button {...buttonProps} variant="secondary" grow={1} />;
  return (
    <Column justify="center">
      <IconButton {...buttonProps} color="onPrimaryMuted" background="primaryMuted" />
    </Column>
  );
}

interface SkillRunProps {
  skill: Skill;
  onFinish: () => void;
}

export function SkillRun({ skill, onFinish }: SkillRunProps): ReactElement {
  const { haptics } = useServices();
  const timer = useSkillTimer(skill);
  const isFocused = useIsFocused();
  const isNarrow = useIsNarrowLayout();
  const { stepIndex, goToStep } = timer;
  const stepCount = skill.steps.length;
  const stepLabel = `Step ${stepIndex + 1} of ${stepCount}`;
  const [heading, instruction] = skill.steps[stepIndex]?.split('\n') ?? [];
  const isFinished = timer.remainingMs === 0;
  const handleFinish = useEffectEvent(onFinish);

  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);
  // Many steps ask the user to look away from the screen.
  useEffect(() => {
    if (stepIndex > 0) haptics.playSelection();
  }, [haptics, stepIndex]);
  useAnnouncement(`${stepLabel}. ${heading}. ${instruction}`);
  useBackButton(() => goToStep(stepIndex - 1), isFocused && stepIndex > 0);

  return (
    <SkillFrame
      skill={skill}
      scrollKey={isNarrow ? stepIndex : undefined}
      footer={
        <ButtonRow>
          <PauseButton timer={timer} />
          <Button
            label={stepIndex === stepCount - 1 ? 'Finish' : 'Next step'}
            grow={1}
            onPress={() => goToStep(stepIndex + 1)}
          />
        </ButtonRow>
      }
    >
      <StepProgress label={stepLabel} value={stepIndex + 1} max={stepCount} />
      <Column gap="xl" justify="center" style={[styles.stage, isNarrow && styles.textFirst]}>
        <BreathingCircle skill={skill} timer={timer} />
        <Column gap="sm" style={!isNarrow && styles.stepText}>
          <Text role="heading" variant="display" align="center">
            {heading}
          </Text>
          <Text align="center">{instruction}</Text>
        </Column>
      </Column>
    </SkillFrame>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1 },
  // When the content scrolls, the instruction matters more than the circle.
  textFirst: { flexDirection: 'column-reverse', gap: spacing.lg },
  // Reserves the height of a typical step, so that the circle stays still when the step changes.
  stepText: { minHeight: typography.body.lineHeight * 6 },
});
