import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';

import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import type { Tint } from '../../ui/tokens';
import { useIsNarrowLayout } from '../../ui/use-is-narrow-layout';

interface ActivityCardProps {
  icon: LucideIcon;
  tint: Tint;
  caption: string;
  title: string;
  children: ReactNode;
}

/** The part of a step that asks the user to do something. */
export function ActivityCard({
  icon,
  tint,
  caption,
  title,
  children,
}: ActivityCardProps): ReactElement {
  const isNarrow = useIsNarrowLayout();
  const titleText = <Text variant="heading">{title}</Text>;
  return (
    <Card>
      <Row>
        <IconTile icon={icon} tint={tint} />
        <Column fill gap="xxs">
          <Text variant="caption" color="textMuted">
            {caption}
          </Text>
          {!isNarrow && titleText}
        </Column>
      </Row>
      {isNarrow && titleText}
      {children}
    </Card>
  );
}
