import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function GoalFormScreen(): ReactElement {
  return <Screen title="GoalForm">{null}</Screen>;
}
