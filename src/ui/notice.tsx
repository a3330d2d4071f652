import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextButton } from './button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, spacing, tints, type Tint } from './tokens';

interface NoticeProps {
  tint?: Tint;
  icon?: LucideIcon;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A tinted explanation, placed next to its cause. */
export function Notice({
  tint = 'accent',
  icon,
  title,
  message,
  action,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = tints[tint];
  return (
    <Row align="flex-start" style={[styles.notice, { backgroundColor: colors[background] }]}>
      {icon && <Icon icon={icon} color={foreground} size={20} />}
      <Column fill gap="xs">
        {title !== undefined && (
          <Text variant="heading" color={foreground}>
            {title}
          </Text>
        )}
        <Text variant="secondary" color={foreground}>
          {message}
        </Text>
        {action && <TextButton {...action} color={foreground} isUnderlined style={styles.action} />}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg, borderRadius: radius.md },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    marginTop: -spacing.sm,
    marginBottom: -spacing.md,
  },
});
