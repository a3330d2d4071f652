import type { ReactElement } from 'react';

import type { Exercise } from '../../content/exercises';
import { Sheet } from '../../ui/sheet/sheet';
import { Text } from '../../ui/text';

interface ScriptSheetProps {
  exercise: Exercise;
  onClose: () => void;
}

export function ScriptSheet({ exercise, onClose }: ScriptSheetProps): ReactElement {
  return (
    <Sheet title="The words" onClose={onClose}>
      <Text variant="secondary" color="textMuted">
        Read slowly. Stop for a breath or two after each line.
      </Text>
      {exercise.captions.map(({ text, startSec }) => (
        <Text key={startSec} variant="quote">
          {text}
        </Text>
      ))}
    </Sheet>
  );
}
