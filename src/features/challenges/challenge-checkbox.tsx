import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TickCircle } from '../../ui/tick-circle';
import { size, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

interface ChallengeCheckboxProps {
  title: string;
  caption: string;
  circleSize: number;
  isChecked: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

/** A whole row that acts as one checkbox. */
export function ChallengeCheckbox({
  title,
  caption,
  circleSize,
  isChecked,
  isDisabled,
  onPress,
}: ChallengeCheckboxProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      label={`${title}. ${caption}`}
      aria-checked={isChecked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      <Column fill gap="xs">
        <Text variant="caption" color="textMuted">
          {caption}
        </Text>
        <Text variant="heading" color={isDisabled ? 'textMuted' : 'text'}>
          {title}
        </Text>
      </Column>
      <TickCircle
        isChecked={isChecked}
        size={circleSize}
        appearance={isDisabled ? 'disabled' : 'highlighted'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: size.touchTarget },
});
