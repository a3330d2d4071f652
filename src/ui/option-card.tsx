import type { ReactElement } from 'react';

import { Column } from './layout';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { TickCircle } from './tick-circle';
import { radius, spacing } from './tokens';
import { Touchable } from './touchable';

interface OptionCardProps {
  label: string;
  description?: string;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function OptionCard({
  label,
  description,
  role = 'radio',
  isSelected,
  isDisabled,
  onPress,
}: OptionCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      label={description === undefined ? label : `${label}. ${description}`}
      aria-checked={isSelected}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Column fill gap="xxs">
        <Text variant="heading" color={isDisabled ? 'textMuted' : 'text'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <TickCircle
        isChecked={isSelected}
        size={26}
        appearance={isDisabled ? 'disabled' : 'default'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.lg - spacing.xxs,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primaryMuted },
}));
