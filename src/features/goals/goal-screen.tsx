import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function GoalScreen(): ReactElement {
  return <Screen title="Goal">{null}</Screen>;
}
