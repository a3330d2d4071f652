import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function AboutScreen(): ReactElement {
  return <Screen title="About">{null}</Screen>;
}
