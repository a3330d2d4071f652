import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function NicknameFormScreen(): ReactElement {
  return <Screen title="NicknameForm">{null}</Screen>;
}
