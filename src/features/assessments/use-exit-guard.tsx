import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';

import { ConfirmSheet } from '../../ui/sheet/confirm-sheet';

interface ExitConditions {
  hasUnsavedAnswers: boolean;
  isSelfHarmReported: boolean;
}

/**
 * Intercepts every removal of the screen: a button, Android's Back, a swipe or a `popTo`. It asks
 * before discarding answers, and opens Crisis after a self-harm answer. Returns the sheet to render.
 */
export function useExitGuard({ hasUnsavedAnswers, isSelfHarmReported }: ExitConditions): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  function exitScreen(action: NavigationAction): void {
    navigation.dispatch(action);
    if (isSelfHarmReported) navigation.navigate('Crisis');
  }

  function discardAnswers(action: NavigationAction): void {
    setBlockedAction(undefined);
    if (navigation.isFocused()) exitScreen(action);
  }

  usePreventRemove(hasUnsavedAnswers || isSelfHarmReported, ({ data }) => {
    if (hasUnsavedAnswers) setBlockedAction(data.action);
    else exitScreen(data.action);
  });

  const nextStep = isSelfHarmReported
    ? 'Next you’ll see who you can talk to.'
    : 'You can start again whenever you like.';
  return (
    blockedAction && (
      <ConfirmSheet
        title="Stop for now?"
        message={`Your answers so far won’t be saved. ${nextStep}`}
        confirmLabel="Stop without saving"
        cancelLabel="Keep going"
        onConfirm={() => discardAnswers(blockedAction)}
        onCancel={() => setBlockedAction(undefined)}
      />
    )
  );
}
