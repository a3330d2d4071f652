import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';

import { LinkCard } from '../../ui/link-card';

export function ProgressReportLink(): ReactElement {
  const navigation = useNavigation();
  return (
    <LinkCard
      icon={FileText}
      title="Share with your worker"
      subtitle="You choose what goes in"
      onPress={() => navigation.navigate('ProgressReport')}
    />
  );
}
