import type { LucideIcon } from 'lucide-react-native';
import Equal from 'lucide-react-native/icons/equal';
import EqualApproximately from 'lucide-react-native/icons/equal-approximately';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import {
  getResultDate,
  type AssessmentHistoryItem,
  type ScoreComparison,
} from '../../domain/assessment-history';
import { findBand, getMaxScore } from '../../domain/assessment-scoring';
import { formatLongDate } from '../../domain/dates';
import { useStoreState } from '../../store/store-context';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { describeComparison } from './assessment-text';
import { BandPill } from './band-pill';

function getComparisonIcon({ difference, change }: ScoreComparison): LucideIcon {
  if (difference === 0) return Equal;
  if (change === 'similar') return EqualApproximately;
  return difference < 0 ? TrendingDown : TrendingUp;
}

interface ComparisonRowProps {
  comparison: ScoreComparison;
  baseline: string;
  /** The row above already has the same explanation. */
  isDetailHidden?: boolean;
}

function ComparisonRow({ comparison, baseline, isDetailHidden }: ComparisonRowProps): ReactElement {
  const { title, detail } = describeComparison(comparison, baseline);
  const color = comparison.change === 'better' ? 'primary' : 'textMuted';
  return (
    <Row align="flex-start">
      <Icon icon={getComparisonIcon(comparison)} color={color} size={20} />
      <TitledText
        fill
        titleVariant="label"
        title={title}
        subtitle={isDetailHidden ? undefined : detail}
      />
    </Row>
  );
}

interface ScoreCardProps {
  questionnaire: Questionnaire;
  item: AssessmentHistoryItem;
}

export function ScoreCard({ questionnaire, item }: ScoreCardProps): ReactElement {
  const { currentDate } = useStoreState();
  const { result, isEarlyRepeat, previousComparison, firstComparison } = item;
  const date = getResultDate(result);
  const dateText = date === currentDate ? 'today' : `on ${formatLongDate(date, currentDate)}`;
  const maxScore = getMaxScore(questionnaire);
  const band = findBand(questionnaire.bands, result.total);
  return (
    <Card>
      <Column gap="xxs">
        <Text role="heading" variant="caption" color="textMuted">
          Your {questionnaire.title} score {dateText}
        </Text>
        <Row wrap gap="sm" align="baseline" justify="space-between">
          <Row accessible gap="sm" align="baseline">
            <Text variant="counter">{result.total}</Text>
            <Text color="textMuted">out of {maxScore}</Text>
          </Row>
          <BandPill questionnaire={questionnaire} band={result.band} />
        </Row>
        {band && <Text>{band.meaning}</Text>}
      </Column>
      <Text variant="secondary" color="textMuted">
        This is a guide, not a diagnosis.
      </Text>
      {previousComparison && (
        <>
          <Divider />
          <ComparisonRow comparison={previousComparison} baseline="last time" />
        </>
      )}
      {firstComparison && (
        <ComparisonRow
          comparison={firstComparison}
          baseline="your first score"
          isDetailHidden={
            previousComparison?.difference !== 0 &&
            firstComparison.change === previousComparison?.change
          }
        />
      )}
      {isEarlyRepeat && (
        <Text variant="secondary" color="textMuted">
          This came less than {questionnaire.recallDays} days after the last one, so both cover some
          of the same days.
        </Text>
      )}
    </Card>
  );
}
