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
import { TitledText } from '../../ui/titled-text';
import { maxFontScale, radius, spacing } from '../../ui/tokens';
import { ChallengeStatus } from './challenge-status';

interface PastWeekProps {
  week: ChallengeWeek;
  currentDate: string;
}

export function PastWeek({ week, currentDate }: PastWeekProps): ReactElement {
  return (
    <Column>
      <SectionHeader title={formatWeekRange(week.weekStart, currentDate)} />
      <Card>
        {week.challenges.map((challenge, index) => (
          <Fragment key={challenge.id}>
            {index > 0 && <Divider />}
            <Column gap="sm">
              <TitledText title={challenge.title} subtitle={challenge.valueLink} />
              <DoneDays challenge={challenge} currentDate={currentDate} />
              <ChallengeStatus challenge={challenge} />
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
  day: {
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  doneDay: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
