import type { ReactElement, ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

import type { SafetyPlan } from '../../domain/records';
import { saveSafetyPlan } from '../../store/actions/safety-plan';
import { useStore } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column, Row } from '../../ui/layout';
import { Pill } from '../../ui/pill';
import { Screen } from '../../ui/screen/screen';
import { Text } from '../../ui/text';
import { useDiscardGuard } from '../shared/use-discard-guard';
import { FORM_FAILURE_MESSAGE, useSaveHandler } from '../shared/use-save-handler';
import { PLAN_SECTIONS, type PlanSectionKey } from './plan-sections';

interface PlanFormLayoutProps<Values extends FieldValues> {
  sectionKey: PlanSectionKey;
  form: UseFormReturn<Values>;
  isDirty: boolean;
  buildChanges: (values: Values) => Partial<SafetyPlan>;
  children: ReactNode;
}

/** The question, Save button and discard guard around the fields of one section. */
export function PlanFormLayout<Values extends FieldValues>({
  sectionKey,
  form,
  isDirty,
  buildChanges,
  children,
}: PlanFormLayoutProps<Values>): ReactElement {
  const store = useStore();
  const { title, question, guidance, icon, tint } = PLAN_SECTIONS[sectionKey];
  const { discardSheet, closeWithoutAsking } = useDiscardGuard(isDirty);
  const saveSection = useSaveHandler(
    form.handleSubmit((values) => {
      saveSafetyPlan(store, buildChanges(values));
      store.services.haptics.playSuccess();
      closeWithoutAsking();
    }),
    FORM_FAILURE_MESSAGE,
  );

  return (
    <Screen
      title="My plan"
      exit="close"
      gap="xl"
      footer={<Button label="Save to my plan" onPress={saveSection} />}
    >
      <Column gap="sm">
        <Row>
          <Pill label={title} icon={icon} tint={tint} />
        </Row>
        <Text role="heading" variant="display">
          {question}
        </Text>
        <Text color="textMuted">{guidance}</Text>
      </Column>
      {children}
      {discardSheet}
    </Screen>
  );
}
