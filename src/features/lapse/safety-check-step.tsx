import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import type { CrisisContact } from '../../content/crisis-regions';
import { safetyFacts } from '../../content/safety-facts';
import { useStoreState } from '../../store/store-context';
import { Button, ButtonRow } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { ContactButton } from '../crisis/contact-button';
import { EmergencyCard } from '../crisis/contact-cards';
import { groupContacts } from '../crisis/contact-groups';
import { EmergencyGuideCard } from '../crisis/emergency-guide-card';
import { useCrisisRegion } from '../crisis/use-crisis-region';
import { StepHeading } from './step-heading';
import { ToleranceNotice } from './tolerance-notice';

function SuicidalThoughtsCard({ listeningLine }: { listeningLine?: CrisisContact }): ReactElement {
  const { title, text } = safetyFacts.suicidalThoughts;
  return (
    <Card>
      <Column gap="xs">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text variant="secondary">{text}</Text>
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
  );
}

export function SafetyCheckStep({ onNext }: { onNext: () => void }): ReactElement {
  const navigation = useNavigation();
  const { deviceSettings } = useStoreState();
  const region = useCrisisRegion(deviceSettings.regionCode);
  const { emergency, regionWide } = groupContacts(region);
  const listeningLine = regionWide.find(({ kind }) => kind === 'listening');

  const footer = (
    <ButtonRow>
      <Button
        label="I need help"
        variant="dangerSecondary"
        grow={1}
        onPress={() => navigation.navigate('Crisis')}
      />
      <Button label="I’m safe" grow={1} onPress={onNext} />
    </ButtonRow>
  );

  return (
    <Screen exit="close" footer={footer}>
      <StepHeading
        stepNumber={1}
        title="Are you safe right now?"
        message="If you think you have taken too much, call now. Don’t wait for signs."
      />
      {emergency.map((contact) => (
        <EmergencyCard key={contact.number} contact={contact} />
      ))}
      {/* An unlisted region has no listening line, and its emergency number may not connect. */}
      {!listeningLine && region.note !== undefined && (
        <Notice tint="info" icon={Info} message={region.note} />
      )}
      <SuicidalThoughtsCard listeningLine={listeningLine} />
      <ToleranceNotice />
      <EmergencyGuideCard guide={safetyFacts.overdose} />
      <EmergencyGuideCard guide={safetyFacts.withdrawal} />
    </Screen>
  );
}
