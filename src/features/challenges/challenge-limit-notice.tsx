import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';
import { CHALLENGE_LIMIT_MESSAGE } from './challenge-text';

/** The response to an attempt to exceed the weekly limit. */
export function ChallengeLimitNotice(): ReactElement {
  useAnnouncement(CHALLENGE_LIMIT_MESSAGE);
  return <Notice icon={Info} title="This week is full" message={CHALLENGE_LIMIT_MESSAGE} />;
}
