import { useNavigation } from '@react-navigation/native';
import Footprints from 'lucide-react-native/icons/footprints';
import Sun from 'lucide-react-native/icons/sun';
import { Fragment, type ReactElement } from 'react';

import { getDailyChecklist, getDailyFocus, isChallengeAchieved } from '../../domain/challenges';
import type { Challenge } from '../../domain/records';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { LinkCard } from '../../ui/link-card';
import { Divider } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { size } from '../../ui/tokens';
import { ChallengeCheckbox } from './challenge-checkbox';
import { formatChallengeProgress } from './challenge-text';
import { useSetDayDone } from './use-set-day-done';

/**
 * A ticked challenge keeps its position and the next focus appears below it, so a tick can be
 * undone and a double tap cannot tick a second challenge.
 */
export function ChallengeFocus(): ReactElement {
  const navigation = useNavigation();
  const { challenges, currentDate } = useStoreState();
  const { status } = getDailyFocus(challenges, currentDate);
  const checklist = getDailyChecklist(challenges, currentDate);

  if (status === 'nothing_set') {
    return (
      <LinkCard
        icon={Footprints}
        title="Today’s focus"
        subtitle="Nothing set yet. Pick one small step for this week."
        onPress={() => navigation.navigate('ChallengeForm')}
      />
    );
  }
  if (checklist.length === 0) {
    return (
      <LinkCard
        icon={Sun}
        tint="accent"
        title="All done for today"
        subtitle="You’ve achieved everything you set this week."
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Progress', params: { section: 'challenges' } })
        }
      />
    );
  }
  return (
    <Card>
      {checklist.map((challenge, index) => (
        <Fragment key={challenge.id}>
          {index > 0 && <Divider />}
          <FocusCheckbox challenge={challenge} date={currentDate} />
        </Fragment>
      ))}
      {status === 'all_done' && (
        <Notice
          icon={Sun}
          title="All done for today"
          message="Small steps count. If you ticked by mistake, tap the tick again."
        />
      )}
    </Card>
  );
}

function FocusCheckbox({ challenge, date }: { challenge: Challenge; date: string }): ReactElement {
  const setDayDone = useSetDayDone(challenge);
  const isDone = challenge.doneDates.includes(date);
  const doneLabel = isChallengeAchieved(challenge) ? 'Achieved' : 'Done today';
  return (
    <ChallengeCheckbox
      title={challenge.title}
      caption={`${isDone ? doneLabel : 'Today’s focus'} · ${formatChallengeProgress(challenge)}`}
      circleSize={size.minTouchTarget}
      isChecked={isDone}
      onPress={() => setDayDone(date, !isDone)}
    />
  );
}
