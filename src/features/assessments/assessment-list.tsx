import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { questionnaires, type Questionnaire } from '../../content/questionnaires';
import { getResultDate } from '../../domain/assessment-history';
import { formatQuestionnaireName } from '../../domain/assessment-labels';
import { getMaxScore } from '../../domain/assessment-scoring';
import { formatDateWithYear, formatRelativeDate } from '../../domain/dates';
import type { AssessmentResult } from '../../domain/records';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { PressableCard } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Thumbnail } from '../../ui/illustration';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { spacing } from '../../ui/tokens';
import { BandPill } from './band-pill';
import { getQuestionnaireIllustration } from './questionnaire-illustration';
import { useAssessmentHistory } from './use-assessment-history';

const THUMBNAIL_SIZE = 64;

function formatLatestScore(
  questionnaire: Questionnaire,
  result: AssessmentResult,
  currentDate: string,
): string {
  const date = formatRelativeDate(getResultDate(result), currentDate, formatDateWithYear);
  return `${date}: ${result.total} out of ${getMaxScore(questionnaire)}`;
}

function QuestionnaireCard({ questionnaire }: { questionnaire: Questionnaire }): ReactElement {
  const navigation = useNavigation();
  const { currentDate } = useStoreState();
  const latestResult = useAssessmentHistory(questionnaire).at(-1)?.result;
  const { id, topic, title, items, description } = questionnaire;
  const latestScore = latestResult && formatLatestScore(questionnaire, latestResult, currentDate);
  const detail = latestResult ? `${latestScore}, ${latestResult.band}` : description;
  return (
    <PressableCard
      label={`${formatQuestionnaireName(questionnaire)}. ${detail}`}
      onPress={() => navigation.navigate('Assessment', { questionnaireId: id })}
    >
      <Row>
        <Thumbnail name={getQuestionnaireIllustration(questionnaire)} size={THUMBNAIL_SIZE} />
        <TitledText
          fill
          titleVariant="title"
          title={topic}
          subtitle={`${title} · ${formatCount(items.length, 'question')}`}
        />
        <Icon icon={ChevronRight} color="textMuted" size={20} />
      </Row>
      {latestResult ? (
        <>
          <Divider />
          <Row wrap gap="sm" justify="space-between">
            <Text variant="label">{latestScore}</Text>
            <BandPill questionnaire={questionnaire} band={latestResult.band} />
          </Row>
        </>
      ) : (
        <Text variant="secondary">{description}</Text>
      )}
    </PressableCard>
  );
}

export function AssessmentList(): ReactElement {
  return (
    <>
      <Text variant="secondary" color="textMuted" style={styles.introduction}>
        Change is hard to see from the inside. A few questions now and then can help you spot it.
      </Text>
      {questionnaires.map((questionnaire) => (
        <QuestionnaireCard key={questionnaire.id} questionnaire={questionnaire} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({ introduction: { paddingHorizontal: spacing.xs } });
