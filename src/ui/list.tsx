import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { Switch, View } from 'react-native';

import { Card } from './card';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { createThemedStyles, useColors } from './theme';
import { colorsByScheme, size, spacing } from './tokens';
import { Touchable } from './touchable';

export function ListGroup({
  title,
  children,
}: {
  title?: string;
  children: ReactNode;
}): ReactElement {
  const styles = useStyles();
  return (
    <Column gap="sm">
      {title !== undefined && (
        <Text role="heading" variant="caption" color="textMuted" style={styles.groupTitle}>
          {title}
        </Text>
      )}
      <Card gap="none" style={styles.group}>
        {children}
      </Card>
    </Column>
  );
}

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

interface ListRowProps {
  icon: LucideIcon;
  label: string;
  value?: string;
  isDestructive?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  label,
  value,
  isDestructive,
  onPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="button"
      label={value === undefined ? label : `${label}, ${value}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon icon={icon} color={isDestructive ? 'danger' : 'primary'} />
      <Row fill wrap gap="none" justify="space-between" style={styles.rowText}>
        <Text color={isDestructive ? 'danger' : 'text'}>{label}</Text>
        {value !== undefined && (
          <Text variant="secondary" color="textMuted">
            {value}
          </Text>
        )}
      </Row>
      {!isDestructive && <Icon icon={ChevronRight} color="textMuted" size={20} />}
    </Touchable>
  );
}

interface SwitchRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({
  icon,
  label,
  description,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.row}>
      {icon && <Icon icon={icon} color="primary" />}
      <Column fill gap="none">
        <Text>{label}</Text>
        {description !== undefined && (
          <Text variant="secondary" color="textMuted">
            {description}
          </Text>
        )}
      </Column>
      <Switch
        // Switch does not translate aria-* props on the phone.
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: value }}
        value={value}
        onValueChange={onChange}
        hitSlop={spacing.md}
        thumbColor={colorsByScheme.light.surface}
        trackColor={{ false: colors.borderStrong, true: colors.primary }}
        ios_backgroundColor={colors.borderStrong}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  groupTitle: { paddingHorizontal: spacing.xs },
  group: { paddingVertical: spacing.xxs },
  divider: { height: 1, backgroundColor: colors.border },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: size.button,
    paddingVertical: spacing.md,
  },
  rowText: { columnGap: spacing.md },
}));
