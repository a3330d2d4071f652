import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function ExerciseScreen(): ReactElement {
  return <Screen title="Exercise">{null}</Screen>;
}
