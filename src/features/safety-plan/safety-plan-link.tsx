import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { isSafetyPlanEmpty } from '../../domain/safety-plan';
import { useStoreState } from '../../store/store-context';
import { LinkCard } from '../../ui/link-card';

export function SafetyPlanLink(): ReactElement {
  const navigation = useNavigation();
  const { safetyPlan } = useStoreState();
  return (
    <LinkCard
      icon={ShieldCheck}
      tint="info"
      title="My plan"
      subtitle={
        isSafetyPlanEmpty(safetyPlan) ? 'Get ready for hard moments' : 'What helps, and who to call'
      }
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
}
