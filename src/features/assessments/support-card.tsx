import { useNavigation } from '@react-navigation/native';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PRIVACY_MESSAGE } from './assessment-text';

export const SUPPORT_TEXT = {
  selfHarm: {
    title: 'Thank you for being honest',
    message: `Thoughts like these are heavy to carry alone. ${PRIVACY_MESSAGE} So please talk to someone today.`,
  },
  worseScore: {
    title: 'Go gently with yourself',
    message:
      'Scores go up as well as down. A higher one isn’t your fault, and it doesn’t undo the work you’ve done.',
  },
};

export function SupportCard({ reason }: { reason: keyof typeof SUPPORT_TEXT }): ReactElement {
  const navigation = useNavigation();
  const { title, message } = SUPPORT_TEXT[reason];
  return (
    <Card tint="primary">
      <Column gap="xs">
        <Text role="heading" variant="title" color="onPrimaryMuted">
          {title}
        </Text>
        <Text color="onPrimaryMuted">{message}</Text>
      </Column>
      <Button
        label="Talk to someone"
        icon={Phone}
        isCompact
        onPress={() => navigation.navigate('Crisis')}
      />
    </Card>
  );
}
