import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SafetyContact } from '../../domain/safety-plan';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { ContactButton } from '../crisis/contact-button';

/** The button moves below the name when the two do not fit on one line. */
export function PlanContactRow({ contact }: { contact: SafetyContact }): ReactElement {
  const { name, number } = contact;
  return (
    <Row wrap gap="sm">
      <Text variant="heading" style={styles.name}>
        {name}
      </Text>
      <Column gap="sm" style={styles.action}>
        <ContactButton contact={{ label: name, method: 'call', number }} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  // The minimum width aligns the buttons of contacts with short names.
  name: { minWidth: 90 },
  action: { flexGrow: 1, maxWidth: '100%' },
});
