import { memo, type ReactElement } from 'react';

import { formatRelativeDate, formatWeekdayAndDay } from '../../domain/dates';
import type { MoodEntry } from '../../domain/records';
import { PressableCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { RATING_LABELS } from '../mood/rating-labels';

interface EntryRowProps {
  entry: MoodEntry;
  currentDate: string;
  onPress: (date: string) => void;
}

export const EntryRow = memo(function EntryRow({
  entry: { date, rating, tags, note },
  currentDate,
  onPress,
}: EntryRowProps): ReactElement {
  const summary = [formatRelativeDate(date, currentDate), RATING_LABELS[rating], ...tags];
  return (
    <PressableCard
      label={note ? `${summary.join(', ')}. ${note}` : summary.join(', ')}
      onPress={() => onPress(date)}
    >
      <Row>
        <MoodFace rating={rating} size={size.minTouchTarget} />
        <Column fill gap="xxs">
          <Text variant="heading">
            {formatRelativeDate(date, currentDate, formatWeekdayAndDay)}
          </Text>
          <Text variant="caption" color="textMuted">
            {[RATING_LABELS[rating], ...tags].join(' · ')}
          </Text>
        </Column>
      </Row>
      {Boolean(note) && <Text variant="secondary">{note}</Text>}
    </PressableCard>
  );
});
