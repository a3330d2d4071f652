import type { ReactElement } from 'react';

import { PictureScreen } from '../../ui/screen/picture-screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import { CARE_FACTS, CREDITS, PRIVACY_FACTS } from './about-facts';
import { FactList } from './fact-list';

export function AboutScreen(): ReactElement {
  return (
    <PictureScreen illustration="sunrise_path">
      <Text role="heading" variant="display">
        Recovery Wellbeing
      </Text>
      <Text color="textMuted">
        Weekly sessions and quick tools for recovery, and for any hard time. They draw on Acceptance
        and Commitment Therapy.
      </Text>
      <SectionHeader title="Your privacy" />
      <FactList facts={PRIVACY_FACTS} />
      <SectionHeader title="Good to know" />
      <FactList facts={CARE_FACTS} />
      <SectionHeader title="Credits" />
      <FactList facts={CREDITS} />
    </PictureScreen>
  );
}
