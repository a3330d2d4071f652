import { zodResolver } from '@hookform/resolvers/zod';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { Controller, useController, useFieldArray, useForm } from 'react-hook-form';
import { z } from 'zod';

import { useServices } from '../../services/services-context';
import { Chip } from '../../ui/chip';
import { Field, FieldError } from '../../ui/field';
import { IconButton } from '../../ui/icon-button';
import { Column, Row } from '../../ui/layout';
import { TextBox } from '../../ui/text-field';
import { createTextSchema, formatLengthCounter } from '../shared/text-schema';
import { AddRowButton } from './add-row-button';
import { PlanFormLayout } from './plan-form-layout';
import { PLAN_SECTIONS, type TextSectionKey } from './plan-sections';

const MAX_CUSTOM_ITEM_COUNT = 10;
const MAX_ITEM_LENGTH = 120;

const formSchema = z.object({
  selectedSuggestions: z.array(z.string()),
  customItems: z.array(z.object({ text: createTextSchema(MAX_ITEM_LENGTH) })),
});

type FormValues = z.infer<typeof formSchema>;

function buildFormValues(savedItems: string[], suggestions: string[]): FormValues {
  const customTexts = savedItems.filter((item) => !suggestions.includes(item));
  return {
    selectedSuggestions: suggestions.filter((suggestion) => savedItems.includes(suggestion)),
    customItems: (customTexts.length > 0 ? customTexts : ['']).map((text) => ({ text })),
  };
}

/** The user's own words come first, because Crisis shows only the first item. */
function mergeItems({ customItems, selectedSuggestions }: FormValues): string[] {
  return [...new Set([...customItems.map(({ text }) => text), ...selectedSuggestions])];
}

interface TextSectionFormProps {
  sectionKey: TextSectionKey;
  savedItems: string[];
}

export function TextSectionForm({ sectionKey, savedItems }: TextSectionFormProps): ReactElement {
  const { haptics } = useServices();
  const { suggestions } = PLAN_SECTIONS[sectionKey];
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: buildFormValues(savedItems, suggestions),
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'customItems' });
  const { field: selection } = useController({ control, name: 'selectedSuggestions' });

  function toggleSuggestion(toggled: string): void {
    haptics.playSelection();
    selection.onChange(
      suggestions.filter((text) => selection.value.includes(text) !== (text === toggled)),
    );
  }

  return (
    <PlanFormLayout
      sectionKey={sectionKey}
      form={form}
      isDirty={form.formState.isDirty}
      buildChanges={(values) => ({ [sectionKey]: mergeItems(values) })}
    >
      <Field label="Tap any that fit">
        <Row wrap gap="sm">
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              role="checkbox"
              label={suggestion}
              isSelected={selection.value.includes(suggestion)}
              onPress={() => toggleSuggestion(suggestion)}
            />
          ))}
        </Row>
      </Field>
      <Field label="In your own words">
        {fields.map(({ id }, index) => {
          const isLast = index === fields.length - 1;
          return (
            <Controller
              key={id}
              control={control}
              name={`customItems.${index}.text`}
              render={({ field, fieldState: { error } }) => (
                <Row gap="xs" align="flex-start">
                  <Column fill gap="sm">
                    <TextBox
                      ref={field.ref}
                      label={`Your own words, line ${index + 1}`}
                      multiline
                      value={field.value}
                      onChangeText={field.onChange}
                      onBlur={field.onBlur}
                      isInvalid={error !== undefined}
                      counter={error && formatLengthCounter(field.value, MAX_ITEM_LENGTH)}
                      returnKeyType={isLast ? 'done' : 'next'}
                      submitBehavior={isLast ? 'blurAndSubmit' : 'submit'}
                      onSubmitEditing={() => form.setFocus(`customItems.${index + 1}.text`)}
                    />
                    <FieldError message={error?.message} />
                  </Column>
                  {fields.length > 1 && (
                    <IconButton
                      icon={X}
                      label={`Remove line ${index + 1}`}
                      color="textMuted"
                      onPress={() => remove(index)}
                    />
                  )}
                </Row>
              )}
            />
          );
        })}
        <AddRowButton
          label="Add another"
          rowCount={fields.length}
          maxRowCount={MAX_CUSTOM_ITEM_COUNT}
          onPress={() => append({ text: '' })}
        />
      </Field>
    </PlanFormLayout>
  );
}
