import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function LapseScreen(): ReactElement {
  return <Screen title="Lapse">{null}</Screen>;
}
