import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import type { SessionProgress } from '../../domain/records';
import { saveSessionDraft } from '../../store/actions/sessions';
import { StorageWriteError } from '../../store/errors';
import { useStore } from '../../store/store-context';
import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';

/** Writes `draft` before the screen closes. If that fails, returns a sheet that asks to discard it. */
export function useSaveOnExit(draft: SessionProgress, hasUnsavedText: boolean): ReactNode {
  const navigation = useNavigation();
  const store = useStore();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  // A retry can succeed while the sheet is open.
  if (blockedAction && !hasUnsavedText) setBlockedAction(undefined);

  usePreventRemove(hasUnsavedText, ({ data }) => {
    try {
      saveSessionDraft(store, draft);
      navigation.dispatch(data.action);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) throw error;
      setBlockedAction(data.action);
    }
  });

  return (
    blockedAction && (
      <ConfirmSheet
        title="Your answer didn’t save"
        message="If you leave now, your latest changes will be lost. Your phone may be short of space."
        confirmLabel="Leave without saving"
        cancelLabel="Stay here"
        onConfirm={() => {
          setBlockedAction(undefined);
          if (navigation.isFocused()) navigation.dispatch(blockedAction);
        }}
        onCancel={() => setBlockedAction(undefined)}
      />
    )
  );
}
