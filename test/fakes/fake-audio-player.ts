import { useImperativeHandle } from 'react';

import type { AudioPlayerComponent, AudioPlayerProps } from '../../src/services/audio-player';
import { createPropsRecorder } from './props-recorder';

/** The player emits nothing by itself: a test calls, for example, `props.onProgress(30)`. */
export interface FakeAudio {
  readonly AudioPlayer: AudioPlayerComponent;
  readonly isMounted: boolean;
  /** Throws if no player is mounted. */
  readonly props: AudioPlayerProps;
  readonly seekPositionsSec: number[];
}

export function createFakeAudio(): FakeAudio {
  const { useRecordedProps, isMounted, getProps } =
    createPropsRecorder<AudioPlayerProps>('AudioPlayer');
  const seekPositionsSec: number[] = [];

  function FakeAudioPlayer(props: AudioPlayerProps): null {
    const { ref } = props;
    useRecordedProps(props);
    useImperativeHandle(ref, () => ({
      seek: (positionSec) => void seekPositionsSec.push(positionSec),
    }));
    return null;
  }

  return {
    AudioPlayer: FakeAudioPlayer,
    seekPositionsSec,
    get isMounted() {
      return isMounted();
    },
    get props() {
      return getProps();
    },
  };
}
