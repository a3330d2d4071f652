import { useNavigation } from '@react-navigation/native';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';

import { getProgrammeWeek } from '../../domain/profile';
import { useStoreState } from '../../store/store-context';
import { LinkCard } from '../../ui/link-card';

/** Renders nothing in self-help mode. */
export function GroupWeekLink(): ReactElement | null {
  const navigation = useNavigation();
  const { profile } = useStoreState();
  if (profile?.mode !== 'group') return null;
  return (
    <LinkCard
      icon={Users}
      tint="info"
      title={`Your group is on week\u00A0${getProgrammeWeek(profile)}`}
      subtitle="Change it when they move on"
      onPress={() => navigation.navigate('ProgrammeForm')}
    />
  );
}
