import type { ReactElement } from 'react';

import { TabScreen } from '../../ui/screen/screen';

// UNBUILT
export function SessionsScreen(): ReactElement {
  return <TabScreen title="Sessions">{null}</TabScreen>;
}
