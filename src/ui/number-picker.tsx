import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { maxFontScale, radius, size, spacing } from './tokens';
import { Touchable } from './touchable';

interface NumberPickerProps {
  label: string;
  /** The options are the integers from 1 to `max`. */
  max: number;
  columnCount: number;
  value: number | undefined;
  getOptionLabel: (option: number) => string;
  onChange: (value: number) => void;
}

export function NumberPicker({
  label,
  max,
  columnCount,
  value,
  getOptionLabel,
  onChange,
}: NumberPickerProps): ReactElement {
  const styles = useStyles();
  const options = Array.from({ length: max }, (_, index) => index + 1);
  // Rounded down, so that rounding to pixels cannot wrap the last column.
  const width = `${Math.floor(1000 / columnCount) / 10}%` as const;
  return (
    <View role="radiogroup" aria-label={label} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option}
          role="radio"
          label={getOptionLabel(option)}
          aria-checked={option === value}
          onPress={() => onChange(option)}
          style={[styles.cell, { width }]}
        >
          <View style={[styles.circle, option === value && styles.selected]}>
            <Text
              variant="heading"
              color={option === value ? 'onPrimary' : 'text'}
              maxFontSizeMultiplier={maxFontScale.display}
            >
              {option}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.sm },
  cell: { minHeight: size.touchTarget, alignItems: 'center', justifyContent: 'center' },
  circle: {
    width: '92%',
    maxWidth: size.touchTarget,
    // Yoga derives the height from the width before it applies maxWidth.
    maxHeight: size.touchTarget,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
