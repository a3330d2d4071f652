import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMonthKey } from '../../domain/dates';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useMoodSheet } from '../mood/use-mood-sheet';
import { FeelingsCard, PracticeCard } from './insight-cards';
import { MonthSwitcher } from './month-switcher';
import { MoodCalendar } from './mood-calendar';

export function MoodInsightsScreen(): ReactElement {
  const { currentDate } = useStoreState();
  const { moodSheet, openMoodSheet } = useMoodSheet();
  const [month, setMonth] = useState(getMonthKey(currentDate));
  return (
    <Screen title="Patterns">
      <Card gap="sm" style={styles.calendarCard}>
        <MonthSwitcher month={month} onChange={setMonth} />
        <MoodCalendar month={month} onPressDay={openMoodSheet} />
        <Text variant="secondary" color="textMuted" align="center" style={styles.hint}>
          Tap a day to add or change it.
        </Text>
      </Card>
      <FeelingsCard month={month} />
      <PracticeCard />
      {moodSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Narrow padding leaves the seven columns as wide as the window allows.
  calendarCard: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  hint: { paddingTop: spacing.xs, paddingHorizontal: spacing.md },
});
