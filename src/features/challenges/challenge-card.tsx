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
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { TitledText } from '../../ui/titled-text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { ChallengeStatus } from './challenge-status';
import { useSetDayDone } from './use-set-day-done';

/** Seven circles of this size fit a card in a 320-point window. */
const DAY_CIRCLE_SIZE = 36;

export function ChallengeCard({ challenge }: { challenge: Challenge }): ReactElement {
  const navigation = useNavigation();
  const { currentDate } = useStoreState();
  const setDayDone = useSetDayDone(challenge);
  return (
    <Card gap="sm">
      <Row gap="none" align="flex-start">
        <TitledText isHeading fill title={challenge.title} subtitle={challenge.valueLink} />
        <View style={styles.editButton}>
          <IconButton
            icon={Pencil}
            label={`Edit ${challenge.title}`}
            color="textMuted"
            onPress={() => navigation.navigate('ChallengeForm', { challengeId: challenge.id })}
          />
        </View>
      </Row>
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
      {/* Last, because a tick can wrap it onto another line, which must not move the checkboxes. */}
      <ChallengeStatus challenge={challenge} />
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
  // The touch target extends into the card's padding.
  editButton: { marginVertical: -spacing.md, marginRight: -spacing.sm },
  days: { marginHorizontal: -(spacing.xs + spacing.xxs) },
  day: { flex: 1, alignItems: 'center', gap: spacing.xs },
});
