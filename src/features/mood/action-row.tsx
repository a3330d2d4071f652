import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '../../ui/icon';
import { Text } from '../../ui/text';
import { useColors } from '../../ui/theme';
import { radius, size, spacing, tints, type Tint } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ActionRowProps {
  icon: LucideIcon;
  label: string;
  tint: Tint;
  onPress: () => void;
}

/** A tinted link inside the mood card. */
export function ActionRow({ icon, label, tint, onPress }: ActionRowProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tints[tint];
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      style={[styles.row, { backgroundColor: colors[background] }]}
    >
      <Icon icon={icon} color={foreground} size={20} />
      <Text variant="label" color={foreground} style={styles.label}>
        {label}
      </Text>
      <Icon icon={ChevronRight} color={foreground} size={size.smallIcon} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
  },
  label: { flex: 1 },
});
