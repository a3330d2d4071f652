import Archive from 'lucide-react-native/icons/archive';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import type { Goal } from '../../domain/records';
import { deleteGoal } from '../../store/actions/goals';
import { useStore } from '../../store/store-context';
import { Divider, ListGroup, ListRow } from '../../ui/list';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { useSaveHandler } from '../shared/use-save-handler';

interface GoalActionsProps {
  goal: Goal;
  onEdit: () => void;
  onStatusChange: (status: Goal['status']) => void;
}

export function GoalActions({ goal, onEdit, onStatusChange }: GoalActionsProps): ReactElement {
  const store = useStore();
  const closeScreen = useCloseScreen();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = useSaveHandler(() => {
    setIsConfirming(false);
    deleteGoal(store, goal.id);
    showToast({ message: 'Goal deleted.' });
    closeScreen();
  });

  return (
    <ListGroup>
      <ListRow icon={Pencil} label="Edit goal" onPress={onEdit} />
      <Divider />
      {goal.status === 'active' ? (
        <ListRow icon={Archive} label="Drop for now" onPress={() => onStatusChange('dropped')} />
      ) : (
        <ListRow icon={RotateCcw} label="Reopen goal" onPress={() => onStatusChange('active')} />
      )}
      <Divider />
      <ListRow
        icon={Trash}
        label="Delete goal"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this goal?"
          message="The goal and any steps will be gone for good. You can’t undo this."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListGroup>
  );
}
