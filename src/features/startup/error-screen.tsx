import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen/screen';

export function ErrorScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Screen exit="none" footer={<Button label="Try again" onPress={onRetry} />}>
      <EmptyState
        illustration="rainbow_lake"
        title="Something went wrong"
        message="It’s nothing you did. Everything you saved is still on this phone, and Get help still works."
      />
    </Screen>
  );
}
