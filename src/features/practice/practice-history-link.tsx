import { useNavigation } from '@react-navigation/native';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import type { ReactElement } from 'react';

import { findLatestPracticeLog } from '../../domain/practice';
import { useStoreState } from '../../store/store-context';
import { LinkCard } from '../../ui/link-card';
import { formatLastPractised } from './format-last-practised';

export function PracticeHistoryLink(): ReactElement {
  const navigation = useNavigation();
  const { practiceLogs, currentDate } = useStoreState();
  const latestLog = findLatestPracticeLog(practiceLogs);
  return (
    <LinkCard
      icon={History}
      tint="info"
      title="Practice history"
      subtitle={
        latestLog ? formatLastPractised(latestLog, currentDate) : 'Skills and exercises you finish'
      }
      onPress={() => navigation.navigate('PracticeHistory')}
    />
  );
}
