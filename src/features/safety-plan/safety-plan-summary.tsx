import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EMPTY_SAFETY_PLAN, isSafetyPlanEmpty } from '../../domain/safety-plan';
import { formatCount } from '../../domain/text';
import { useStoreState } from '../../store/store-context';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/tokens';
import { PlanContactRow } from './plan-contact-row';

// More would push the helplines off the first page of Crisis.
const MAX_VISIBLE_CONTACT_COUNT = 2;

/** The first reason and contacts of the plan. Renders nothing while the plan is empty. */
export function SafetyPlanSummary(): ReactElement | null {
  const navigation = useNavigation();
  const { safetyPlan: plan = EMPTY_SAFETY_PLAN } = useStoreState();
  if (isSafetyPlanEmpty(plan)) return null;
  const reminder = plan.reasons[0] ?? plan.anchorPoints[0];
  const hiddenContactCount = plan.contacts.length - MAX_VISIBLE_CONTACT_COUNT;

  return (
    <Card gap="sm">
      <Row wrap gap="none" justify="space-between" style={styles.header}>
        <Text role="heading" variant="heading">
          My plan
        </Text>
        <TextButton label="Open my plan" onPress={() => navigation.navigate('SafetyPlan')} />
      </Row>
      {reminder !== undefined && (
        <Text variant="secondary" color="textMuted">
          {plan.reasons.length > 0 ? 'Why I keep going' : 'What steadies me'}: {reminder}
        </Text>
      )}
      {plan.contacts.slice(0, MAX_VISIBLE_CONTACT_COUNT).map((contact) => (
        <PlanContactRow key={contact.id} contact={contact} />
      ))}
      {hiddenContactCount > 0 && (
        <Text variant="secondary" color="textMuted">
          {formatCount(hiddenContactCount, 'more person', 'more people')} to call in your plan
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  // The negative margin cancels the empty part of the button's touch target.
  header: { columnGap: spacing.md, marginVertical: -spacing.sm },
});
