import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { formatNumber, pluralizeNoun } from '../../domain/text';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/touchable';

export function RecoveryCounter({ dayCount }: { dayCount: number }): ReactElement {
  const navigation = useNavigation();
  const isFirstDay = dayCount === 0;
  const value = isFirstDay ? 'Today' : formatNumber(dayCount);
  const caption = isFirstDay
    ? 'is where it starts'
    : `${pluralizeNoun(dayCount, 'day')} in recovery`;
  return (
    <Touchable
      role="button"
      label={`${value} ${caption}`}
      accessibilityHint="Opens your days in recovery"
      onPress={() => navigation.navigate('RecoveryPeriods')}
      style={styles.counter}
    >
      <Text variant="counter">{value}</Text>
      <Text variant="label">{caption}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  counter: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
