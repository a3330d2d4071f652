import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ProgressReportScreen(): ReactElement {
  return <Screen title="ProgressReport">{null}</Screen>;
}
