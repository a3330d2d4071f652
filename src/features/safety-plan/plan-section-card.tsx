import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { SafetyPlan } from '../../domain/records';
import { BulletList } from '../../ui/bullet-list';
import { TextButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { IconTile } from '../../ui/icon';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { PlanContactRow } from './plan-contact-row';
import { PLAN_SECTIONS, type PlanSectionKey } from './plan-sections';

interface PlanSectionCardProps {
  plan: SafetyPlan;
  sectionKey: PlanSectionKey;
  onEdit: () => void;
}

export function PlanSectionCard({ plan, sectionKey, onEdit }: PlanSectionCardProps): ReactElement {
  const { title, icon, tint } = PLAN_SECTIONS[sectionKey];
  return (
    <Card>
      <Row wrap>
        <IconTile icon={icon} tint={tint} />
        <Text role="heading" variant="heading" style={styles.title}>
          {title}
        </Text>
        <TextButton label="Edit" accessibleName={`Edit ${title}`} onPress={onEdit} />
      </Row>
      {sectionKey === 'contacts' ? (
        plan.contacts.map((contact) => <PlanContactRow key={contact.id} contact={contact} />)
      ) : (
        <BulletList items={plan[sectionKey]} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ title: { flexGrow: 1, flexBasis: 140 } });
