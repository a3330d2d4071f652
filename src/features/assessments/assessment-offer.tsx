import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { questionnaires } from '../../content/questionnaires';
import { findDueQuestionnaire } from '../../domain/assessment-history';
import { formatQuestionnaireName } from '../../domain/assessment-labels';
import { dismissAssessmentOffer } from '../../store/actions/assessments';
import { useStore, useStoreState } from '../../store/store-context';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Thumbnail } from '../../ui/illustration';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';
import { useSaveHandler } from '../shared/use-save-handler';
import { formatQuestionnaireLength } from './assessment-text';
import { getQuestionnaireIllustration } from './questionnaire-illustration';

const THUMBNAIL_SIZE = 64;

export function AssessmentOffer(): ReactElement | null {
  const navigation = useNavigation();
  const isNarrow = useIsNarrowLayout();
  const store = useStore();
  const { profile, assessmentResults, currentDate } = useStoreState();
  const dismissOffer = useSaveHandler((id: string) => dismissAssessmentOffer(store, id));
  const records = { profile, assessmentResults };
  const questionnaire = findDueQuestionnaire(questionnaires, records, currentDate);
  if (!questionnaire) return null;

  const name = formatQuestionnaireName(questionnaire);
  return (
    <Card>
      <Row>
        {!isNarrow && (
          <Thumbnail name={getQuestionnaireIllustration(questionnaire)} size={THUMBNAIL_SIZE} />
        )}
        <Column fill gap="xxs">
          <Text variant="caption" color="textMuted">
            {name}
          </Text>
          <TitledText
            isHeading
            title="How have things been?"
            subtitle={formatQuestionnaireLength(questionnaire)}
          />
        </Column>
      </Row>
      <ButtonRow>
        <Button
          label="Not now"
          accessibleName={`Not now, ${name}`}
          variant="secondary"
          isCompact
          grow={1}
          onPress={() => dismissOffer(questionnaire.id)}
        />
        <Button
          label="Take a look"
          accessibleName={`Take a look, ${name}`}
          isCompact
          grow={1}
          onPress={() => navigation.navigate('Assessment', { questionnaireId: questionnaire.id })}
        />
      </ButtonRow>
    </Card>
  );
}
