import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { Rating } from '../../domain/records';
import { Row } from '../../ui/layout';
import { MoodFace } from '../../ui/mood-face';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { maxFontScale, radius, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';
import { RATING_LABELS, RATINGS } from './rating-labels';

const MAX_FACE_SIZE = 52;
/** At this fraction of the window width, five faces and their rings fit a row at 320 points. */
const FACE_WIDTH_FRACTION = 0.145;
const UNSELECTED_SCALE = 0.92;
const FACE_SPRING = { duration: 400, dampingRatio: 0.35 };

function useFaceSize(): number {
  return Math.min(MAX_FACE_SIZE, Math.round(useWindowDimensions().width * FACE_WIDTH_FRACTION));
}

function FaceLabel({ rating, isSelected }: { rating: Rating; isSelected?: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      color={isSelected ? 'text' : 'textMuted'}
      maxFontSizeMultiplier={maxFontScale.display}
    >
      {RATING_LABELS[rating]}
    </Text>
  );
}

function SelectionRing({
  isSelected,
  children,
}: {
  isSelected: boolean;
  children: ReactNode;
}): ReactElement {
  const colors = useColors();
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isSelected ? 1 : UNSELECTED_SCALE, FACE_SPRING) }],
  }));
  return (
    <Animated.View style={springStyle}>
      <View style={[styles.ring, { borderColor: isSelected ? colors.primary : colors.surface }]}>
        {children}
      </View>
    </Animated.View>
  );
}

/** The five faces as buttons. */
export function RatingButtons({ onPress }: { onPress: (rating: Rating) => void }): ReactElement {
  const faceSize = useFaceSize();
  return (
    <Row gap="none" style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="button"
          label={RATING_LABELS[rating]}
          onPress={() => onPress(rating)}
          style={styles.option}
        >
          <MoodFace rating={rating} size={faceSize} />
          <FaceLabel rating={rating} />
        </Touchable>
      ))}
    </Row>
  );
}

interface RatingPickerProps {
  value: Rating | undefined;
  onChange: (rating: Rating) => void;
}

/** The five faces as a radio group. */
export function RatingPicker({ value, onChange }: RatingPickerProps): ReactElement {
  const faceSize = useFaceSize();
  return (
    <Row role="radiogroup" aria-label="Mood" gap="none" style={styles.row}>
      {RATINGS.map((rating) => (
        <Touchable
          key={rating}
          role="radio"
          label={RATING_LABELS[rating]}
          aria-checked={rating === value}
          onPress={() => onChange(rating)}
          style={styles.option}
        >
          <SelectionRing isSelected={rating === value}>
            <MoodFace rating={rating} size={faceSize} />
          </SelectionRing>
          <FaceLabel rating={rating} isSelected={rating === value} />
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -spacing.xs },
  option: { flex: 1, alignItems: 'center', gap: spacing.xs },
  ring: { padding: 3, borderWidth: 3, borderRadius: radius.full },
});
