import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function SafetyPlanScreen(): ReactElement {
  return <Screen title="SafetyPlan">{null}</Screen>;
}
