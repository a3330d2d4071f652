import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { maxFontScale, typography, type ColorName } from './tokens';

export type TextVariant = keyof typeof typography;

interface TextProps extends NativeTextProps {
  ref?: Ref<NativeText>;
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
}

// At twice these sizes, one long word would be wider than a small phone.
const MAX_SCALE_BY_VARIANT: Partial<Record<TextVariant, number>> = {
  counter: maxFontScale.display,
  display: maxFontScale.display,
  title: maxFontScale.title,
  quote: maxFontScale.title,
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE_BY_VARIANT[variant] ?? maxFontScale.text}
      {...textProps}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align, flexShrink: 1 },
        style,
      ]}
    />
  );
}
