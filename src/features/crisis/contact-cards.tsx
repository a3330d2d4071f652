import type { ReactElement } from 'react';

import type { CrisisContact } from '../../content/crisis-regions';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { TitledText } from '../../ui/titled-text';
import { ContactButton } from './contact-button';

function describePurpose({ kind, method }: CrisisContact): string {
  if (kind === 'urgent_advice') return 'Urgent health advice';
  if (kind === 'substance_advice') return 'Alcohol or drug advice';
  return method === 'text' ? 'If talking feels too hard' : 'Someone to listen';
}

export function EmergencyCard({ contact }: { contact: CrisisContact }): ReactElement {
  return (
    <Card tint="danger">
      <Text variant="heading" color="onDangerMuted">
        If you or someone else is in danger, call emergency services now.
      </Text>
      <ContactButton contact={contact} isEmergency />
    </Card>
  );
}

export function HelplineCard({ contact }: { contact: CrisisContact }): ReactElement {
  const details = [describePurpose(contact), contact.hours, contact.area].filter(Boolean);
  return (
    <Card>
      <TitledText isHeading title={contact.label} subtitle={details.join(' · ')} />
      <ContactButton contact={contact} />
    </Card>
  );
}
