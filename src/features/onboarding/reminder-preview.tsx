import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { REMINDER_TEXT } from '../../store/actions/reminder';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

/** The notification as the phone's lock screen will word it. */
export function ReminderPreview(): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile icon={Bell} tint="accent" />
        <Column fill gap="xxs">
          <Text variant="label">{REMINDER_TEXT.title}</Text>
          <Text variant="secondary" color="textMuted">
            {REMINDER_TEXT.body}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}
