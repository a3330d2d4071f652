import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function QuestionnaireScreen(): ReactElement {
  return <Screen title="Questionnaire">{null}</Screen>;
}
