import type { ReactElement } from 'react';

import { EMPTY_SAFETY_PLAN, isSafetyPlanEmpty } from '../../domain/safety-plan';
import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { LinkCard } from '../../ui/link-card';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { SectionHeader } from '../../ui/section-header';
import { Text } from '../../ui/text';
import type { StackScreenProps } from '../shared/routes';
import { PlanSectionCard } from './plan-section-card';
import { PLAN_SECTION_KEYS, PLAN_SECTIONS, type PlanSectionKey } from './plan-sections';

export function SafetyPlanScreen({ navigation }: StackScreenProps<'SafetyPlan'>): ReactElement {
  const { safetyPlan: plan = EMPTY_SAFETY_PLAN } = useStoreState();
  const isEmpty = isSafetyPlanEmpty(plan);
  const filledKeys = PLAN_SECTION_KEYS.filter((key) => plan[key].length > 0);
  const emptyKeys = PLAN_SECTION_KEYS.filter((key) => plan[key].length === 0);

  function openForm(section: PlanSectionKey): void {
    navigation.navigate('SafetyPlanForm', { section });
  }

  return (
    <PictureScreen
      illustration="lighthouse"
      pictureFraction={isEmpty ? 0.3 : 0.22}
      footer={isEmpty && <Button label="Start my plan" onPress={() => openForm('warningSigns')} />}
    >
      <Column gap="xs">
        <Text role="heading" variant="display">
          My plan
        </Text>
        <Text color="textMuted">
          {isEmpty
            ? 'Good ideas go missing in a hard moment. Write yours down now, a little at a time.'
            : 'You wrote this for a hard moment. Take it one line at a time.'}
        </Text>
      </Column>
      {filledKeys.map((key) => (
        <PlanSectionCard key={key} plan={plan} sectionKey={key} onEdit={() => openForm(key)} />
      ))}
      {!isEmpty && emptyKeys.length > 0 && <SectionHeader title="Add when you’re ready" />}
      {emptyKeys.map((key) => {
        const { icon, tint, title, summary } = PLAN_SECTIONS[key];
        return (
          <LinkCard
            key={key}
            icon={icon}
            tint={tint}
            title={title}
            subtitle={summary}
            onPress={() => openForm(key)}
          />
        );
      })}
    </PictureScreen>
  );
}
