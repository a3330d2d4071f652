import type { ReactElement } from 'react';

import type { Questionnaire } from '../../content/questionnaires';
import { Pill } from '../../ui/pill';

const FIRST_RAISED_BAND_INDEX = 2;

interface BandPillProps {
  questionnaire: Questionnaire;
  band: string;
}

/** The higher bands are amber. None is red, which is reserved for Get help. */
export function BandPill({ questionnaire, band }: BandPillProps): ReactElement {
  const bandIndex = questionnaire.bands.findIndex(({ label }) => label === band);
  return <Pill label={band} tint={bandIndex >= FIRST_RAISED_BAND_INDEX ? 'accent' : 'primary'} />;
}
