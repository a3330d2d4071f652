import { formatTimestamp } from '../services/local-time';
import type { Clock } from '../services/services';
import { getTimeZone } from './locale';

export const clock: Clock = {
  getTimestamp: () => formatTimestamp(Date.now(), getTimeZone()),
};
