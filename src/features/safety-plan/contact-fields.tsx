import type { ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';

import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { FormTextField } from '../shared/form-text-field';
import {
  MAX_CONTACT_NAME_LENGTH,
  MAX_PHONE_NUMBER_LENGTH,
  type ContactsFormValues,
} from './contacts-form-schema';
import { PLAN_SECTIONS } from './plan-sections';

interface ContactFieldsProps {
  form: UseFormReturn<ContactsFormValues>;
  index: number;
  onRemove: () => void;
}

export function ContactFields({ form, index, onRemove }: ContactFieldsProps): ReactElement {
  const { control } = form;
  const namePath = `contacts.${index}.name` as const;
  const numberPath = `contacts.${index}.number` as const;
  const name = useWatch({ control, name: namePath });
  const position = index + 1;

  function selectName(suggestion: string): void {
    form.setValue(namePath, suggestion, { shouldDirty: true, shouldValidate: true });
    form.setFocus(numberPath);
  }

  return (
    <Card>
      <Row wrap justify="space-between">
        <Text role="heading" variant="title">
          Person {position}
        </Text>
        <TextButton
          label="Remove"
          accessibleName={`Remove person ${position}`}
          color="textMuted"
          onPress={onRemove}
        />
      </Row>
      <FormTextField
        control={control}
        name={namePath}
        label="Name"
        aria-label={`Name, person ${position}`}
        maxLength={MAX_CONTACT_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(numberPath)}
      />
      {name === '' && (
        <Row wrap gap="sm" role="radiogroup" aria-label={`Ideas for person ${position}`}>
          {PLAN_SECTIONS.contacts.suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="radio"
              label={suggestion}
              isSelected={false}
              onPress={() => selectName(suggestion)}
            />
          ))}
        </Row>
      )}
      <FormTextField
        control={control}
        name={numberPath}
        label="Phone number"
        aria-label={`Phone number, person ${position}`}
        maxLength={MAX_PHONE_NUMBER_LENGTH}
        inputMode="tel"
        returnKeyType="done"
      />
    </Card>
  );
}
