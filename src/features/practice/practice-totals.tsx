import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { PracticeLog } from '../../domain/records';
import { formatNumber, pluralizeNoun } from '../../domain/text';
import { PictureCard } from '../../ui/card';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function Total({ count, label }: { count: number; label: string }): ReactElement {
  return (
    <Column accessible gap="none" style={styles.total}>
      <Text variant="display">{formatNumber(count)}</Text>
      <Text variant="secondary" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}

export function PracticeTotals({ logs }: { logs: readonly PracticeLog[] }): ReactElement {
  const skillCount = logs.filter(({ kind }) => kind === 'skill').length;
  const exerciseCount = logs.length - skillCount;
  return (
    <PictureCard illustration="harbour" pictureHeight={156}>
      <Row wrap>
        <Total count={skillCount} label={`${pluralizeNoun(skillCount, 'skill')} practised`} />
        <Total count={exerciseCount} label={`${pluralizeNoun(exerciseCount, 'exercise')} heard`} />
      </Row>
    </PictureCard>
  );
}

const styles = StyleSheet.create({ total: { flexGrow: 1, maxWidth: '100%' } });
