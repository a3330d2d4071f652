import type { ReactElement } from 'react';

import { Column, Row } from './layout';
import { Text } from './text';
import type { ColorName } from './tokens';

interface BulletListProps {
  items: readonly string[];
  isNumbered?: boolean;
  markerColor?: ColorName;
}

export function BulletList({
  items,
  isNumbered,
  markerColor = 'primary',
}: BulletListProps): ReactElement {
  return (
    <Column gap="sm" role="list">
      {items.map((item, index) => (
        <Row key={index} role="listitem" gap="sm" align="baseline">
          <Text
            aria-hidden={!isNumbered}
            variant="heading"
            color={markerColor}
            style={{ flexShrink: 0, minWidth: isNumbered ? 18 : 10 }}
          >
            {isNumbered ? `${index + 1}.` : '•'}
          </Text>
          <Text style={{ flex: 1 }}>{item}</Text>
        </Row>
      ))}
    </Column>
  );
}
