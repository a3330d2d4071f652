import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ExportBackupScreen(): ReactElement {
  return <Screen title="ExportBackup">{null}</Screen>;
}
