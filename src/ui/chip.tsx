import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { radius, size, spacing } from './tokens';
import { Touchable } from './touchable';

interface ChipProps {
  label: string;
  role: 'checkbox' | 'radio';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Chip({ label, role, isSelected, isDisabled, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={label}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selected, isDisabled && styles.disabled]}
    >
      {isSelected && <Icon icon={Check} color="onPrimary" size={14} />}
      <Text variant="label" color={isSelected ? 'onPrimary' : 'text'}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    maxWidth: '100%',
    minHeight: size.minTouchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceMuted,
  },
  // The check mark takes the place of padding, so that selecting a chip moves no other chip.
  selected: { paddingHorizontal: spacing.sm, backgroundColor: colors.primary },
  disabled: { opacity: 0.5 },
}));
