import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useProfile } from '../shared/use-profile';
import { StartDateField } from './profile-fields';
import { useProfileEditor } from './use-profile-editor';

export function StartDateFormScreen(): ReactElement {
  const profile = useProfile();
  const { control, save, discardSheet } = useProfileEditor(
    { recoveryStartDate: profile.recoveryStartDate ?? null },
    ({ recoveryStartDate }) => ({ recoveryStartDate: recoveryStartDate ?? undefined }),
  );
  return (
    <Screen title="Start date" exit="close" footer={<Button label="Save" onPress={save} />}>
      <StartDateField control={control} />
      <Text variant="secondary" color="textMuted">
        Your day count and its badges follow this date.
      </Text>
      {profile.recoveryStartDate !== undefined && (
        <Text variant="secondary" color="textMuted">
          After a lapse, choose “I’ve had a lapse” in Tools instead. It keeps the days you have
          already done.
        </Text>
      )}
      {discardSheet}
    </Screen>
  );
}
