import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { cardShadow, maxFontScale, radius, size, spacing } from './tokens';
import { Touchable } from './touchable';

interface SegmentedControlProps<T extends string> {
  segments: readonly { value: T; label: string }[];
  value: T;
  onChange: (value: T) => void;
}

export function SegmentedControl<T extends string>({
  segments,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="tab"
            label={segment.label}
            aria-selected={isSelected}
            onPress={() => onChange(segment.value)}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text
              variant={segments.length > 3 ? 'caption' : 'label'}
              color={isSelected ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={maxFontScale.bar}
            >
              {segment.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    minHeight: size.touchTarget - 2 * spacing.xs,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  selected: { backgroundColor: colors.surfaceRaised, boxShadow: cardShadow },
}));
