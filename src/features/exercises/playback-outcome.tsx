import CircleCheck from 'lucide-react-native/icons/circle-check';
import Headphones from 'lucide-react-native/icons/headphones';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import type { ComponentProps, ReactElement } from 'react';

import { Notice } from '../../ui/notice';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import type { LogStatus } from './use-listen-log';

const NOTICE_BY_LOG_STATUS: Record<LogStatus, ComponentProps<typeof Notice>> = {
  saved: {
    tint: 'primary',
    icon: CircleCheck,
    title: 'Saved to your practice',
    message: 'However it felt, you made time for it. That counts.',
  },
  unsaved: {
    icon: Headphones,
    title: 'Not saved yet',
    message: 'You listened, and that counts.',
  },
  incomplete: {
    tint: 'neutral',
    icon: Headphones,
    title: 'You reached the end',
    message: 'An exercise is saved to your practice when you hear most of it. Come back any time.',
  },
};

interface FinishedMessageProps {
  logStatus: LogStatus;
  onRetrySave: () => void;
}

export function FinishedMessage({ logStatus, onRetrySave }: FinishedMessageProps): ReactElement {
  const notice = NOTICE_BY_LOG_STATUS[logStatus];
  const action =
    logStatus === 'unsaved' ? { label: 'Save it now', onPress: onRetrySave } : undefined;
  useAnnouncement(`Finished. ${notice.title}`);
  return (
    <>
      <Text variant="quote" color="textMuted">
        Take a moment before you move on. There’s no rush.
      </Text>
      <Notice {...notice} action={action} />
    </>
  );
}

export function UnavailableMessage(): ReactElement {
  const title = 'Exercise unavailable';
  useAnnouncement(title);
  return (
    <Notice
      icon={VolumeOff}
      title={title}
      message="The recording won’t play right now. You can try again, or read the words at your own pace."
    />
  );
}
