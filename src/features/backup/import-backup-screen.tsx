import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ImportBackupScreen(): ReactElement {
  return <Screen title="ImportBackup">{null}</Screen>;
}
