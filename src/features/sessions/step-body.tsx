import type { ReactElement } from 'react';

import { BulletList } from '../../ui/bullet-list';
import { Text } from '../../ui/text';

const BULLET_PREFIX = '- ';

function Paragraph({ text }: { text: string }): ReactElement {
  const lines = text.split('\n');
  if (!lines.every((line) => line.startsWith(BULLET_PREFIX))) return <Text>{text}</Text>;
  return <BulletList items={lines.map((line) => line.slice(BULLET_PREFIX.length))} />;
}

export function StepBody({ body }: { body: string }): ReactElement {
  return (
    <>
      {body.split('\n\n').map((text) => (
        <Paragraph key={text} text={text} />
      ))}
    </>
  );
}
