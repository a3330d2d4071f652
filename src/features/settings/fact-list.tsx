import type { LucideIcon } from 'lucide-react-native';
import { Fragment, type ReactElement } from 'react';

import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Divider } from '../../ui/list';
import { Text } from '../../ui/text';

export interface Fact {
  icon: LucideIcon;
  title: string;
  text: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactElement {
  return (
    <Card gap="lg">
      {facts.map(({ icon, title, text }, index) => (
        <Fragment key={title}>
          {index > 0 && <Divider />}
          <Column gap="sm">
            <Row gap="sm">
              <Icon icon={icon} color="primary" />
              <Text role="heading" variant="heading">
                {title}
              </Text>
            </Row>
            <Text variant="secondary" color="textMuted">
              {text}
            </Text>
          </Column>
        </Fragment>
      ))}
    </Card>
  );
}
