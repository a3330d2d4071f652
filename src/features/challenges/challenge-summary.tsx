import Star from 'lucide-react-native/icons/star';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isChallengeAchieved } from '../../domain/challenges';
import type { Challenge } from '../../domain/records';
import { Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Text } from '../../ui/text';
import { formatChallengeSummary } from './challenge-text';

export function ChallengeSummary({ challenge }: { challenge: Challenge }): ReactElement {
  return (
    <Row wrap gap="xs" justify="space-between" style={styles.summary}>
      <Text variant="secondary" color="textMuted">
        {formatChallengeSummary(challenge)}
      </Text>
      {isChallengeAchieved(challenge) && <Pill label="Achieved" tint="accent" icon={Star} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  // The height of the pill, so that the day boxes do not move when it appears.
  summary: { minHeight: 29, alignContent: 'center' },
});
