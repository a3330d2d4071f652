import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function PastChallengesScreen(): ReactElement {
  return <Screen title="PastChallenges">{null}</Screen>;
}
