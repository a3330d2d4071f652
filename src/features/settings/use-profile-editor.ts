import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import type { ProfileChanges } from '../../domain/profile';
import { useServices } from '../../services/services-context';
import { updateProfile } from '../../store/actions/profile';
import { useStore } from '../../store/store-context';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import { useProfileForm, type ProfileFormValues } from './use-profile-form';

interface ProfileEditor {
  control: Control<ProfileFormValues>;
  /** Validates, stores the result of `getChanges` and closes the screen. */
  save: () => void;
  /** Render this in the form. */
  discardSheet: ReactNode;
}

/** The state of a Settings screen that edits some fields of the profile. */
export function useProfileEditor(
  initialValues: Partial<ProfileFormValues>,
  getChanges: (values: ProfileFormValues) => ProfileChanges,
): ProfileEditor {
  const store = useStore();
  const { haptics } = useServices();
  const { control, formState, handleSubmit } = useProfileForm(initialValues);
  const { discardSheet, closeWithoutAsking } = useDiscardGuard(formState.isDirty);

  const save = useSaveHandler(
    handleSubmit((values) => {
      updateProfile(store, getChanges(values));
      haptics.playSuccess();
      closeWithoutAsking();
    }),
    FORM_FAILURE_MESSAGE,
  );

  return { control, save, discardSheet };
}
