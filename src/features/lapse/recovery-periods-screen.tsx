import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function RecoveryPeriodsScreen(): ReactElement {
  return <Screen title="RecoveryPeriods">{null}</Screen>;
}
