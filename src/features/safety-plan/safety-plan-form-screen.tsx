import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function SafetyPlanFormScreen(): ReactElement {
  return <Screen title="SafetyPlanForm">{null}</Screen>;
}
