import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Illustration, type IllustrationName } from './illustration';
import { Column } from './layout';
import { Text } from './text';
import { radius, spacing } from './tokens';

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
  return (
    <Column gap="xl" align="center" style={styles.container}>
      <Illustration name={illustration} style={styles.picture} />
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
  container: { paddingTop: spacing.xxl, paddingBottom: spacing.lg },
  // Yoga derives the height from the width before it applies maxWidth, so maxHeight is needed too.
  picture: {
    width: '58%',
    maxWidth: 208,
    maxHeight: 208,
    aspectRatio: 1,
    borderRadius: radius.full,
  },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
