import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function SkillScreen(): ReactElement {
  return <Screen title="Skill">{null}</Screen>;
}
