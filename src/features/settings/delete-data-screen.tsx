import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function DeleteDataScreen(): ReactElement {
  return <Screen title="DeleteData">{null}</Screen>;
}
