import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { feelingTags } from '../../content/feeling-tags';
import { toggleItem } from '../../domain/collections';
import { MAX_MOOD_TAG_COUNT } from '../../domain/records';
import { Chip } from '../../ui/chip';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/use-announcement';

const LABEL = 'What are you feeling?';

interface TagPickerProps {
  value: string[];
  onChange: (tags: string[]) => void;
}

export function TagPicker({ value, onChange }: TagPickerProps): ReactElement {
  // A restored entry can hold a tag that this release does not list.
  const options = [...new Set([...feelingTags, ...value])];
  const isFull = value.length >= MAX_MOOD_TAG_COUNT;
  const countText = value.length > 0 ? `${value.length} of ${MAX_MOOD_TAG_COUNT}` : undefined;
  useAnnouncement(countText);

  return (
    <Column>
      <Row wrap gap="none" align="baseline" justify="space-between" style={styles.header}>
        <Text variant="heading">{LABEL}</Text>
        <Text variant="secondary" color="textMuted">
          {countText ?? `Up to ${MAX_MOOD_TAG_COUNT}`}
        </Text>
      </Row>
      <Row role="group" aria-label={LABEL} wrap gap="sm">
        {options.map((tag) => (
          <Chip
            key={tag}
            role="checkbox"
            label={tag}
            isSelected={value.includes(tag)}
            isDisabled={isFull && !value.includes(tag)}
            onPress={() => onChange(toggleItem(value, tag))}
          />
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ header: { columnGap: spacing.md } });
