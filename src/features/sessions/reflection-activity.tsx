import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';

import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextBox } from '../../ui/text-field';
import type { ReflectionSaveState } from './use-session-draft';

const SAVE_STATUSES = {
  pending: { icon: Lock, color: 'textMuted', label: 'Saves as you type' },
  saved: { icon: CircleCheck, color: 'textMuted', label: 'Saved on this phone' },
  failed: { icon: CircleAlert, color: 'danger', label: 'Not saved yet' },
} as const;

interface ReflectionActivityProps {
  question: string;
  text: string;
  saveState: ReflectionSaveState;
  onChangeText: (text: string) => void;
}

export function ReflectionActivity({
  question,
  text,
  saveState,
  onChangeText,
}: ReflectionActivityProps): ReactElement {
  const isBlank = text.trim() === '' && saveState === 'saved';
  const { icon, color, label } = SAVE_STATUSES[isBlank ? 'pending' : saveState];
  return (
    <Column gap="sm">
      <Text variant="quote" color="primary">
        {question}
      </Text>
      <TextBox
        label={question}
        placeholder="Write here, or just think it over"
        multiline
        value={text}
        onChangeText={onChangeText}
      />
      <Row gap="sm">
        <Icon icon={icon} color={color} size={16} />
        <Text variant="caption" color={color}>
          {label}
        </Text>
      </Row>
    </Column>
  );
}
