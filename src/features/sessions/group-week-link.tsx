import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { getProgrammeWeek } from '../../domain/profile';
import { LinkCard } from '../../ui/link-card';
import { useProfile } from '../shared/use-profile';

/** Renders nothing in self-help mode. */
export function GroupWeekLink(): ReactElement | null {
  const navigation = useNavigation();
  const profile = useProfile();
  if (profile.mode !== 'group') return null;
  return (
    <LinkCard
      icon={Users}
      tint="info"
      title={`Your group is on week ${getProgrammeWeek(profile)}`}
      subtitle="Change it when they move on"
      onPress={() => navigation.navigate('ProgrammeForm')}
    />
  );
}
