import { useNavigation } from '@react-navigation/native';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { exerciseGroups, exercises, type Exercise } from '../../content/exercises';
import { formatCount } from '../../domain/text';
import { PictureCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { TitledText } from '../../ui/titled-text';
import { radius, size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { formatMinutes } from '../skills/format-minutes';

const PICTURE_HEIGHT = 172;

function ExerciseRow({ exercise }: { exercise: Exercise }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { id, title, summary, durationSec } = exercise;
  const minuteCount = Math.round(durationSec / 60);
  return (
    <Touchable
      role="button"
      label={`${title}. ${summary}. ${formatCount(minuteCount, 'minute')}`}
      onPress={() => navigation.navigate('Exercise', { exerciseId: id })}
      style={styles.row}
    >
      <View style={styles.playCircle}>
        <Icon icon={Play} color="primary" size={size.smallIcon} isFilled />
      </View>
      <Column fill gap="xxs">
        <Row wrap gap="none" justify="space-between" style={styles.titleRow}>
          <Text variant="heading">{title}</Text>
          <Text variant="secondary" color="textMuted">
            {formatMinutes(durationSec)}
          </Text>
        </Row>
        <Text variant="secondary" color="textMuted">
          {summary}
        </Text>
      </Column>
    </Touchable>
  );
}

export function ExerciseList(): ReactElement {
  return (
    <>
      {exerciseGroups.map(({ id, title, summary, illustration }) => (
        <PictureCard key={id} illustration={illustration} pictureHeight={PICTURE_HEIGHT}>
          <TitledText isHeading titleVariant="title" title={title} subtitle={summary} />
          {exercises
            .filter(({ group }) => group === id)
            .map((exercise) => (
              <ExerciseRow key={exercise.id} exercise={exercise} />
            ))}
        </PictureCard>
      ))}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  playCircle: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryMuted,
  },
  titleRow: { columnGap: spacing.sm },
}));
