import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Session } from '../../content/sessions';
import { countViewedSteps } from '../../domain/session-progress';
import type { SessionStatus } from '../../domain/session-status';
import { Card, PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Thumbnail, type IllustrationName } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { size, spacing } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';

const THUMBNAIL_SIZE = 68;

const STATE_ICONS = {
  locked: <Icon icon={Lock} color="textMuted" size={20} />,
  available: <Icon icon={ChevronRight} color="textMuted" size={20} />,
  in_progress: <Icon icon={ChevronRight} color="textMuted" size={20} />,
  completed: <TickCircle isChecked size={28} />,
};

interface SessionRowProps {
  illustration: IllustrationName;
  caption: string;
  title: string;
  state: SessionStatus<Session>['state'];
  /** Without it, the row is plain text. */
  onPress?: () => void;
  /** Shown below the title. */
  children?: ReactNode;
}

function SessionRowContent({
  illustration,
  caption,
  title,
  state,
  children,
}: SessionRowProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const isLocked = state === 'locked';
  const titleBlock = (
    <Column gap="sm">
      <Text variant="heading" color={isLocked ? 'textMuted' : 'text'}>
        {title}
      </Text>
      {children}
    </Column>
  );
  return (
    <Column gap="sm">
      <Row>
        <View style={isLocked && styles.lockedThumbnail}>
          <Thumbnail name={illustration} size={isNarrow ? size.touchTarget : THUMBNAIL_SIZE} />
        </View>
        <Column fill gap="xs">
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {!isNarrow && titleBlock}
        </Column>
        {STATE_ICONS[state]}
      </Row>
      {isNarrow && titleBlock}
    </Column>
  );
}

export function SessionRow(props: SessionRowProps): ReactElement {
  const { caption, title, onPress } = props;
  return onPress ? (
    <PressableCard label={`${caption}. ${title}`} onPress={onPress} style={styles.card}>
      <SessionRowContent {...props} />
    </PressableCard>
  ) : (
    <Card style={styles.card}>
      <View accessible>
        <SessionRowContent {...props} />
      </View>
    </Card>
  );
}

/** Renders nothing unless the session is in progress. The caption beside it says the same. */
export function ViewedStepsBar({
  status,
}: {
  status: SessionStatus<Session>;
}): ReactElement | null {
  const { session, progress, state } = status;
  if (state !== 'in_progress') return null;
  return (
    <View aria-hidden>
      <ProgressBar
        label="Steps read"
        value={countViewedSteps(session, progress)}
        max={session.steps.length}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, paddingRight: spacing.lg },
  lockedThumbnail: { opacity: 0.55 },
});
