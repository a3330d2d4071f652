import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { getQuestionnaire, type Questionnaire } from '../../content/questionnaires';
import { findRecentResult } from '../../domain/assessment-history';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { useContentStyle } from '../../ui/screen/content-style';
import { ScreenFrame } from '../../ui/screen/screen-frame';
import { ScreenHeader } from '../../ui/screen/screen-header';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import type { StackScreenProps } from '../shared/routes';
import { HistoryRow } from './history-row';
import { QuestionnaireOverview, RecallNotice } from './questionnaire-overview';
import { ScoreChart } from './score-chart';
import { useAssessmentHistory } from './use-assessment-history';

function Attribution({ questionnaire }: { questionnaire: Questionnaire }): ReactElement {
  return (
    <Column gap="xs" style={styles.attribution}>
      <Text role="heading" variant="label" color="textMuted">
        About the {questionnaire.title}
      </Text>
      <Text variant="secondary" color="textMuted">
        {questionnaire.attribution}
      </Text>
      <Text variant="secondary" color="textMuted">
        {questionnaire.citation}
      </Text>
    </Column>
  );
}

export function AssessmentScreen({
  navigation,
  route,
}: StackScreenProps<'Assessment'>): ReactElement {
  const contentStyle = useContentStyle(true);
  const { assessmentResults, currentDate } = useStoreState();
  const { questionnaireId } = route.params;
  const questionnaire = getQuestionnaire(questionnaireId);
  const history = useAssessmentHistory(questionnaire);
  const hasResults = history.length > 0;
  const recentResult = findRecentResult(questionnaire, assessmentResults, currentDate);

  const listHeader = (
    <Column>
      {recentResult && (
        <RecallNotice recallDays={questionnaire.recallDays} recentResult={recentResult} />
      )}
      <QuestionnaireOverview questionnaire={questionnaire} isFirstUse={!hasResults} />
      {hasResults && <ScoreChart questionnaire={questionnaire} history={history} />}
      {hasResults && <SectionHeader title="Your results" />}
    </Column>
  );

  const startButton = (
    <Button
      label={hasResults ? 'Take it again' : 'Start'}
      variant={recentResult ? 'secondary' : 'primary'}
      onPress={() => navigation.navigate('Questionnaire', { questionnaireId })}
    />
  );

  return (
    <ScreenFrame footer={startButton}>
      <ScreenHeader title={questionnaire.topic} />
      <FlatList
        data={history.toReversed()}
        keyExtractor={({ result }) => result.id}
        renderItem={({ item }) => <HistoryRow questionnaire={questionnaire} item={item} />}
        ListHeaderComponent={listHeader}
        ListFooterComponent={<Attribution questionnaire={questionnaire} />}
        contentContainerStyle={contentStyle}
        tabIndex={0}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  attribution: { paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
