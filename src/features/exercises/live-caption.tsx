import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { Exercise } from '../../content/exercises';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { durationMs } from '../../ui/tokens';

interface LiveCaptionProps {
  exercise: Exercise;
  /** In whole seconds. */
  positionSec: number;
}

/** Shows the line being spoken, and keeps it through the silence that follows. */
export function LiveCaption({ exercise, positionSec }: LiveCaptionProps): ReactElement {
  const { captions, summary } = exercise;
  const currentCaption = captions.findLast(({ startSec }) => Math.floor(startSec) <= positionSec);
  const currentText = currentCaption?.text ?? `${summary}.`;
  return (
    <Row gap="none" align="flex-start">
      {/* Invisible copies reserve the height of the tallest line, at any width and text size. */}
      {captions.map(({ text, startSec }) => (
        <Text key={startSec} aria-hidden variant="quote" style={[styles.layer, styles.invisible]}>
          {text}
        </Text>
      ))}
      <Animated.View
        key={currentText}
        entering={FadeIn.duration(durationMs.transition)}
        style={styles.layer}
      >
        <Text variant="quote" color="textMuted">
          {currentText}
        </Text>
      </Animated.View>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The negative margin stacks the children of the row on top of each other.
  layer: { width: '100%', marginRight: '-100%', flexShrink: 0 },
  invisible: { opacity: 0 },
});
