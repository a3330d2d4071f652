import TextAlignStart from 'lucide-react-native/icons/text-align-start';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { audioSources } from '../../content/audio-sources';
import { exerciseGroups, type Exercise } from '../../content/exercises';
import { getById } from '../../domain/collections';
import { useServices } from '../../services/services-context';
import { Button, ButtonRow, TextButton } from '../../ui/button';
import { Column } from '../../ui/layout';
import { PictureScreen } from '../../ui/screen/picture-screen';
import { useCloseScreen } from '../../ui/screen/use-close-screen';
import { usePictureFraction } from '../../ui/screen/use-picture-fraction';
import { Text } from '../../ui/text';
import { maxFontScale } from '../../ui/tokens';
import { LiveCaption } from './live-caption';
import { FinishedMessage, UnavailableMessage } from './playback-outcome';
import { PlayerControls } from './player-controls';
import { ScriptSheet } from './script-sheet';
import { useListenLog } from './use-listen-log';
import { usePlayback } from './use-playback';

// The picture takes the height that the title, caption and controls leave.
const PANEL_HEIGHT = 420;

interface ExercisePlayerProps {
  exercise: Exercise;
  /** The caller remounts the player in response. */
  onRestart: () => void;
}

/** One listen to `exercise`, from loading to its end or failure. */
export function ExercisePlayer({ exercise, onRestart }: ExercisePlayerProps): ReactElement {
  const { AudioPlayer } = useServices();
  const closeScreen = useCloseScreen();
  const { fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const pictureFraction = usePictureFraction(PANEL_HEIGHT * Math.max(1, fontScale) + insets.bottom);
  const { logStatus, logListen, retrySave } = useListenLog(exercise.id);
  const playback = usePlayback(exercise.durationSec, logListen);
  const [isScriptOpen, setIsScriptOpen] = useState(false);

  const group = getById(exerciseGroups, exercise.group);
  const source = audioSources[exercise.audioFile];
  const status = source === undefined ? 'unavailable' : playback.status;
  const isActive = status === 'loading' || status === 'ready';

  function openScript(): void {
    playback.setPlaying(false);
    setIsScriptOpen(true);
  }

  const footer = (
    <Column gap="xs">
      {isActive && <PlayerControls playback={playback} isSaved={logStatus === 'saved'} />}
      {status === 'unavailable' && <Button label="Try again" onPress={onRestart} />}
      {status === 'finished' ? (
        <ButtonRow>
          <Button label="Listen again" variant="secondary" grow={1} onPress={onRestart} />
          <Button label="Done" grow={2} onPress={closeScreen} />
        </ButtonRow>
      ) : (
        <TextButton label="Read it instead" icon={TextAlignStart} onPress={openScript} />
      )}
    </Column>
  );

  return (
    <>
      <PictureScreen
        illustration={group.illustration}
        pictureFraction={pictureFraction}
        exit="close"
        footer={footer}
      >
        <Column gap="xxs">
          <Text variant="caption" color="textMuted" maxFontSizeMultiplier={maxFontScale.display}>
            {group.title}
            {exercise.narration === 'synthetic' && ' · Synthetic voice'}
          </Text>
          <Text role="heading" variant="title">
            {exercise.title}
          </Text>
        </Column>
        {isActive && <LiveCaption exercise={exercise} positionSec={playback.positionSec} />}
        {status === 'finished' && <FinishedMessage logStatus={logStatus} onRetrySave={retrySave} />}
        {status === 'unavailable' && <UnavailableMessage />}
      </PictureScreen>
      {/* Unmounting the player also removes its lock-screen controls. */}
      {isActive && source !== undefined && (
        <AudioPlayer {...playback.playerProps} source={source} />
      )}
      {isScriptOpen && <ScriptSheet exercise={exercise} onClose={() => setIsScriptOpen(false)} />}
    </>
  );
}
