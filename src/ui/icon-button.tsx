import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { useColors } from './theme';
import { radius, size, type ColorName } from './tokens';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  color?: ColorName;
  background?: ColorName;
  isDisabled?: boolean;
  isRepeatable?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'text',
  background,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="button"
      label={label}
      onPress={onPress}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      hitSlop={(size.touchTarget - size.minTouchTarget) / 2}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.minTouchTarget,
    height: size.minTouchTarget,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: { opacity: 0.3 },
});
