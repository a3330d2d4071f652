import { Fragment, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { getChallengeDays, type ChallengeWeek } from '../../domain/challenges';
import { formatWeekday, formatWeekRange } from '../../domain/dates';
import type { Challenge } from '../../domain/records';
import { Card } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { maxFontScale, radius, spacing } from '../../ui/tokens';
import { ChallengeSummary } from './challenge-summary';

interface PastWeekProps {
  week: ChallengeWeek;
  currentDate: string;
}

export function PastWeek({ week, currentDate }: PastWeekProps): ReactElement {
  return (
    <Column>
      <SectionHeader title={formatWeekRange(week.weekStart, currentDate)} />
      <Card gap="lg">
        {week.challenges.map((challenge, index) => (
          <Fragment key={challenge.id}>
            {index > 0 && <Divider />}
            <Column gap="xxs">
              <Text variant="heading">{challenge.title}</Text>
              <ChallengeSummary challenge={challenge} />
              <DoneDays challenge={challenge} currentDate={currentDate} />
            </Column>
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

interface DoneDaysProps {
  challenge: Challenge;
  currentDate: string;
}

function DoneDays({ challenge, currentDate }: DoneDaysProps): ReactElement {
  const styles = useStyles();
  const weekdays = challenge.doneDates.map(formatWeekday).join(', ');
  return (
    <Row
      accessible
      role="img"
      aria-label={weekdays ? `Ticked on ${weekdays}` : 'No days ticked'}
      gap="xs"
      style={styles.days}
    >
      {getChallengeDays(challenge, currentDate).map(({ date, isDone }) => (
        <Column key={date} fill align="center" style={[styles.day, isDone && styles.doneDay]}>
          <Text
            variant="caption"
            color={isDone ? 'onPrimary' : 'textMuted'}
            maxFontSizeMultiplier={maxFontScale.title}
          >
            {formatWeekday(date).charAt(0)}
          </Text>
        </Column>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  days: { marginTop: spacing.xs },
  day: {
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  doneDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
