import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { deleteChallenge } from '../../store/actions/challenges';
import { useStore } from '../../store/store-context';
import { ListGroup, ListRow } from '../../ui/list';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';
import { useToast } from '../../ui/toast/toast-provider';
import { useSaveHandler } from '../shared/use-save-handler';

interface DeleteChallengeButtonProps {
  challengeId: string;
  onDeleted: () => void;
}

export function DeleteChallengeButton({
  challengeId,
  onDeleted,
}: DeleteChallengeButtonProps): ReactElement {
  const store = useStore();
  const { showToast } = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  const confirmDeletion = useSaveHandler(() => {
    setIsConfirming(false);
    deleteChallenge(store, challengeId);
    showToast({ message: 'Challenge deleted.' });
    onDeleted();
  });

  return (
    <ListGroup>
      <ListRow
        icon={Trash}
        label="Delete challenge"
        isDestructive
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title="Delete this challenge?"
          message="Its ticks will go too. You can’t undo this."
          confirmLabel="Delete"
          cancelLabel="Keep it"
          onConfirm={confirmDeletion}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </ListGroup>
  );
}
