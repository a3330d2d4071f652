import { z } from 'zod';

import { parsePhoneNumber } from '../../domain/phone-numbers';
import type { SafetyContact } from '../../domain/safety-plan';
import { createTextSchema } from '../shared/text-schema';

export const MAX_CONTACT_NAME_LENGTH = 40;
export const MAX_PHONE_NUMBER_LENGTH = 40;

/** A blank row is valid, and is not saved. */
export function isContactBlank({ name, number }: SafetyContact): boolean {
  return name === '' && number === '';
}

const contactSchema = z
  .object({
    id: z.string(),
    name: createTextSchema(MAX_CONTACT_NAME_LENGTH),
    number: createTextSchema(MAX_PHONE_NUMBER_LENGTH),
  })
  .refine((contact) => isContactBlank(contact) || contact.name !== '', {
    path: ['name'],
    error: 'Add a name, so you know who this is.',
  })
  .refine((contact) => isContactBlank(contact) || parsePhoneNumber(contact.number) !== undefined, {
    path: ['number'],
    error: 'Add one phone number, in digits.',
  });

export const contactsFormSchema = z.object({ contacts: z.array(contactSchema) });

export type ContactsFormValues = z.infer<typeof contactsFormSchema>;
