import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { flattenMonths, getMonthRecords } from '../../domain/by-month';
import { formatMonth } from '../../domain/dates';
import {
  compareMoodByPractice,
  countTags,
  MIN_COMPARISON_DAY_COUNT,
  type MoodAverage,
} from '../../domain/mood-insights';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { TitledText } from '../../ui/titled-text';
import { radius, spacing, tints, type Tint } from '../../ui/tokens';

const LISTED_TAG_COUNT = 5;

export function FeelingsCard({ month }: { month: string }): ReactElement {
  const { currentDate, moodEntries } = useStoreState();
  const entries = getMonthRecords(moodEntries, month);
  const tagCounts = countTags(entries).slice(0, LISTED_TAG_COUNT);
  return (
    <Card>
      <TitledText
        isHeading
        title={`Feelings in ${formatMonth(month, currentDate)}`}
        subtitle={
          tagCounts.length > 0
            ? `The ones you named most, from ${formatCount(entries.length, 'check-in')}`
            : 'Name a feeling when you check in, and it will show here.'
        }
      />
      {tagCounts.map(({ tag, count }) => (
        <Column key={tag} gap="xs">
          <Row aria-hidden wrap gap="none" align="baseline" justify="space-between">
            <Text variant="label">{tag}</Text>
            <Text variant="caption" color="textMuted">
              {formatCount(count, 'day')}
            </Text>
          </Row>
          <ProgressBar
            label={`${tag}, ${formatCount(count, 'day')}`}
            value={count}
            max={entries.length}
          />
        </Column>
      ))}
    </Card>
  );
}

function AverageTile({
  label,
  tint,
  average,
  dayCount,
}: MoodAverage & { label: string; tint: Tint }): ReactElement {
  const colors = useColors();
  const { background, foreground } = tints[tint];
  const dayCountText = formatCount(dayCount, 'day');
  return (
    <Column
      accessible
      role="group"
      aria-label={`${label}: average mood ${average.toFixed(1)} out of 5, over ${dayCountText}`}
      gap="xxs"
      style={[styles.tile, { backgroundColor: colors[background] }]}
    >
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
      <Text variant="display">{average.toFixed(1)}</Text>
      <Text variant="secondary" color={foreground}>
        {dayCountText}
      </Text>
    </Column>
  );
}

/** Memoised, because it reads the whole history and does not depend on the month shown. */
export const PracticeCard = memo(function PracticeCard(): ReactElement {
  const { moodEntries, practiceLogs } = useStoreState();
  const comparison = compareMoodByPractice(flattenMonths(moodEntries), flattenMonths(practiceLogs));
  if (!comparison) {
    return (
      <Card>
        <TitledText
          isHeading
          title="Mood and practice"
          subtitle={`This compares days when you used a skill or exercise with other days. It shows once you have checked in on ${MIN_COMPARISON_DAY_COUNT} days of each.`}
        />
      </Card>
    );
  }
  return (
    <Card>
      <TitledText
        isHeading
        title="Mood and practice"
        subtitle="Your average mood so far, out of 5"
      />
      <Row wrap gap="sm" align="stretch">
        <AverageTile label="With practice" tint="primary" {...comparison.withPractice} />
        <AverageTile label="Without practice" tint="neutral" {...comparison.withoutPractice} />
      </Row>
      <Text variant="secondary" color="textMuted">
        Practice means a skill or an exercise. Many things shape a day, so these numbers can’t tell
        you why you felt as you did.
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minWidth: '46%',
    maxWidth: '100%',
    padding: spacing.md,
    borderRadius: radius.md,
  },
});
