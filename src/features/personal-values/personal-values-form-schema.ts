import { z } from 'zod';

import { MAX_PERSONAL_VALUE_COUNT, MAX_PERSONAL_VALUE_LENGTH } from '../../domain/personal-values';
import { createTextSchema } from '../shared/text-schema';

export const personalValuesFormSchema = z
  .object({
    selectedLabels: z.array(z.string()),
    /** Typed, but not yet added to `selectedLabels`. */
    customLabel: createTextSchema(MAX_PERSONAL_VALUE_LENGTH),
  })
  .refine(
    ({ selectedLabels, customLabel }) =>
      customLabel === '' || selectedLabels.length < MAX_PERSONAL_VALUE_COUNT,
    {
      path: ['customLabel'],
      message: `You’ve chosen ${MAX_PERSONAL_VALUE_COUNT}. Untick one to make room for this.`,
    },
  );

export type PersonalValuesFormValues = z.infer<typeof personalValuesFormSchema>;
