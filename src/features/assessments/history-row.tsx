import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Questionnaire } from '../../content/questionnaires';
import { getResultDate, type AssessmentHistoryItem } from '../../domain/assessment-history';
import { getMaxScore } from '../../domain/assessment-scoring';
import { formatDateWithYear, formatRelativeDate } from '../../domain/dates';
import { useStoreState } from '../../store/store-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { BandPill } from './band-pill';

interface HistoryRowProps {
  questionnaire: Questionnaire;
  item: AssessmentHistoryItem;
}

export function HistoryRow({ questionnaire, item }: HistoryRowProps): ReactElement {
  const navigation = useNavigation();
  const { currentDate } = useStoreState();
  const { result, isEarlyRepeat } = item;
  const date = formatRelativeDate(getResultDate(result), currentDate, formatDateWithYear);
  const score = `${result.total} out of ${getMaxScore(questionnaire)}`;
  const flag = isEarlyRepeat ? `Repeated within ${questionnaire.recallDays} days` : undefined;
  return (
    <PressableCard
      label={[date, score, result.band, flag].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('AssessmentResult', { resultId: result.id })}
    >
      <Row gap="sm">
        <Row fill wrap gap="sm" justify="space-between">
          <Column gap="xs" style={styles.text}>
            <TitledText title={score} subtitle={date} />
            {flag !== undefined && (
              <Text variant="caption" color="info">
                {flag}
              </Text>
            )}
          </Column>
          <BandPill questionnaire={questionnaire} band={result.band} />
        </Row>
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Row>
    </PressableCard>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
