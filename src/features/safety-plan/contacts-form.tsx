import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';

import type { SafetyContact } from '../../domain/safety-plan';
import { useServices } from '../../services/services-context';
import { Column } from '../../ui/layout';
import { AddRowButton } from './add-row-button';
import { ContactFields } from './contact-fields';
import { contactsFormSchema, isContactBlank } from './contacts-form-schema';
import { PlanFormLayout } from './plan-form-layout';

const MAX_CONTACT_COUNT = 5;

function buildBlankContact(id: string): SafetyContact {
  return { id, name: '', number: '' };
}

export function ContactsForm({ savedContacts }: { savedContacts: SafetyContact[] }): ReactElement {
  const { generateId } = useServices();
  const [defaultValues] = useState(() => ({
    contacts: savedContacts.length > 0 ? savedContacts : [buildBlankContact(generateId())],
  }));
  const form = useForm({ resolver: zodResolver(contactsFormSchema), defaultValues });
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'contacts' });

  return (
    <PlanFormLayout
      sectionKey="contacts"
      form={form}
      isDirty={form.formState.isDirty}
      buildChanges={({ contacts }) => ({
        contacts: contacts.filter((contact) => !isContactBlank(contact)),
      })}
    >
      <Column>
        {fields.map(({ id }, index) => (
          <ContactFields key={id} form={form} index={index} onRemove={() => remove(index)} />
        ))}
        <AddRowButton
          label="Add a person"
          rowCount={fields.length}
          maxRowCount={MAX_CONTACT_COUNT}
          onPress={() => append(buildBlankContact(generateId()))}
        />
      </Column>
    </PlanFormLayout>
  );
}
