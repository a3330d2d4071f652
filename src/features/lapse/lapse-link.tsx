import { useNavigation } from '@react-navigation/native';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import type { ReactElement } from 'react';

import { LinkCard } from '../../ui/link-card';

export function LapseLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={HeartHandshake}
      tint="accent"
      title="I’ve had a lapse"
      subtitle="No blame. Start with staying safe."
      onPress={() => navigation.navigate('Lapse')}
    />
  );
}
