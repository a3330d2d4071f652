import type { Questionnaire } from '../../content/questionnaires';
import type { IllustrationName } from '../../ui/illustration';

// Each picture is that of the programme week on the same topic.
const ILLUSTRATION_BY_ID: Record<string, IllustrationName> = {
  phq9: 'rainbow_lake',
  gad7: 'lighthouse',
  k6: 'meadow',
};

export function getQuestionnaireIllustration({ id }: Questionnaire): IllustrationName {
  return ILLUSTRATION_BY_ID[id] ?? 'sunrise_path';
}
