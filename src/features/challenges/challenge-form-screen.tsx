import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ChallengeFormScreen(): ReactElement {
  return <Screen title="ChallengeForm">{null}</Screen>;
}
