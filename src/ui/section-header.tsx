import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from './layout';
import { Text } from './text';
import { size, spacing } from './tokens';

interface SectionHeaderProps {
  title: string;
  detail?: string;
  /** An action after the title. */
  children?: ReactNode;
}

export function SectionHeader({ title, detail, children }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap gap="none" justify="space-between" style={styles.header}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="secondary" color="textMuted">
          {detail}
        </Text>
      )}
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: size.minTouchTarget,
    marginBottom: -spacing.xs,
    columnGap: spacing.md,
    alignContent: 'center',
  },
});
