import type { ReactElement } from 'react';

import { safetyFacts } from '../../content/safety-facts';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { ContactButton } from '../crisis/contact-button';
import { EmergencyCard } from '../crisis/contact-cards';
import { groupContacts } from '../crisis/contact-groups';
import { useCrisisRegion } from '../crisis/use-crisis-region';
import { CollapsibleGuideCard } from './collapsible-guide-card';
import { StepHeading } from './step-heading';
import { ToleranceNotice } from './tolerance-notice';

export function SafetyCheckStep({ onNext }: { onNext: () => void }): ReactElement {
  const { deviceSettings } = useStoreState();
  const { emergency, regionWide } = groupContacts(useCrisisRegion(deviceSettings.regionCode));
  const listeningLine = regionWide.find(({ kind }) => kind === 'listening');

  return (
    <Screen exit="close" footer={<Button label="I’m safe for now" onPress={onNext} />}>
      <StepHeading
        stepNumber={1}
        title="Are you safe right now?"
        message="That comes first. Know these four risks."
      />
      {emergency.map((contact) => (
        <EmergencyCard key={contact.number} contact={contact} />
      ))}
      <CollapsibleGuideCard guide={safetyFacts.overdose} />
      <Card>
        <Column gap="xs">
          <Text role="heading" variant="heading">
            {safetyFacts.suicidalThoughts.title}
          </Text>
          <Text variant="secondary">{safetyFacts.suicidalThoughts.text}</Text>
        </Column>
        {listeningLine && (
          <Column gap="sm">
            <Text variant="label" color="textMuted">
              {listeningLine.label} · {listeningLine.hours}
            </Text>
            <ContactButton contact={listeningLine} />
          </Column>
        )}
      </Card>
      <ToleranceNotice />
      <CollapsibleGuideCard guide={safetyFacts.withdrawal} />
    </Screen>
  );
}
