import { useMemo, type ReactElement } from 'react';
import { SectionList } from 'react-native';

import { getMonthRecords, getMonths } from '../../domain/by-month';
import { formatMonth } from '../../domain/dates';
import type { ByMonth, MoodEntry } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { useContentStyle } from '../../ui/screen/content-style';
import { SectionHeader } from '../../ui/section-header';
import { EntryRow } from './entry-row';

/** In screen heights. The default of 21 would mount about 150 rows. */
const WINDOW_SIZE = 7;

interface MonthSection {
  /** `YYYY-MM` */
  key: string;
  data: MoodEntry[];
}

function buildSections(entries: ByMonth<MoodEntry>, isOldestFirst: boolean): MonthSection[] {
  const sortItems = <T,>(items: T[]): T[] => (isOldestFirst ? items : [...items].reverse());
  return sortItems(getMonths(entries)).map((month) => ({
    key: month,
    data: sortItems(getMonthRecords(entries, month)),
  }));
}

interface EntryListProps {
  header: ReactElement;
  isOldestFirst: boolean;
  onPressEntry: (date: string) => void;
}

export function EntryList({ header, isOldestFirst, onPressEntry }: EntryListProps): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const contentStyle = useContentStyle();
  const sections = useMemo(
    () => buildSections(moodEntries, isOldestFirst),
    [moodEntries, isOldestFirst],
  );
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ date }) => date}
      ListHeaderComponent={header}
      renderSectionHeader={({ section }) => (
        <SectionHeader
          title={formatMonth(section.key, currentDate)}
          detail={formatCount(section.data.length, 'check-in')}
        />
      )}
      renderItem={({ item }) => (
        <EntryRow entry={item} currentDate={currentDate} onPress={onPressEntry} />
      )}
      stickySectionHeadersEnabled={false}
      windowSize={WINDOW_SIZE}
      contentContainerStyle={contentStyle}
    />
  );
}
