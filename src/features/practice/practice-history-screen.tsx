import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function PracticeHistoryScreen(): ReactElement {
  return <Screen title="PracticeHistory">{null}</Screen>;
}
