import type { ReactElement } from 'react';
import { SectionList } from 'react-native';

import { ANCHOR_SKILL_ID } from '../../content/skills';
import { flattenMonths, getMonthRecords, getMonths } from '../../domain/by-month';
import { formatMonth } from '../../domain/dates';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { useContentStyle } from '../../ui/screen/content-style';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SectionHeader } from '../../ui/section-header';
import type { StackScreenProps } from '../shared/routes';
import { PracticeLogRow } from './practice-log-row';
import { PracticeTotals } from './practice-totals';

export function PracticeHistoryScreen({
  navigation,
}: StackScreenProps<'PracticeHistory'>): ReactElement {
  const contentStyle = useContentStyle();
  const { practiceLogs, currentDate } = useStoreState();
  const allLogs = flattenMonths(practiceLogs);
  const sections = getMonths(practiceLogs)
    .reverse()
    .map((month) => ({ key: month, data: [...getMonthRecords(practiceLogs, month)].reverse() }));

  return (
    <ScreenFrame>
      <ScreenHeader title="Practice history" />
      <SectionList
        sections={sections}
        keyExtractor={({ id }) => id}
        contentContainerStyle={contentStyle}
        stickySectionHeadersEnabled={false}
        tabIndex={0}
        ListHeaderComponent={allLogs.length > 0 ? <PracticeTotals logs={allLogs} /> : null}
        ListEmptyComponent={
          <EmptyState
            illustration="harbour"
            title="Your practice will show here"
            message="Each skill or exercise you finish is added to this page. One minute is enough to start."
          >
            <Button
              label="Try Anchor points"
              onPress={() => navigation.navigate('Skill', { skillId: ANCHOR_SKILL_ID })}
            />
          </EmptyState>
        }
        renderSectionHeader={({ section }) => (
          <SectionHeader
            title={formatMonth(section.key, currentDate)}
            detail={formatCount(section.data.length, 'time')}
          />
        )}
        renderItem={({ item }) => <PracticeLogRow log={item} currentDate={currentDate} />}
      />
    </ScreenFrame>
  );
}
