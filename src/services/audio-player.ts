import type { ComponentType, Ref } from 'react';

export interface AudioPlayerHandle {
  seek(positionSec: number): void;
}

export interface AudioPlayerProps {
  ref: Ref<AudioPlayerHandle>;
  /** The module ID of a bundled audio asset. */
  source: number;
  isPlaying: boolean;
  onLoad: (durationSec: number) => void;
  /** May stop firing while the app is in the background, although playback continues. */
  onProgress: (positionSec: number) => void;
  /** Reports a change that the system made: a call, unplugged headphones or lock-screen controls. */
  onPlayingChange: (isPlaying: boolean) => void;
  onEnd: () => void;
  /** Also fires when the source does not load within the timeout. */
  onError: () => void;
}

/** Renders nothing visible, and must stay mounted while audio plays. */
export type AudioPlayerComponent = ComponentType<AudioPlayerProps>;
