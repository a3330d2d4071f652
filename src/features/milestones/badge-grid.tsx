import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMilestoneMessage } from '../../content/milestone-messages';
import { formatDateWithYear } from '../../domain/dates';
import type { MilestoneBadge } from '../../domain/milestone-badges';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { maxFontScale, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { BADGE_SIZE, Rosette } from './rosette';

function formatStatus(badge: MilestoneBadge): string {
  switch (badge.status) {
    case 'earned':
      return `Reached ${formatDateWithYear(badge.date)}`;
    case 'reached_before':
      return `Reached before, on ${formatDateWithYear(badge.date)}`;
    case 'upcoming':
      return 'Not yet';
  }
}

function Caption({ text, isEmphasised }: { text: string; isEmphasised?: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      color={isEmphasised ? 'primary' : 'textMuted'}
      align="center"
      maxFontSizeMultiplier={maxFontScale.title}
    >
      {text}
    </Text>
  );
}

interface BadgeCellProps {
  badge: MilestoneBadge;
  /** Only an earned badge can be pressed. */
  onPress: (badge: MilestoneBadge) => void;
}

function BadgeCell({ badge, onPress }: BadgeCellProps): ReactElement {
  const label = `${getMilestoneMessage(badge.id).title}. ${formatStatus(badge)}`;
  const content = (
    <>
      <Rosette milestone={badge} isEarned={badge.status === 'earned'} size={BADGE_SIZE} />
      <View>
        {badge.status === 'reached_before' && <Caption text="Reached before" isEmphasised />}
        <Caption text={badge.status === 'upcoming' ? 'Not yet' : formatDateWithYear(badge.date)} />
      </View>
    </>
  );
  return badge.status === 'earned' ? (
    <Touchable role="button" label={label} onPress={() => onPress(badge)} style={styles.cell}>
      {content}
    </Touchable>
  ) : (
    <View accessible role="img" aria-label={label} style={styles.cell}>
      {content}
    </View>
  );
}

export function BadgeGrid({
  badges,
  onPress,
}: Pick<BadgeCellProps, 'onPress'> & { badges: MilestoneBadge[] }): ReactElement {
  return (
    <Row wrap gap="none" align="flex-start" style={styles.grid}>
      {badges.map((badge) => (
        <BadgeCell key={badge.id} badge={badge} onPress={onPress} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.sm },
  cell: { width: '33.3%', alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
});
