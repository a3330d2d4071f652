import Waves from 'lucide-react-native/icons/waves-horizontal';
import { useEffect, type ReactElement } from 'react';

import { URGE_SKILL_ID } from '../../content/skills';
import { setRegion } from '../../store/actions/device-settings';
import { deferCelebration } from '../../store/actions/milestones';
import { useStore, useStoreState } from '../../store/store-context';
import { LinkCard } from '../../ui/link-card';
import { LapseLink } from '../lapse/lapse-link';
import { SafetyPlanSummary } from '../safety-plan/safety-plan-summary';
import type { StackScreenProps } from '../shared/routes';
import { useSaveHandler } from '../shared/use-save-handler';
import { CrisisView } from './crisis-view';

export function CrisisScreen({ navigation, route }: StackScreenProps<'Crisis'>): ReactElement {
  const store = useStore();
  const { deviceSettings, profile } = useStoreState();
  const saveRegion = useSaveHandler(
    (regionCode: string) => setRegion(store, regionCode),
    'These are the right numbers, but your region didn’t save.',
  );

  // On leaving, because the return from a phone call counts as an app open and ends a deferral.
  useEffect(
    () => navigation.addListener('beforeRemove', () => deferCelebration(store)),
    [navigation, store],
  );

  function openUrgeSkill(): void {
    navigation.push('Skill', { skillId: URGE_SKILL_ID });
  }

  return (
    <CrisisView
      initialRegionCode={deviceSettings.regionCode}
      onRegionChange={saveRegion}
      initialSection={route.params?.section}
      onOpenUrgeSkill={openUrgeSkill}
      safetyPlan={<SafetyPlanSummary />}
      links={
        <>
          <LinkCard
            icon={Waves}
            title="Having an urge?"
            subtitle="Ride the wave with a guide"
            onPress={openUrgeSkill}
          />
          {profile && <LapseLink />}
        </>
      }
    />
  );
}
