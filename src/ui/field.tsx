import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { size } from './tokens';
import { useAnnouncement } from './use-announcement';

export interface FieldProps {
  label: string;
  isOptional?: boolean;
  hint?: string;
  error?: string;
}

/** The label, hint and error message around one input. */
export function Field({
  label,
  isOptional,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Column gap="sm">
      <Column gap="xxs">
        <Row wrap gap="sm" align="baseline" style={{ rowGap: 0 }}>
          <Text variant="heading">{label}</Text>
          {isOptional && (
            <Text variant="secondary" color="textMuted">
              Optional
            </Text>
          )}
        </Row>
        {hint !== undefined && (
          <Text variant="secondary" color="textMuted">
            {hint}
          </Text>
        )}
      </Column>
      {children}
      <FieldError message={error} />
    </Column>
  );
}

export function FieldError({ message }: { message: string | undefined }): ReactElement | null {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Row gap="sm">
      <Icon icon={CircleAlert} color="danger" size={size.smallIcon} />
      <Text role="alert" variant="label" color="danger">
        {message}
      </Text>
    </Row>
  );
}
