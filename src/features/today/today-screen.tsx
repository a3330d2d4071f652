import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import Waves from 'lucide-react-native/icons/waves-horizontal';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { URGE_SKILL_ID } from '../../content/skills';
import { formatLongDate, formatShortDate, formatWeekday } from '../../domain/dates';
import { countRecoveryDays } from '../../domain/recovery';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { HelpButton } from '../../ui/help-button';
import { IconButton } from '../../ui/icon-button';
import { illustrations } from '../../ui/illustration-sources';
import { useContentStyle } from '../../ui/screen/content-style';
import { HeroScreen } from '../../ui/screen/hero-screen';
import { Text } from '../../ui/text';
import { useActiveColorScheme } from '../../ui/theme';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { AssessmentOffer } from '../assessments/assessment-offer';
import { UnreadableDataNotice } from '../backup/unreadable-data-notice';
import { CarryOverOffer } from '../challenges/carry-over-offer';
import { ChallengeFocus } from '../challenges/challenge-focus';
import { MoodCard } from '../mood/mood-card';
import { GroupWeekQuestion } from '../sessions/group-week-question';
import { NextSessionCard } from '../sessions/next-session-card';
import { useProfile } from '../shared/use-profile';
import { DailyQuoteCard, useDailyQuote } from './daily-quote';
import { RecoveryCounter } from './recovery-counter';
import { formatGreeting, getTodayIllustration, useTimeOfDay } from './time-of-day';
import { TodayHero } from './today-hero';

/** The date wraps beside the header's buttons, so the day and the month stay on one line. */
function formatHeaderDate(date: string, isNarrow: boolean): string {
  if (isNarrow) return `${formatWeekday(date)}\n${formatShortDate(date)}`;
  return formatLongDate(date).replace(/(\d) /, '$1\u00A0');
}

export function TodayScreen(): ReactElement {
  const navigation = useNavigation();
  const contentStyle = useContentStyle();
  const isNarrow = useIsNarrowLayout();
  const profile = useProfile();
  const { currentDate } = useStoreState();
  const quote = useDailyQuote();
  const timeOfDay = useTimeOfDay();
  const illustration = getTodayIllustration(timeOfDay, useActiveColorScheme());
  const dayCount = profile.isCounterHidden ? undefined : countRecoveryDays(profile, currentDate);

  return (
    <HeroScreen
      heroScheme={illustrations[illustration].scheme}
      title={formatHeaderDate(currentDate, isNarrow)}
      titleVariant="label"
      exit="none"
      actions={
        <>
          <HelpButton />
          <IconButton
            icon={Settings}
            label="Settings"
            background="surface"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      <TodayHero illustration={illustration}>
        <Text role="heading" variant="title">
          {formatGreeting(timeOfDay, profile.nickname)}
        </Text>
        {dayCount === undefined ? (
          <Text variant="quote">{quote}</Text>
        ) : (
          <RecoveryCounter dayCount={dayCount} />
        )}
      </TodayHero>
      <View style={contentStyle}>
        <MoodCard />
        <Button
          label="Having an urge?"
          icon={Waves}
          variant="secondary"
          isCompact
          onPress={() => navigation.navigate('Skill', { skillId: URGE_SKILL_ID })}
        />
        <UnreadableDataNotice />
        <GroupWeekQuestion />
        <NextSessionCard />
        <CarryOverOffer />
        <ChallengeFocus />
        <AssessmentOffer />
        {dayCount !== undefined && <DailyQuoteCard />}
      </View>
    </HeroScreen>
  );
}
