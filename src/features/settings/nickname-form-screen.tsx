import type { ReactElement } from 'react';

import { Button } from '../../ui/button';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useProfile } from '../shared/use-profile';
import { NicknameField } from './profile-fields';
import { useProfileEditor } from './use-profile-editor';

export function NicknameFormScreen(): ReactElement {
  const profile = useProfile();
  const { control, save, discardSheet } = useProfileEditor(
    { nickname: profile.nickname ?? '' },
    ({ nickname }) => ({ nickname }),
  );
  return (
    <Screen title="Name" exit="close" footer={<Button label="Save" onPress={save} />}>
      <NicknameField control={control} onSubmit={save} />
      <Text variant="secondary" color="textMuted">
        We use it to say hello. It doesn’t have to be your real name, and you can leave it empty.
      </Text>
      {discardSheet}
    </Screen>
  );
}
