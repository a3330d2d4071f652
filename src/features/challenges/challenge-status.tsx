import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isChallengeAchieved } from '../../domain/challenges';
import type { Challenge } from '../../domain/records';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { formatChallengeProgress } from './challenge-text';

export function ChallengeStatus({ challenge }: { challenge: Challenge }): ReactElement {
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.status}>
      <Text variant="secondary" color="textMuted">
        {formatChallengeProgress(challenge)}
      </Text>
      {isChallengeAchieved(challenge) && <Pill label="Achieved" tint="accent" icon={Star} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The height of the pill, so that the card keeps its height when the pill fits on the line.
  status: { minHeight: 29, alignContent: 'center' },
});
