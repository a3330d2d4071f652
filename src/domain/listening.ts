const REQUIRED_PERCENT = 80;

// Progress events are 250 ms apart but can be delivered in a batch, with no clock time between.
const MAX_TICK_SEC = 1;

interface PositionRange {
  startSec: number;
  endSec: number;
}

/** One listen to a recording. The functions below take the clock as `nowMs`, in epoch time. */
export interface Listen {
  durationSec: number;
  positionSec: number;
  /** Disjoint, so a part that was played twice counts once. */
  playedRanges: PositionRange[];
  /** The clock time of the last event, or `undefined` while paused. */
  playingSinceMs: number | undefined;
  /** Playing time up to the last event that no reported position accounts for. */
  unreportedSec: number;
}

/** Returns a paused listen at position 0. */
export function createListen(durationSec: number): Listen {
  return {
    durationSec,
    positionSec: 0,
    playedRanges: [],
    playingSinceMs: undefined,
    unreportedSec: 0,
  };
}

/** Returns how long the audio has played since the last known position, by the clock. */
function getUnreportedSec({ playingSinceMs, unreportedSec }: Listen, nowMs: number): number {
  if (playingSinceMs === undefined) return unreportedSec;
  // The clock can be set back.
  return unreportedSec + Math.max(0, nowMs - playingSinceMs) / 1000;
}

function addRange(ranges: PositionRange[], added: PositionRange): PositionRange[] {
  const overlapping = ranges.filter(
    ({ startSec, endSec }) => startSec <= added.endSec && endSec >= added.startSec,
  );
  const merged = {
    startSec: Math.min(added.startSec, ...overlapping.map(({ startSec }) => startSec)),
    endSec: Math.max(added.endSec, ...overlapping.map(({ endSec }) => endSec)),
  };
  return [...ranges.filter((range) => !overlapping.includes(range)), merged];
}

export function recordPlayingChange(listen: Listen, isPlaying: boolean, nowMs: number): Listen {
  return {
    ...listen,
    playingSinceMs: isPlaying ? nowMs : undefined,
    unreportedSec: getUnreportedSec(listen, nowMs),
  };
}

/** Moves to `positionSec`, clamped to the recording, and counts nothing as played. */
export function recordSeek(listen: Listen, positionSec: number, nowMs: number): Listen {
  return {
    ...listen,
    positionSec: Math.max(0, Math.min(positionSec, listen.durationSec)),
    playingSinceMs: listen.playingSinceMs === undefined ? undefined : nowMs,
    unreportedSec: 0,
  };
}

/**
 * Counts the audio from the last known position to `positionSec` as played. An advance of more than
 * one tick is either background playback or a lock-screen skip, so the clock limits what it counts.
 */
export function recordProgress(listen: Listen, positionSec: number, nowMs: number): Listen {
  const movedListen = recordSeek(listen, positionSec, nowMs);
  const startSec = listen.positionSec;
  const advanceSec = movedListen.positionSec - startSec;
  if (advanceSec < 0) return movedListen;
  const elapsedSec = getUnreportedSec(listen, nowMs);
  const endSec =
    advanceSec <= Math.max(MAX_TICK_SEC, elapsedSec)
      ? movedListen.positionSec
      : startSec + elapsedSec;
  return {
    ...movedListen,
    playedRanges: addRange(listen.playedRanges, { startSec, endSec }),
    // An event can arrive late with an old position. The next event accounts for the remaining time.
    unreportedSec: Math.max(0, elapsedSec - advanceSec),
  };
}

export function countPlayedSeconds({ playedRanges }: Listen): number {
  return playedRanges.reduce((sum, { startSec, endSec }) => sum + endSec - startSec, 0);
}

/** Whether enough distinct seconds were played to log the listen as practice. */
export function isListenComplete(listen: Listen): boolean {
  return countPlayedSeconds(listen) * 100 >= listen.durationSec * REQUIRED_PERCENT;
}
