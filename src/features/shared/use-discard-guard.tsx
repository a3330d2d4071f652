import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';

import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';

interface DiscardGuard {
  /** Render this in the form. */
  discardSheet: ReactNode;
  /** Closes the form after a save or deletion. */
  closeWithoutAsking: () => void;
}

/** Asks before a changed form is left by its button, by Android's Back or by a swipe. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const canLeave = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    if (canLeave.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(action: NavigationAction): void {
    setBlockedAction(undefined);
    if (navigation.isFocused()) navigation.dispatch(action);
  }

  return {
    discardSheet: blockedAction && (
      <ConfirmSheet
        title="Leave without saving?"
        message="The changes you made here will be lost."
        confirmLabel="Leave without saving"
        cancelLabel="Keep editing"
        onConfirm={() => discardChanges(blockedAction)}
        onCancel={() => setBlockedAction(undefined)}
      />
    ),
    closeWithoutAsking() {
      canLeave.current = true;
      closeScreen();
    },
  };
}
