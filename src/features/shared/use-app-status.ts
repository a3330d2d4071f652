import { useEffect, useEffectEvent } from 'react';

import type { AppStatus } from '../../services/services';
import { useServices } from '../../services/services-context';

export function useAppStatus(onChange: (status: AppStatus) => void): void {
  const { lifecycle } = useServices();
  const handleChange = useEffectEvent(onChange);
  useEffect(() => lifecycle.subscribe((status) => handleChange(status)), [lifecycle]);
}
