import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Exercise } from '../../content/exercises';
import { Text } from '../../ui/text';
import { durationMs, maxFontScale, typography } from '../../ui/tokens';

/** The height of a long caption. Reserving it keeps the scroll offset when a short one follows. */
const MIN_LINE_COUNT = 4;

interface LiveCaptionProps {
  exercise: Exercise;
  /** In whole seconds. */
  positionSec: number;
}

/** Shows the line being spoken, and keeps it through the silence that follows. */
export function LiveCaption({ exercise, positionSec }: LiveCaptionProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.quote.lineHeight * Math.min(fontScale, maxFontScale.title);
  const { captions, summary } = exercise;
  const currentCaption = captions.findLast(({ startSec }) => Math.floor(startSec) <= positionSec);
  const currentText = currentCaption?.text ?? `${summary}.`;
  return (
    <View style={{ minHeight: lineHeight * MIN_LINE_COUNT }}>
      <Animated.View key={currentText} entering={FadeIn.duration(durationMs.transition)}>
        <Text variant="quote" color="textMuted">
          {currentText}
        </Text>
      </Animated.View>
    </View>
  );
}
