import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';

import { REMINDER_TEXT } from '../../store/actions/reminder';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { TitledText } from '../../ui/titled-text';

/** The notification as the phone's lock screen will word it. */
export function ReminderPreview(): ReactElement {
  return (
    <Card>
      <Row>
        <IconTile icon={Bell} tint="accent" />
        <TitledText
          fill
          titleVariant="label"
          title={REMINDER_TEXT.title}
          subtitle={REMINDER_TEXT.body}
        />
      </Row>
    </Card>
  );
}
