import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function AssessmentScreen(): ReactElement {
  return <Screen title="Assessment">{null}</Screen>;
}
