import type { ReactElement } from 'react';

import { Button } from '../button';
import { Column } from '../layout';
import { Text } from '../text';
import { Sheet } from './sheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  cancelLabel: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks a yes-or-no question, by default before an action that loses data. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  confirmVariant = 'danger',
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet
      title={title}
      isTitleHidden
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant={confirmVariant} onPress={onConfirm} />
          <Button label={cancelLabel} variant="secondary" onPress={onCancel} />
        </>
      }
    >
      <Column gap="sm">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text color="textMuted">{message}</Text>
      </Column>
    </Sheet>
  );
}
