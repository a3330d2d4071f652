import type { ReactNode } from 'react';

// UNBUILT
export function AppLockGate({
  children,
}: {
  lockScreen: ReactNode;
  children: ReactNode;
}): ReactNode {
  return children;
}
