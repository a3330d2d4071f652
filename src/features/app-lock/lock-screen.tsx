import { useNavigation } from '@react-navigation/native';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import LockOpen from 'lucide-react-native/icons/lock-open';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { usePictureFraction } from '../../ui/screen/use-picture-fraction';
import { Text } from '../../ui/text';
import { useAnnouncement } from '../../ui/use-announcement';
import { useExclusiveTask } from '../shared/use-exclusive-task';
import { useAppLock } from './app-lock-context';
import { useAuthentication } from './use-authentication';

const PANEL_HEIGHT = 380;
const INSTRUCTION = 'Use your face, fingerprint or passcode to open it.';
const RETRY_INSTRUCTION = 'It’s still locked. Tap Unlock to try again.';

/** Anyone who holds the phone can see this screen, so it must not mention recovery. */
export function LockScreen(): ReactElement {
  const navigation = useNavigation();
  const authenticateUser = useAuthentication();
  const { backgroundCause, unlock } = useAppLock();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed ? RETRY_INSTRUCTION : undefined);

  const [requestUnlock, isPromptOpen] = useExclusiveTask(async () => {
    setHasFailed(false);
    // `unavailable` also unlocks: removing the phone's screen lock must not lock the user out.
    if ((await authenticateUser('Unlock Wellbeing')) === 'failure') setHasFailed(true);
    else unlock();
  });

  // Prompts at launch and on return, but neither over Crisis nor on return from the prompt itself.
  const hasLeftApp = backgroundCause === 'user';
  const promptIfFocused = useEffectEvent(() => {
    if (navigation.isFocused()) void requestUnlock();
  });
  useEffect(() => {
    if (!hasLeftApp) promptIfFocused();
  }, [hasLeftApp]);

  return (
    <PictureScreen
      illustration="lighthouse"
      pictureFraction={usePictureFraction(PANEL_HEIGHT)}
      exit="none"
      footer={
        <Button label="Unlock" icon={LockOpen} isBusy={isPromptOpen} onPress={requestUnlock} />
      }
    >
      <Column fill align="center" justify="center">
        <IconTile icon={LockKeyhole} />
        <Text role="heading" variant="display" align="center">
          Wellbeing is locked
        </Text>
        <Text color="textMuted" align="center">
          {hasFailed ? RETRY_INSTRUCTION : INSTRUCTION}
        </Text>
        <Text variant="secondary" color="textMuted" align="center">
          Get help works without unlocking.
        </Text>
      </Column>
    </PictureScreen>
  );
}
