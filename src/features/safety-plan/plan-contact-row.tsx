import type { ReactElement } from 'react';

import type { SafetyContact } from '../../domain/safety-plan';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ContactButton } from '../crisis/contact-button';

export function PlanContactRow({ contact }: { contact: SafetyContact }): ReactElement {
  const { name, number } = contact;
  return (
    <Column gap="xs">
      <Text variant="label">{name}</Text>
      <ContactButton contact={{ label: name, method: 'call', number }} />
    </Column>
  );
}
