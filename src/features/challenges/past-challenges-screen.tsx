import type { ReactElement } from 'react';
import { FlatList } from 'react-native';

import { countAchievedChallenges, countDoneDays, getPastWeeks } from '../../domain/challenges';
import type { Challenge } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { PictureCard } from '../../ui/card';
import { useContentStyle } from '../../ui/screen/content-style';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { TitledText } from '../../ui/titled-text';
import { PastWeek } from './past-week';

export function PastChallengesScreen(): ReactElement {
  const contentStyle = useContentStyle();
  const { challenges, currentDate } = useStoreState();
  const weeks = getPastWeeks(challenges, currentDate);
  return (
    <ScreenFrame>
      <ScreenHeader title="Past weeks" />
      <FlatList
        data={weeks}
        keyExtractor={({ weekStart }) => weekStart}
        renderItem={({ item }) => <PastWeek week={item} currentDate={currentDate} />}
        ListHeaderComponent={<TotalsCard challenges={weeks.flatMap((week) => week.challenges)} />}
        initialNumToRender={4}
        contentContainerStyle={contentStyle}
        tabIndex={0}
      />
    </ScreenFrame>
  );
}

/** Replaces a total of zero with encouraging text. */
function TotalsCard({ challenges }: { challenges: Challenge[] }): ReactElement {
  const achievedCount = countAchievedChallenges(challenges);
  const doneDayCount = countDoneDays(challenges);
  const title =
    achievedCount > 0 ? `${formatCount(achievedCount, 'challenge')} achieved` : 'You made a start';
  const subtitle =
    doneDayCount > 0
      ? `You’ve taken ${formatCount(doneDayCount, 'small step')} towards what matters to you.`
      : 'Choosing what to try is a step too.';
  return (
    <PictureCard illustration="summit" pictureHeight={136}>
      <TitledText isHeading titleVariant="title" title={title} subtitle={subtitle} />
    </PictureCard>
  );
}
