import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function AssessmentResultScreen(): ReactElement {
  return <Screen title="AssessmentResult">{null}</Screen>;
}
