import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Info from 'lucide-react-native/icons/info';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { safetyFacts } from '../../content/safety-facts';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { size } from '../../ui/tokens';
import { UnreadableDataNotice } from '../backup/unreadable-data-notice';
import { FactList } from '../settings/fact-list';
import {
  ModeField,
  NicknameField,
  ReminderTimeField,
  StartDateField,
  WeekField,
} from '../settings/profile-fields';
import type { ProfileFormValues } from '../settings/use-profile-form';
import { ReminderPreview } from './reminder-preview';
import type { StepId } from './steps';

const EMERGENCY_FACT = {
  icon: LifeBuoy,
  title: 'Not an emergency service',
  text: 'Nobody sees what you enter here. If you need someone now, tap Get help. It’s at the top of every screen.',
};

function Footnote({ icon, text }: { icon: LucideIcon; text: string }): ReactElement {
  return (
    <Row gap="sm">
      <Icon icon={icon} color="textMuted" size={size.smallIcon} />
      <Text variant="secondary" color="textMuted">
        {text}
      </Text>
    </Row>
  );
}

function WelcomeContent(): ReactElement {
  const navigation = useNavigation();
  return (
    <Column gap="xxs">
      <Footnote icon={Info} text="This app is not an emergency service." />
      <TextButton
        label="Restore from a file"
        icon={ArchiveRestore}
        style={styles.restoreButton}
        onPress={() => navigation.navigate('ImportBackup')}
      />
    </Column>
  );
}

function WithdrawalWarning(): ReactElement {
  const { title, text } = safetyFacts.withdrawalWarning;
  return (
    <Card tint="accent" gap="sm">
      <Row gap="sm">
        <Icon icon={TriangleAlert} color="onAccentMuted" />
        <Text role="heading" variant="heading" color="onAccentMuted">
          {title}
        </Text>
      </Row>
      <Text variant="secondary">{text}</Text>
    </Card>
  );
}

interface StepContentProps {
  stepId: StepId;
  control: Control<ProfileFormValues>;
  reminderTime: string;
  onReminderTimeChange: (time: string) => void;
  onSubmit: () => void;
}

/** What a step shows below its title and message. */
export function StepContent({
  stepId,
  control,
  reminderTime,
  onReminderTimeChange,
  onSubmit,
}: StepContentProps): ReactElement {
  switch (stepId) {
    case 'welcome':
      // An unreadable profile restarts onboarding, which would suggest that all data was lost.
      return (
        <>
          <UnreadableDataNotice />
          <WelcomeContent />
        </>
      );
    case 'tools':
      return <Footnote icon={WifiOff} text="It all works with no signal or data." />;
    case 'privacy':
      return <Footnote icon={Lock} text="You can lock the app in Settings." />;
    case 'safety':
      return (
        <>
          <WithdrawalWarning />
          <FactList facts={[EMERGENCY_FACT]} />
        </>
      );
    case 'nickname':
      return <NicknameField control={control} onSubmit={onSubmit} />;
    case 'startDate':
      return <StartDateField control={control} />;
    case 'mode':
      return <ModeField control={control} />;
    case 'week':
      return <WeekField control={control} />;
    case 'reminder':
      return (
        <>
          <ReminderTimeField value={reminderTime} onChange={onReminderTimeChange} />
          <ReminderPreview />
        </>
      );
  }
}

const styles = StyleSheet.create({ restoreButton: { alignSelf: 'flex-start' } });
