import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const HORIZONTAL_THRESHOLD = 32;
const VERTICAL_TOLERANCE = 24;

interface SwipeAreaProps {
  isEnabled: boolean;
  onSwipeLeft: () => void;
  onSwipeRight: () => void;
  children: ReactNode;
}

/** Reports horizontal swipes, and leaves vertical ones to the scroll view in `children`. */
export function SwipeArea({
  isEnabled,
  onSwipeLeft,
  onSwipeRight,
  children,
}: SwipeAreaProps): ReactElement {
  const swipe = Gesture.Pan()
    .enabled(isEnabled)
    .activeOffsetX([-HORIZONTAL_THRESHOLD, HORIZONTAL_THRESHOLD])
    .failOffsetY([-VERTICAL_TOLERANCE, VERTICAL_TOLERANCE])
    .runOnJS(true)
    .onEnd(({ translationX }, isCompleted) => {
      if (!isCompleted) return;
      if (translationX < 0) onSwipeLeft();
      else onSwipeRight();
    });
  return (
    <GestureDetector gesture={swipe}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({ area: { flex: 1 } });
