import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getMilestoneMessage } from '../../content/milestone-messages';
import { formatDateWithYear } from '../../domain/dates';
import type { MilestoneBadge } from '../../domain/milestone-badges';
import { formatCount } from '../../domain/text';
import { Card, PressableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { spacing } from '../../ui/tokens';
import { MILESTONE_KINDS } from './milestone-kinds';
import { BADGE_SIZE, Rosette } from './rosette';

function BadgeRow({
  badge,
  children,
}: {
  badge: MilestoneBadge;
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap>
      <Rosette milestone={badge} isEarned={badge.status === 'earned'} size={BADGE_SIZE} />
      <Column gap="xs" style={styles.details}>
        {children}
      </Column>
    </Row>
  );
}

function BadgeProgress({ badge }: { badge: MilestoneBadge }): ReactElement {
  return (
    <Column style={styles.progress}>
      <ProgressBar
        label={getMilestoneMessage(badge.id).title}
        value={badge.progressCount}
        max={badge.threshold}
      />
    </Column>
  );
}

export function UpcomingBadgeCard({ badge }: { badge: MilestoneBadge }): ReactElement {
  const remainingCount = badge.threshold - badge.progressCount;
  return (
    <Card>
      <BadgeRow badge={badge}>
        <Text role="heading" variant="caption" color="textMuted">
          Coming up
        </Text>
        <Text variant="heading">
          {`${formatCount(remainingCount, MILESTONE_KINDS[badge.kind].unit)} to go`}
        </Text>
        <BadgeProgress badge={badge} />
      </BadgeRow>
    </Card>
  );
}

interface SingleBadgeCardProps {
  badge: MilestoneBadge;
  /** Only an earned badge can be pressed. */
  onPress: (badge: MilestoneBadge) => void;
}

/** For a kind that has only one badge. */
export function SingleBadgeCard({ badge, onPress }: SingleBadgeCardProps): ReactElement {
  const status =
    badge.status === 'earned'
      ? `Reached ${formatDateWithYear(badge.date)}`
      : `${badge.progressCount} of ${badge.threshold} so far`;
  const content = (
    <BadgeRow badge={badge}>
      <TitledText title={MILESTONE_KINDS[badge.kind].title} subtitle={status} />
      {badge.status !== 'earned' && <BadgeProgress badge={badge} />}
    </BadgeRow>
  );
  if (badge.status !== 'earned') return <Card>{content}</Card>;
  return (
    <PressableCard
      label={`${getMilestoneMessage(badge.id).title}. ${status}`}
      onPress={() => onPress(badge)}
    >
      {content}
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  // Moves below the rosette when large text no longer fits beside it.
  details: { flexGrow: 1, maxWidth: '100%' },
  progress: { paddingTop: spacing.xxs },
});
