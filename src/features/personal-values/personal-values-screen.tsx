import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function PersonalValuesScreen(): ReactElement {
  return <Screen title="PersonalValues">{null}</Screen>;
}
