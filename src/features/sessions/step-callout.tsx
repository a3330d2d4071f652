import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { SessionStep } from '../../content/sessions';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function StepCallout({
  tone,
  label,
  text,
}: NonNullable<SessionStep['callout']>): ReactElement {
  if (tone === 'tip') {
    return (
      <Card tint="accent" gap="xs">
        <Text variant="caption" color="onAccentMuted">
          {label}
        </Text>
        <Text variant="quote">{text}</Text>
      </Card>
    );
  }
  return (
    <Card tint="danger" gap="sm">
      <Row gap="sm">
        <Icon icon={TriangleAlert} color="onDangerMuted" size={20} />
        <Text role="heading" variant="heading" color="onDangerMuted">
          {label}
        </Text>
      </Row>
      <Text>{text}</Text>
    </Card>
  );
}
