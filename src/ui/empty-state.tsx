import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Illustration, type IllustrationName } from './illustration';
import { Column } from './layout';
import { Text } from './text';
import { radius, spacing } from './tokens';

const SHORT_WINDOW_HEIGHT = 700;

interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message: string;
  /** The action. */
  children?: ReactNode;
}

export function EmptyState({
  illustration,
  title,
  message,
  children,
}: EmptyStateProps): ReactElement {
  // A short window gets a small picture, so that the action stays in view.
  const isShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const diameter = isShort ? 104 : 208;
  return (
    <Column
      gap={isShort ? 'md' : 'xl'}
      align="center"
      style={{ paddingTop: isShort ? 0 : spacing.xxl, paddingBottom: spacing.lg }}
    >
      <Illustration
        name={illustration}
        style={{ width: diameter, height: diameter, borderRadius: radius.full }}
      />
      <Column gap="sm" style={styles.text}>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
