import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { Pill } from '../../ui/pill';

interface BandPillProps {
  questionnaire: Questionnaire;
  band: string;
}

/** The middle band and those above it are amber. None is red, which is reserved for Get help. */
export function BandPill({ questionnaire, band }: BandPillProps): ReactElement {
  const bandIndex = questionnaire.bands.findIndex(({ label }) => label === band);
  const isRaised = bandIndex >= Math.floor(questionnaire.bands.length / 2);
  return <Pill label={band} tint={isRaised ? 'accent' : 'primary'} />;
}
