import { useNavigation } from '@react-navigation/native';
import ArrowDownUp from 'lucide-react-native/icons/arrow-down-up';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getMonths } from '../../domain/by-month';
import { findMoodEntry, getMoodSeries } from '../../domain/moods';
import { useStoreState } from '../../store/store-context';
import { Button, TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Column, Row } from '../../ui/layout';
import { Divider, ListRow } from '../../ui/list';
import { ScrollContent } from '../../ui/screen/scroll-content';
import { spacing } from '../../ui/tokens';
import { useMoodSheet } from '../mood/use-mood-sheet';
import { EntryList } from './entry-list';
import { MissedDaySheet } from './missed-day-sheet';
import { MoodChart } from './mood-chart';

function ChartCard({ onCheckIn }: { onCheckIn: () => void }): ReactElement {
  const navigation = useNavigation();
  const { currentDate, moodEntries } = useStoreState();
  return (
    <Card style={styles.chartCard}>
      <MoodChart series={getMoodSeries(moodEntries, currentDate)} currentDate={currentDate} />
      {!findMoodEntry(moodEntries, currentDate) && (
        <Button label="Check in now" variant="secondary" isCompact onPress={onCheckIn} />
      )}
      <Column gap="none">
        <Divider />
        <ListRow
          icon={CalendarDays}
          label="Patterns"
          onPress={() => navigation.navigate('MoodInsights')}
        />
      </Column>
    </Card>
  );
}

export function JournalSection(): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const { moodSheet, openMoodSheet } = useMoodSheet();
  const [isOldestFirst, setIsOldestFirst] = useState(false);
  const [isChoosingDay, setIsChoosingDay] = useState(false);
  const monthCount = getMonths(moodEntries).length;
  const openTodaySheet = (): void => openMoodSheet(currentDate);

  const missedDayButton = (
    <TextButton label="Add a missed day" icon={Plus} onPress={() => setIsChoosingDay(true)} />
  );

  const listHeader = (
    <Column gap="xs">
      <ChartCard onCheckIn={openTodaySheet} />
      <Row wrap gap="none" justify="space-between" style={styles.actions}>
        {missedDayButton}
        {(monthCount > 1 || isOldestFirst) && (
          <TextButton
            label={isOldestFirst ? 'Show newest' : 'Show oldest'}
            icon={ArrowDownUp}
            onPress={() => setIsOldestFirst(!isOldestFirst)}
          />
        )}
      </Row>
    </Column>
  );

  return (
    <>
      {monthCount > 0 ? (
        <EntryList header={listHeader} isOldestFirst={isOldestFirst} onPressEntry={openMoodSheet} />
      ) : (
        <ScrollContent>
          <EmptyState
            illustration="rainbow_lake"
            title="Your journal starts here"
            message="Pick a face for your day. In time, you’ll see how your mood moves."
          >
            <Column gap="sm" align="center">
              <Button label="Check in now" onPress={openTodaySheet} />
              {missedDayButton}
            </Column>
          </EmptyState>
        </ScrollContent>
      )}
      {isChoosingDay && (
        <MissedDaySheet
          onClose={() => setIsChoosingDay(false)}
          onSelect={(date) => {
            setIsChoosingDay(false);
            openMoodSheet(date);
          }}
        />
      )}
      {moodSheet}
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingBottom: spacing.xxs },
  actions: { columnGap: spacing.lg, marginBottom: -spacing.md },
});
