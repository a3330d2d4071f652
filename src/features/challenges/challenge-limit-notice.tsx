import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { MAX_ACTIVE_CHALLENGE_COUNT } from '../../domain/challenges';
import { Notice } from '../../ui/notice';
import { useAnnouncement } from '../../ui/use-announcement';

const CHALLENGE_LIMIT_MESSAGE = `You can have up to ${MAX_ACTIVE_CHALLENGE_COUNT} challenges a week, and that’s plenty. Delete one to make room, or wait for Monday.`;

/** The response to an attempt to exceed the weekly limit. */
export function ChallengeLimitNotice(): ReactElement {
  useAnnouncement(CHALLENGE_LIMIT_MESSAGE);
  return <Notice icon={Info} title="This week is full" message={CHALLENGE_LIMIT_MESSAGE} />;
}
