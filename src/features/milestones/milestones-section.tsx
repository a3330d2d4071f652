import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState, type ReactElement, type ReactNode } from 'react';

import {
  findUpcomingBadge,
  getMilestoneBadges,
  type MilestoneBadge,
} from '../../domain/milestone-badges';
import type { MilestoneKind } from '../../domain/milestones';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { LinkCard } from '../../ui/link-card';
import { Notice } from '../../ui/notice';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { Text } from '../../ui/text';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import { useProfile } from '../shared/use-profile';
import { SingleBadgeCard, UpcomingBadgeCard } from './badge-cards';
import { BadgeGrid } from './badge-grid';
import { CelebrationSheet } from './celebration-sheet';
import { MILESTONE_KINDS } from './milestone-kinds';

function KindCard({ kind, children }: { kind: MilestoneKind; children: ReactNode }): ReactElement {
  return (
    <Card>
      <Text role="heading" variant="heading">
        {MILESTONE_KINDS[kind].title}
      </Text>
      {children}
    </Card>
  );
}

/** Shows `children`, the days badges, unless the counter is hidden. */
function DaysCard({ children }: { children: ReactNode }): ReactElement {
  const navigation = useNavigation();
  const { isCounterHidden, recoveryStartDate } = useProfile();
  if (isCounterHidden) {
    return (
      <LinkCard
        icon={EyeOff}
        tint="neutral"
        title="Your day count is hidden"
        subtitle="Its badges are kept for you"
        onPress={() => navigation.navigate('RecoveryPeriods')}
      />
    );
  }
  return (
    <KindCard kind="clean_days">
      {recoveryStartDate === undefined && (
        <Notice
          tint="primary"
          message="Counting days helps some people, and not others. It’s up to you."
          action={{
            label: 'Add a start date',
            onPress: () => navigation.navigate('StartDateForm'),
          }}
        />
      )}
      {children}
    </KindCard>
  );
}

function AllEarnedCard(): ReactElement {
  return (
    <Card tint="accent" gap="xs">
      <Text role="heading" variant="title">
        You have every badge
      </Text>
      <Text color="onAccentMuted">Each one took real work. Tap any of them to look back.</Text>
    </Card>
  );
}

export function MilestonesSection(): ReactElement {
  const state = useStoreState();
  const [openBadge, setOpenBadge] = useState<MilestoneBadge>();
  const badges = getMilestoneBadges(state, state.currentDate);
  const upcomingBadge = findUpcomingBadge(badges, state.profile);
  const filterBadges = (...kinds: MilestoneKind[]): MilestoneBadge[] =>
    badges.filter(({ kind }) => kinds.includes(kind));

  return (
    <ScrollContent>
      {upcomingBadge && <UpcomingBadgeCard badge={upcomingBadge} />}
      {badges.every(({ status }) => status === 'earned') && <AllEarnedCard />}
      <DaysCard>
        <BadgeGrid badges={filterBadges('clean_days')} onPress={setOpenBadge} />
      </DaysCard>
      <KindCard kind="sessions">
        <BadgeGrid badges={filterBadges('sessions')} onPress={setOpenBadge} />
      </KindCard>
      {filterBadges('mood_streak', 'challenges').map((badge) => (
        <SingleBadgeCard key={badge.id} badge={badge} onPress={setOpenBadge} />
      ))}
      <ProgressReportLink />
      {openBadge && (
        <CelebrationSheet milestone={openBadge} onClose={() => setOpenBadge(undefined)} />
      )}
    </ScrollContent>
  );
}
