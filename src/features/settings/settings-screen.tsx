import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
