import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';

import type { EmergencyGuide } from '../../content/safety-facts';
import { BulletList } from '../../ui/bullet-list';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';

export function EmergencyGuideCard({ guide }: { guide: EmergencyGuide }): ReactElement {
  return (
    <Card gap="lg">
      <Row>
        <IconTile icon={TriangleAlert} tint="danger" />
        <Text role="heading" variant="title">
          {guide.title}
        </Text>
      </Row>
      <BulletList items={guide.signs} markerColor="danger" />
      <Divider />
      <Text role="heading" variant="heading">
        {guide.stepsTitle}
      </Text>
      <BulletList items={guide.steps} isNumbered markerColor="danger" />
      <Notice message={guide.note} />
    </Card>
  );
}
