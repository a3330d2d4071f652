import {
  createContext,
  use,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useAnnouncement } from '../use-announcement';

const TOAST_TIMEOUT_MS = 4000;

export interface Toast {
  message: string;
  isError?: boolean;
  /** A toast with an action has no timeout. */
  action?: { label: string; onPress: () => void };
}

interface ToastControls {
  showToast: (toast: Toast) => void;
  /** Does nothing unless `toast` is the visible one. */
  hideToast: (toast: Toast | undefined) => void;
}

// Separate contexts, so that showing a toast re-renders only the outlets.
const ToastControlsContext = createContext<ToastControls | undefined>(undefined);
export const VisibleToastContext = createContext<Toast | undefined>(undefined);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [visibleToast, setVisibleToast] = useState<Toast>();
  const controls = useMemo<ToastControls>(
    () => ({
      showToast: setVisibleToast,
      hideToast: (toast) => setVisibleToast((current) => (current === toast ? undefined : current)),
    }),
    [],
  );

  useAnnouncement(visibleToast?.message);
  useEffect(() => {
    if (!visibleToast || visibleToast.action) return undefined;
    const timer = setTimeout(() => controls.hideToast(visibleToast), TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [controls, visibleToast]);

  return (
    <ToastControlsContext value={controls}>
      <VisibleToastContext value={visibleToast}>{children}</VisibleToastContext>
    </ToastControlsContext>
  );
}

export function useToast(): ToastControls {
  const controls = use(ToastControlsContext);
  if (!controls) throw new Error('useToast requires a ToastProvider');
  return controls;
}
