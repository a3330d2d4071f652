import type { ReactElement } from 'react';
import { StyleSheet, View, type FlexStyle, type ViewProps } from 'react-native';

import { spacing, type Spacing } from './tokens';

interface LayoutProps extends ViewProps {
  gap?: Spacing;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the remaining space of the parent. */
  fill?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  fill,
  style,
  ...viewProps
}: LayoutProps): ReactElement {
  const layoutStyle = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return (
    <View {...viewProps} style={StyleSheet.flatten([layoutStyle, fill && styles.fill, style])} />
  );
}

export function Row({
  align = 'center',
  wrap,
  style,
  ...layoutProps
}: LayoutProps & { wrap?: boolean }): ReactElement {
  return <Column {...layoutProps} align={align} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
