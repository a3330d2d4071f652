import { useEffect, useRef } from 'react';
import { useErrorBoundary } from 'react-error-boundary';

import { StorageWriteError } from '../../store/errors';
import { useToast, type Toast } from '../../ui/toast/toast-provider';

export const FORM_FAILURE_MESSAGE = 'That didn’t save. What you wrote is still here.';
const ACTION_FAILURE_MESSAGE = 'That didn’t save. Nothing has changed.';

/**
 * Wraps `save`, which writes to the store and then moves the UI on. A failed write shows the retry
 * toast. Retry calls the latest `save`, so it includes whatever was typed after the failure.
 */
export function useSaveHandler<Args extends unknown[]>(
  save: (...args: Args) => void | Promise<void>,
  failureMessage = ACTION_FAILURE_MESSAGE,
): (...args: Args) => Promise<void> {
  const { showToast, hideToast } = useToast();
  const { showBoundary } = useErrorBoundary();
  const latestSave = useRef(save);
  const retryToast = useRef<Toast>(undefined);

  useEffect(() => {
    latestSave.current = save;
  });
  useEffect(() => () => hideToast(retryToast.current), [hideToast]);

  async function runSave(currentSave: typeof save, args: Args): Promise<void> {
    try {
      await currentSave(...args);
      hideToast(retryToast.current);
    } catch (error) {
      if (!(error instanceof StorageWriteError)) return showBoundary(error);
      const action = { label: 'Retry', onPress: () => runSave(latestSave.current, args) };
      retryToast.current = { message: failureMessage, isError: true, action };
      showToast(retryToast.current);
    }
  }

  return (...args) => runSave(save, args);
}
