import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcwClock from 'lucide-react-native/icons/rotate-ccw-clock';
import { useState, type ReactElement } from 'react';

import { getCarryOverOffer } from '../../domain/challenge-rollover';
import {
  countAchievedChallenges,
  countFreeChallengeSlots,
  getActiveChallenges,
  getPastWeeks,
} from '../../domain/challenges';
import { formatWeekRange, getWeekStart } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { LinkCard } from '../../ui/link-card';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { SectionHeader } from '../../ui/section-header';
import { PersonalValuesLink } from '../personal-values/personal-values-link';
import { ProgressReportLink } from '../progress-report/progress-report-link';
import { CarryOverOffer } from './carry-over-offer';
import { ChallengeCard } from './challenge-card';
import { ChallengeLimitNotice } from './challenge-limit-notice';

export function ChallengesSection(): ReactElement {
  const { challenges, currentDate } = useStoreState();
  const activeChallenges = getActiveChallenges(challenges, currentDate);
  const isEmpty = activeChallenges.length === 0 && getCarryOverOffer(challenges).length === 0;
  return (
    <ScrollContent>
      {isEmpty ? (
        <EmptyState
          illustration="sunrise_path"
          title="One small step this week"
          message="A challenge is something small that matters to you. Tick off each day you do it."
        >
          <AddChallengeButton variant="primary" />
        </EmptyState>
      ) : (
        <>
          <SectionHeader
            title="This week"
            detail={formatWeekRange(getWeekStart(currentDate), currentDate)}
          />
          <CarryOverOffer />
          {activeChallenges.map((challenge) => (
            <ChallengeCard key={challenge.id} challenge={challenge} />
          ))}
          <AddChallengeButton variant="secondary" />
        </>
      )}
      <PastWeeksLink />
      <PersonalValuesLink />
      <ProgressReportLink />
    </ScrollContent>
  );
}

/** In a full week it explains the limit, instead of opening a form that could not be saved. */
function AddChallengeButton({ variant }: { variant: 'primary' | 'secondary' }): ReactElement {
  const navigation = useNavigation();
  const { challenges, currentDate } = useStoreState();
  const [wasRefused, setWasRefused] = useState(false);
  const isWeekFull = countFreeChallengeSlots(challenges, currentDate) === 0;

  function openForm(): void {
    setWasRefused(isWeekFull);
    if (!isWeekFull) navigation.navigate('ChallengeForm');
  }

  return (
    <>
      {wasRefused && isWeekFull && <ChallengeLimitNotice />}
      <Button label="Add a challenge" icon={Plus} variant={variant} onPress={openForm} />
    </>
  );
}

function PastWeeksLink(): ReactElement | null {
  const navigation = useNavigation();
  const { challenges, currentDate } = useStoreState();
  const weeks = getPastWeeks(challenges, currentDate);
  if (weeks.length === 0) return null;

  const achievedCount = countAchievedChallenges(weeks.flatMap((week) => week.challenges));
  return (
    <LinkCard
      icon={RotateCcwClock}
      tint="info"
      title="Past weeks"
      subtitle={
        achievedCount > 0
          ? `${formatCount(achievedCount, 'challenge')} achieved`
          : 'Look back at what you tried'
      }
      onPress={() => navigation.navigate('PastChallenges')}
    />
  );
}
