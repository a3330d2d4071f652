import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { getProgrammeWeek } from '../../domain/profile';
import { Button } from '../../ui/button';
import { Field } from '../../ui/field';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useProfile } from '../shared/use-profile';
import { ModeField, WeekField } from './profile-fields';
import { useProfileEditor } from './use-profile-editor';

export function ProgrammeFormScreen(): ReactElement {
  const profile = useProfile();
  const { control, save, discardSheet } = useProfileEditor(
    { mode: profile.mode, programmeWeek: getProgrammeWeek(profile) },
    ({ mode, programmeWeek }) => (mode === 'group' ? { mode, programmeWeek } : { mode }),
  );
  const isGroupMode = useWatch({ control, name: 'mode' }) === 'group';
  return (
    <Screen title="Programme" exit="close" gap="xl" footer={<Button label="Save" onPress={save} />}>
      <Field label="How are you using the app?">
        <ModeField control={control} />
      </Field>
      {isGroupMode && (
        <Field label="Which week is your group on?">
          <WeekField control={control} />
        </Field>
      )}
      <Text variant="secondary" color="textMuted">
        Any week you have started stays open, whatever you choose.
      </Text>
      {discardSheet}
    </Screen>
  );
}
