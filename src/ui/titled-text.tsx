import type { ReactElement } from 'react';

import { Column } from './layout';
import { Text, type TextVariant } from './text';

interface TitledTextProps {
  title: string;
  subtitle?: string;
  titleVariant?: TextVariant;
  /** Lets a screen reader jump to the title. Leave it off inside a control. */
  isHeading?: boolean;
  /** Takes the remaining width of a `Row`. */
  fill?: boolean;
}

/** A title with a muted line below it. */
export function TitledText({
  title,
  subtitle,
  titleVariant = 'heading',
  isHeading,
  fill,
}: TitledTextProps): ReactElement {
  return (
    <Column fill={fill} gap="xxs">
      <Text role={isHeading ? 'heading' : undefined} variant={titleVariant}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      )}
    </Column>
  );
}
