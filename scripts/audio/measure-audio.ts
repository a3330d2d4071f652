import { runCommand, runFfmpeg } from './commands';
import type { Caption } from './exercise-files';

export const TARGET_LOUDNESS_LUFS = -18;
/** Above the peaks of the ambience and below the level of speech. */
const SPEECH_THRESHOLD_DB = -30;

export interface Loudness {
  loudnessLufs: number;
  truePeakDb: number;
}

function parseNumber(output: string, pattern: RegExp): number {
  const value = pattern.exec(output)?.[1];
  if (value === undefined) throw new Error(`Expected ${pattern} in this output:\n${output}`);
  return Number(value);
}

export function measureDurationSec(filePath: string): number {
  const output = runCommand('ffprobe', ['-show_entries', 'format=duration', filePath]);
  return parseNumber(output, /^duration=([\d.]+)/m);
}

/** Measures integrated loudness and true peak as EBU R 128 defines them. */
export function measureLoudness(filePath: string): Loudness {
  const filter = 'ebur128=peak=true:framelog=verbose';
  const output = runFfmpeg(['-i', filePath, '-af', filter, '-f', 'null', '-']);
  return {
    loudnessLufs: parseNumber(output, /I: +(-?[\d.]+) LUFS/),
    truePeakDb: parseNumber(output, /Peak: +(-?[\d.]+) dBFS/),
  };
}

/** Returns the largest distance from a caption's `startSec` to the nearest speech onset. */
export function measureCaptionOffsetSec(filePath: string, captions: Caption[]): number {
  const filter = `silencedetect=noise=${SPEECH_THRESHOLD_DB}dB:duration=0.9`;
  const output = runFfmpeg(['-i', filePath, '-af', filter, '-f', 'null', '-']);
  const onsetsSec = [...output.matchAll(/silence_end: ([\d.]+)/g)].map((match) => Number(match[1]));
  return Math.max(
    ...captions.map(({ startSec }) =>
      Math.min(...onsetsSec.map((onsetSec) => Math.abs(onsetSec - startSec))),
    ),
  );
}
