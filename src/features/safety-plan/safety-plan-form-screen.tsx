import type { ReactElement } from 'react';

import { EMPTY_SAFETY_PLAN } from '../../domain/safety-plan';
import { useStoreState } from '../../store/store-context';
import type { StackScreenProps } from '../shared/routes';
import { ContactsForm } from './contacts-form';
import { TextSectionForm } from './text-section-form';

export function SafetyPlanFormScreen({ route }: StackScreenProps<'SafetyPlanForm'>): ReactElement {
  const { safetyPlan: plan = EMPTY_SAFETY_PLAN } = useStoreState();
  const { section } = route.params;
  return section === 'contacts' ? (
    <ContactsForm savedContacts={plan.contacts} />
  ) : (
    <TextSectionForm key={section} sectionKey={section} savedItems={plan[section]} />
  );
}
