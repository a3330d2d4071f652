import { useNavigation } from '@react-navigation/native';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactElement } from 'react';

import { useStoreState } from '../../store/store-context';
import { LinkCard } from '../../ui/link-card';

export function PersonalValuesLink(): ReactElement {
  const navigation = useNavigation();
  const { personalValues } = useStoreState();
  return (
    <LinkCard
      icon={Compass}
      tint="accent"
      title="What matters to me"
      subtitle={
        personalValues.length > 0 ? personalValues.join(' · ') : 'Choose the values that guide you'
      }
      onPress={() => navigation.navigate('PersonalValues')}
    />
  );
}
