import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function MoodInsightsScreen(): ReactElement {
  return <Screen title="MoodInsights">{null}</Screen>;
}
