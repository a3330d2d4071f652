import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session, SessionStep } from '../../content/sessions';
import { formatLongDate, getDateOfTimestamp } from '../../domain/dates';
import type { SessionProgress } from '../../domain/records';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Divider, ListGroup } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

const STEP_TYPE_LABELS: Record<SessionStep['type'], string> = {
  text: 'Read',
  skill: 'Skill',
  audio: 'Listen',
  reflection: 'Reflect',
  challenge: 'Challenge',
};

interface SessionOverviewProps {
  session: Session;
  progress: SessionProgress;
  onSelectStep: (stepIndex: number) => void;
}

function Reflections({
  session,
  progress,
  onSelectStep,
}: SessionOverviewProps): ReactElement | null {
  const answers = session.steps.flatMap((step, stepIndex) => {
    const text = progress.reflections[step.id]?.trim();
    return step.type === 'reflection' && text ? [{ question: step.question, text, stepIndex }] : [];
  });
  if (answers.length === 0) return null;
  return (
    <>
      <SectionHeader title="What you wrote" />
      {answers.map(({ question, text, stepIndex }) => (
        <Card key={stepIndex} tint="accent" gap="xs" style={styles.answer}>
          <Text variant="label" color="onAccentMuted">
            {question}
          </Text>
          <Text variant="quote">{text}</Text>
          <TextButton
            label="Edit"
            accessibleName={`Edit your answer to: ${question}`}
            color="onAccentMuted"
            isUnderlined
            style={styles.editButton}
            onPress={() => onSelectStep(stepIndex)}
          />
        </Card>
      ))}
    </>
  );
}

function StepList({ session, progress, onSelectStep }: SessionOverviewProps): ReactElement {
  return (
    <ListGroup>
      {session.steps.map(({ id, type, title }, stepIndex) => {
        const isViewed = progress.viewedStepIds.includes(id);
        const caption = `Step ${stepIndex + 1} · ${STEP_TYPE_LABELS[type]}`;
        return (
          <Fragment key={id}>
            {stepIndex > 0 && <Divider />}
            <Touchable
              role="button"
              label={`${caption}. ${title}. ${isViewed ? 'Seen' : 'Not seen yet'}`}
              onPress={() => onSelectStep(stepIndex)}
              style={styles.stepRow}
            >
              <Column fill gap="xxs">
                <Text variant="caption" color="textMuted">
                  {caption}
                </Text>
                <Text variant="heading">{title}</Text>
              </Column>
              <TickCircle isChecked={isViewed} size={24} />
            </Touchable>
          </Fragment>
        );
      })}
    </ListGroup>
  );
}

/** The user's reflections and every step of a week, each one tap away. */
export function SessionOverview(props: SessionOverviewProps): ReactElement {
  const { session, progress } = props;
  const { currentDate } = useStoreState();
  const status = progress.completedAt
    ? `Completed ${formatLongDate(getDateOfTimestamp(progress.completedAt), currentDate)}`
    : 'In progress';
  return (
    <>
      <Column gap="sm">
        <Text variant="caption" color="textMuted">
          Week {session.week} · {status}
        </Text>
        <Text role="heading" variant="display">
          {session.title}
        </Text>
        <Text color="textMuted">{session.summary}</Text>
      </Column>
      <Reflections {...props} />
      <SectionHeader title="Steps" />
      <StepList {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  answer: { paddingBottom: spacing.xs },
  editButton: { alignSelf: 'flex-start', justifyContent: 'flex-start' },
  stepRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingVertical: spacing.md,
  },
});
