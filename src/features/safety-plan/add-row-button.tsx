import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';

interface AddRowButtonProps {
  label: string;
  rowCount: number;
  maxRowCount: number;
  onPress: () => void;
}

/** Explains the limit in place of the button once `rowCount` reaches `maxRowCount`. */
export function AddRowButton({
  label,
  rowCount,
  maxRowCount,
  onPress,
}: AddRowButtonProps): ReactElement {
  if (rowCount >= maxRowCount) {
    const message = `There is room for ${maxRowCount}, so your plan stays quick to read. Remove one to add another.`;
    return <Notice tint="info" message={message} />;
  }
  return <Button label={label} icon={Plus} variant="secondary" isCompact onPress={onPress} />;
}
