import { useNavigation } from '@react-navigation/native';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Phone from 'lucide-react-native/icons/phone';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';

import { useStoreState } from '../../store/store-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';

export function UrgeOptions({ onRestart }: { onRestart: () => void }): ReactElement {
  const navigation = useNavigation();
  const { profile } = useStoreState();
  return (
    <Column>
      <Button label="Go again" icon={RotateCcw} onPress={onRestart} />
      <Button
        label="Call someone"
        icon={Phone}
        variant="secondary"
        onPress={() => navigation.navigate('Crisis')}
      />
      {/* Crisis links to this skill during onboarding, when there is no plan yet. */}
      {profile && (
        <Button
          label="Open My plan"
          icon={NotebookPen}
          variant="secondary"
          onPress={() => navigation.navigate('SafetyPlan')}
        />
      )}
    </Column>
  );
}
