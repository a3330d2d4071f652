import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { radius, size, spacing, tints, type ColorName } from './tokens';
import { Touchable } from './touchable';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: tints.primary,
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerSecondary: tints.danger,
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** Replaces `label` for screen readers when several buttons share a label. */
  accessibleName?: string;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: LucideIcon;
  isCompact?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** The share of the spare width inside a `ButtonRow`. */
  grow?: number;
}

export function Button({
  label,
  onPress,
  accessibleName = label,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  grow,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = isDisabled ? tints.neutral : VARIANT_COLORS[variant];
  return (
    <Touchable
      role="button"
      label={accessibleName}
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        isCompact && styles.compact,
        { backgroundColor: colors[background], flexGrow: grow },
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={20} />}
      <Text variant="heading" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side; they stack when large text no longer fits. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <Row wrap align="stretch">
      {children}
    </Row>
  );
}

interface TextButtonProps extends Pick<
  ButtonProps,
  'label' | 'onPress' | 'accessibleName' | 'icon'
> {
  color?: ColorName;
  isUnderlined?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  accessibleName = label,
  icon,
  color = 'primary',
  isUnderlined,
  style,
}: TextButtonProps): ReactElement {
  return (
    <Touchable
      role="button"
      label={accessibleName}
      onPress={onPress}
      style={[styles.textButton, style]}
    >
      {icon && <Icon icon={icon} color={color} size={size.smallIcon} />}
      <Text variant="label" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radius.sheet,
  },
  compact: { minHeight: size.touchTarget },
  textButton: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minWidth: size.minTouchTarget,
    minHeight: size.minTouchTarget,
  },
  underlined: { textDecorationLine: 'underline' },
});
