import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { formatLongDate, formatWeekday, getDayOfMonth, getWeekDates } from '../../domain/dates';
import { getMoodCalendar } from '../../domain/mood-insights';
import type { MoodPoint } from '../../domain/moods';
import { useStoreState } from '../../store/store-context';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { maxFontScale, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { RATING_LABELS } from '../mood/rating-labels';

const FACE_SIZE = 34;

interface DayCellProps {
  point: MoodPoint;
  currentDate: string;
  onPress: (date: string) => void;
}

function DayCell({ point: { date, rating }, currentDate, onPress }: DayCellProps): ReactElement {
  const styles = useStyles();
  const isToday = date === currentDate;
  // A future day can have an entry after travel, and that stays reachable.
  const isDisabled = date > currentDate && rating === undefined;
  return (
    <Touchable
      role="button"
      label={`${formatLongDate(date, currentDate)}, ${rating ? RATING_LABELS[rating] : 'no check-in'}`}
      disabled={isDisabled}
      onPress={() => onPress(date)}
      style={styles.cell}
    >
      {rating ? (
        <MoodFace rating={rating} size={FACE_SIZE} />
      ) : (
        <View style={[styles.circle, isDisabled ? styles.futureDay : styles.missedDay]}>
          {!isDisabled && <Icon icon={Plus} color="textMuted" size={14} />}
        </View>
      )}
      <View style={[styles.number, isToday && styles.today]}>
        <Text
          variant="caption"
          color={isToday ? 'onPrimary' : 'textMuted'}
          maxFontSizeMultiplier={maxFontScale.display}
        >
          {getDayOfMonth(date)}
        </Text>
      </View>
    </Touchable>
  );
}

interface MoodCalendarProps {
  month: string;
  onPressDay: (date: string) => void;
}

export function MoodCalendar({ month, onPressDay }: MoodCalendarProps): ReactElement {
  const styles = useStyles();
  const { currentDate, moodEntries } = useStoreState();
  return (
    <Column>
      <Row aria-hidden gap="none">
        {getWeekDates(currentDate).map((date) => (
          <View key={date} style={styles.cell}>
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScale.display}>
              {formatWeekday(date).charAt(0)}
            </Text>
          </View>
        ))}
      </Row>
      {getMoodCalendar(moodEntries, month).map((week, weekIndex) => (
        <Row key={weekIndex} gap="none">
          {week.map((point, dayIndex) =>
            point ? (
              <DayCell
                key={point.date}
                point={point}
                currentDate={currentDate}
                onPress={onPressDay}
              />
            ) : (
              <View key={dayIndex} style={styles.cell} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  cell: { flex: 1, alignItems: 'center', gap: spacing.xxs },
  circle: {
    width: FACE_SIZE,
    height: FACE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  missedDay: { borderWidth: 1, borderColor: colors.borderStrong },
  futureDay: { backgroundColor: colors.surfaceMuted },
  number: { paddingHorizontal: spacing.xs + spacing.xxs, borderRadius: radius.full },
  today: { backgroundColor: colors.primary },
}));
