import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing, tints, type Tint } from './tokens';

interface PillProps {
  label: string;
  tint?: Tint;
  icon?: LucideIcon;
}

/** A short status that cannot be pressed. */
export function Pill({ label, tint = 'primary', icon }: PillProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tints[tint];
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={14} />}
      <Text variant="caption" color={foreground}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.md,
  },
});
