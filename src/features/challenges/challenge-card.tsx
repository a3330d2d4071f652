import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getChallengeDays, type ChallengeDay } from '../../domain/challenges';
import { formatWeekday } from '../../domain/dates';
import type { Challenge } from '../../domain/records';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ChallengeSummary } from './challenge-summary';
import { useSetDayDone } from './use-set-day-done';

/** Seven circles of this size fit a card in a 320-point window. */
const DAY_CIRCLE_SIZE = 36;

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const navigation = useNavigation();
  const { currentDate } = useStoreState();
  const setDayDone = useSetDayDone(challenge);
  return (
    <Card gap="sm">
      <Column gap="none">
        <Row gap="none" align="flex-start">
          <Text role="heading" variant="heading" style={styles.title}>
            {challenge.title}
          </Text>
          <View style={styles.editButton}>
            <IconButton
              icon={Pencil}
              label={`Edit ${challenge.title}`}
              color="textMuted"
              onPress={() => navigation.navigate('ChallengeForm', { challengeId: challenge.id })}
            />
          </View>
        </Row>
        <ChallengeSummary challenge={challenge} />
      </Column>
      <Row gap="none" style={styles.days}>
        {getChallengeDays(challenge, currentDate).map((day) => (
          <DayCheckbox
            key={day.date}
            day={day}
            challengeTitle={challenge.title}
            isToday={day.date === currentDate}
            onPress={() => setDayDone(day.date, !day.isDone)}
          />
        ))}
      </Row>
    </Card>
  );
}

interface DayCheckboxProps {
  day: ChallengeDay;
  challengeTitle: string;
  isToday: boolean;
  onPress: () => void;
}

function DayCheckbox({ day, challengeTitle, isToday, onPress }: DayCheckboxProps): ReactElement {
  const weekday = formatWeekday(day.date);
  const enabledAppearance = isToday ? 'highlighted' : 'default';
  return (
    <Touchable
      role="checkbox"
      label={`${weekday}${isToday ? ', today' : ''}, ${challengeTitle}`}
      aria-checked={day.isDone}
      disabled={!day.canToggle}
      onPress={onPress}
      style={styles.day}
    >
      <Text variant="caption" color={isToday ? 'text' : 'textMuted'}>
        {weekday.charAt(0)}
      </Text>
      <TickCircle
        isChecked={day.isDone}
        size={DAY_CIRCLE_SIZE}
        appearance={day.canToggle ? enabledAppearance : 'disabled'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1, paddingBottom: spacing.xxs },
  // The touch target extends into the card's padding.
  editButton: { marginTop: -spacing.md, marginBottom: -spacing.xs, marginRight: -spacing.sm },
  days: { marginHorizontal: -(spacing.xs + spacing.xxs) },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
