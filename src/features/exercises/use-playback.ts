import { useRef, useState } from 'react';

import {
  createListen,
  isListenComplete,
  recordPlayingChange,
  recordProgress,
  recordSeek,
  type Listen,
} from '../../domain/listening';
import type { AudioPlayerHandle, AudioPlayerProps } from '../../services/audio-player';
import { useServices } from '../../services/services-context';
import { usePauseWhenCovered } from './use-pause-when-covered';

export interface Playback {
  status: 'loading' | 'ready' | 'finished' | 'unavailable';
  isPlaying: boolean;
  /** Rounded down, so that the caller re-renders once a second. */
  positionSec: number;
  durationSec: number;
  setPlaying: (isPlaying: boolean) => void;
  skipBy: (offsetSec: number) => void;
  playerProps: Omit<AudioPlayerProps, 'source'>;
}

/**
 * Controls one listen, which starts by itself. `onComplete` is called on each event from the 80%
 * threshold onwards, and not from an effect, because effects may not run in the background.
 */
export function usePlayback(expectedDurationSec: number, onComplete: () => void): Playback {
  const { clock } = useServices();
  const playerRef = useRef<AudioPlayerHandle>(null);
  const listenRef = useRef(createListen(expectedDurationSec));
  const [status, setStatus] = useState<Playback['status']>('loading');
  const [isPlaying, setIsPlaying] = useState(true);
  const [positionSec, setPositionSec] = useState(0);
  const [durationSec, setDurationSec] = useState(expectedDurationSec);

  function updateListen(update: (listen: Listen, nowMs: number) => Listen): void {
    listenRef.current = update(listenRef.current, Date.parse(clock.getTimestamp()));
    setPositionSec(Math.floor(listenRef.current.positionSec));
    if (isListenComplete(listenRef.current)) onComplete();
  }

  function setPlaying(value: boolean): void {
    setIsPlaying(value);
    updateListen((listen, nowMs) => recordPlayingChange(listen, value, nowMs));
  }

  function skipBy(offsetSec: number): void {
    updateListen((listen, nowMs) => recordSeek(listen, listen.positionSec + offsetSec, nowMs));
    playerRef.current?.seek(listenRef.current.positionSec);
  }

  function handleLoad(loadedDurationSec: number): void {
    // A file with no audio would otherwise reach 80% of its duration at once.
    if (!(loadedDurationSec > 0)) return setStatus('unavailable');
    setStatus('ready');
    setDurationSec(loadedDurationSec);
    updateListen((listen, nowMs) =>
      recordPlayingChange({ ...listen, durationSec: loadedDurationSec }, isPlaying, nowMs),
    );
  }

  function handleProgress(reportedSec: number): void {
    updateListen((listen, nowMs) => recordProgress(listen, reportedSec, nowMs));
  }

  function handleEnd(): void {
    handleProgress(listenRef.current.durationSec);
    setStatus('finished');
  }

  usePauseWhenCovered(() => setPlaying(false));

  return {
    status,
    isPlaying,
    positionSec,
    durationSec,
    setPlaying,
    skipBy,
    playerProps: {
      ref: playerRef,
      isPlaying,
      onLoad: handleLoad,
      onProgress: handleProgress,
      onPlayingChange: setPlaying,
      onEnd: handleEnd,
      onError: () => setStatus('unavailable'),
    },
  };
}
