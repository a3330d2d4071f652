import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function StartDateFormScreen(): ReactElement {
  return <Screen title="StartDateForm">{null}</Screen>;
}
