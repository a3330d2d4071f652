import type { ReactElement } from 'react';

import { Screen } from '../../ui/screen/screen';

// UNBUILT
export function OnboardingScreen(): ReactElement {
  return <Screen title="Onboarding">{null}</Screen>;
}
