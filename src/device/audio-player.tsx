import { useIsFocused } from '@react-navigation/native';
import {
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { AppState, Platform, StyleSheet, View } from 'react-native';
import { type ReactVideoSource, Video, type VideoRef } from 'react-native-video';

import type { AudioPlayerProps } from '../services/audio-player';

const LOAD_TIMEOUT_MS = 10_000;

// Shown on the lock screen, so it names neither the exercise nor recovery.
const METADATA = { title: 'Guided audio', artist: 'Wellbeing' };

export function AudioPlayer(props: AudioPlayerProps): ReactElement {
  // The key discards the position, the duration and the timeout of a previous source.
  return <SingleSourcePlayer key={props.source} {...props} />;
}

/**
 * Android detaches a covered screen, and the native player then drops its foreground service and
 * lock-screen controls permanently. A new native player continues from the last position.
 */
function SingleSourcePlayer(props: AudioPlayerProps): ReactElement | null {
  const isFocused = useIsFocused();
  const lastPositionSec = useRef(0);
  if (Platform.OS === 'android' && !isFocused) return null;
  return (
    <NativePlayer
      {...props}
      getStartPositionSec={() => lastPositionSec.current}
      onProgress={(positionSec) => {
        lastPositionSec.current = positionSec;
        props.onProgress(positionSec);
      }}
    />
  );
}

function NativePlayer({
  ref,
  source,
  isPlaying,
  onLoad,
  onProgress,
  onPlayingChange,
  onEnd,
  onError,
  getStartPositionSec,
}: AudioPlayerProps & { getStartPositionSec: () => number }): ReactElement {
  const videoRef = useRef<VideoRef>(null);
  const [durationSec, setDurationSec] = useState<number>();
  const [hasFailed, setHasFailed] = useState(false);
  const isLoaded = durationSec !== undefined;

  // The library accepts a module ID as `uri`, but declares its type as `NodeRequire`.
  const [videoSource] = useState(() => ({
    uri: source as unknown as ReactVideoSource['uri'],
    // In milliseconds. iOS would seek even for 0.
    startPosition: Math.round(getStartPositionSec() * 1000) || undefined,
    metadata: METADATA,
  }));

  useImperativeHandle(ref, () => ({
    seek(positionSec) {
      videoRef.current?.seek(Math.max(0, Math.min(positionSec, durationSec ?? Infinity)));
    },
  }));

  // An unresolved resource fires neither `onLoad` nor `onError`.
  const handleLoadTimeout = useEffectEvent(onError);
  useEffect(() => {
    if (isLoaded || hasFailed) return undefined;
    const timeoutId = setTimeout(() => handleLoadTimeout(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [isLoaded, hasFailed]);

  // Progress events may not reach JavaScript while the app is in the background.
  const reportPosition = useEffectEvent(() => {
    videoRef.current?.getCurrentPosition().then(onProgress, onError);
  });
  useEffect(() => {
    if (!isLoaded) return undefined;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status === 'active') reportPosition();
    });
    return () => subscription.remove();
  }, [isLoaded]);

  // Android only reports an interruption, and applies no prop change while in the background.
  function pausePlayback(): void {
    videoRef.current?.pause();
    onPlayingChange(false);
  }

  return (
    <View aria-hidden style={styles.container}>
      <Video
        ref={videoRef}
        source={videoSource}
        paused={!isPlaying}
        playInBackground
        playWhenInactive
        ignoreSilentSwitch="ignore"
        showNotificationControls
        preventsDisplaySleepDuringVideoPlayback={false}
        onLoad={({ duration }) => {
          setDurationSec(duration);
          onLoad(duration);
        }}
        onProgress={({ currentTime }) => onProgress(currentTime)}
        onPlaybackStateChanged={(state) => {
          // A seek stops the native player briefly, which is not a pause.
          if (state.isPlaying || !state.isSeeking) onPlayingChange(state.isPlaying);
        }}
        onAudioBecomingNoisy={pausePlayback}
        onAudioFocusChanged={({ hasAudioFocus }) => {
          if (!hasAudioFocus) pausePlayback();
        }}
        onEnd={() => onEnd()}
        onError={() => {
          setHasFailed(true);
          onError();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', width: 0, height: 0, overflow: 'hidden' },
});
