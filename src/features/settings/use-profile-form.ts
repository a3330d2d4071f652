import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { MAX_NICKNAME_LENGTH } from '../../domain/profile';
import { profileSchema, type Profile } from '../../domain/records';
import { readCurrentDate } from '../../store/current-date';
import type { Store } from '../../store/store';
import { useStore } from '../../store/store-context';
import { createTextSchema } from '../shared/text-schema';

export interface ProfileFormValues {
  nickname: string;
  /** Null when empty, because react-hook-form replaces `undefined` with the default value. */
  recoveryStartDate: string | null;
  mode: Profile['mode'];
  programmeWeek: number;
}

const EMPTY_VALUES: ProfileFormValues = {
  nickname: '',
  recoveryStartDate: null,
  mode: 'self_help',
  programmeWeek: 1,
};

function createSchema(store: Store): z.ZodType<ProfileFormValues, ProfileFormValues> {
  return z.object({
    nickname: createTextSchema(MAX_NICKNAME_LENGTH),
    recoveryStartDate: z.iso
      .date()
      .refine((date) => date <= readCurrentDate(store), 'Choose today or an earlier date.')
      .nullable(),
    mode: profileSchema.shape.mode,
    programmeWeek: profileSchema.shape.programmeWeek.unwrap(),
  });
}

/** The form of onboarding and of Settings. Pass `initialValues` only for the fields on screen. */
export function useProfileForm(
  initialValues?: Partial<ProfileFormValues>,
): UseFormReturn<ProfileFormValues> {
  return useForm({
    mode: 'onChange',
    resolver: zodResolver(createSchema(useStore())),
    defaultValues: { ...EMPTY_VALUES, ...initialValues },
  });
}
