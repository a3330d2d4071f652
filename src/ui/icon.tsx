import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useColors } from './theme';
import { radius, size as sizes, tints, type ColorName, type Tint } from './tokens';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** Decorative: the control or text beside it carries the accessible name. */
export function Icon({
  icon: Glyph,
  color = 'text',
  size = sizes.icon,
  isFilled,
}: IconProps): ReactElement {
  const colors = useColors();
  return (
    <View aria-hidden>
      <Glyph color={colors[color]} fill={isFilled ? colors[color] : 'none'} size={size} />
    </View>
  );
}

export function IconTile({
  icon,
  tint = 'primary',
}: {
  icon: LucideIcon;
  tint?: Tint;
}): ReactElement {
  const colors = useColors();
  return (
    <View
      style={{
        width: sizes.minTouchTarget,
        height: sizes.minTouchTarget,
        borderRadius: radius.sm,
        alignItems: 'center',
        justifyContent: 'center',
        backgroundColor: colors[tints[tint].background],
      }}
    >
      <Icon icon={icon} color={tints[tint].foreground} />
    </View>
  );
}
