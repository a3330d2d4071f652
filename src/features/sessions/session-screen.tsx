import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function SessionScreen(): ReactElement {
  return <Screen title="Session">{null}</Screen>;
}
