import List from 'lucide-react-native/icons/list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Session } from '../../content/sessions';
import { TextButton } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { StepProgress } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';

interface StepPositionProps {
  session: Session;
  stepIndex: number;
  onOpenOverview: () => void;
}

export function StepPosition({
  session,
  stepIndex,
  onOpenOverview,
}: StepPositionProps): ReactElement {
  const stepCount = session.steps.length;
  return (
    <Column gap="none" style={styles.container}>
      <StepProgress label={session.title} value={stepIndex + 1} max={stepCount} />
      <Row wrap gap="none" justify="space-between" style={styles.row}>
        <Text variant="caption" color="textMuted" style={styles.caption}>
          Week {session.week} · step {stepIndex + 1} of {stepCount}
        </Text>
        <TextButton label="All steps" icon={List} onPress={onOpenOverview} />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginBottom: -spacing.md },
  row: { columnGap: spacing.md },
  caption: { paddingVertical: spacing.sm },
});
