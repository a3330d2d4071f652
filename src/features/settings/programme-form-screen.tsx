import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ProgrammeFormScreen(): ReactElement {
  return <Screen title="ProgrammeForm">{null}</Screen>;
}
