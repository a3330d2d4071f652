import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runFfmpeg } from './commands';
import type { Caption, ExerciseScript } from './exercise-files';

/** The voice's native output is mono, signed 16-bit PCM at this rate. */
const SAMPLE_RATE = 32_000;
const SPEECH_RATE = 0.88;
const SILENCE_AMPLITUDE = 250;
const TRIM_MARGIN_SEC = 0.04;
const SENTENCE_GAP_SEC = 0.7;
/** Silence before the first line and after the last, in which the chimes play. */
export const CHIME_SEC = 4;

export interface VoiceTrack {
  filePath: string;
  durationSec: number;
  captions: Caption[];
}

/** Festival reads ASCII only, and would spell out the bytes of a typographic apostrophe. */
function toAscii(text: string): string {
  const asciiText = text.replaceAll('’', "'").replace(/[“”]/g, '');
  const unsupportedCharacter = /[^ -~]/u.exec(asciiText)?.[0];
  if (unsupportedCharacter !== undefined) {
    throw new Error(`Festival cannot read the character "${unsupportedCharacter}" in: ${text}`);
  }
  return asciiText;
}

function splitSentences(text: string): string[] {
  return toAscii(text).split(/(?<=[.?!]) +/);
}

function createSilence(durationSec: number): Int16Array {
  return new Int16Array(Math.round(durationSec * SAMPLE_RATE));
}

/** Removes Festival's leading and trailing pauses, and fades both ends to prevent clicks. */
function trimSilence(samples: Int16Array): Int16Array {
  const isAudible = (sample: number): boolean => Math.abs(sample) > SILENCE_AMPLITUDE;
  const marginLength = TRIM_MARGIN_SEC * SAMPLE_RATE;
  const trimmed = samples.subarray(
    Math.max(0, samples.findIndex(isAudible) - marginLength),
    samples.findLastIndex(isAudible) + marginLength,
  );
  return trimmed.map(
    (sample, index) =>
      sample * Math.min(1, index / marginLength, (trimmed.length - index) / marginLength),
  );
}

function synthesizeSentences(sentences: string[], temporaryDirectory: string): Int16Array[] {
  const getOutputPath = (index: number): string => path.join(temporaryDirectory, `${index}.raw`);
  const programPath = path.join(temporaryDirectory, 'synthesize.scm');
  const program = [
    '(voice_cmu_us_slt_arctic_hts)',
    `(set! hts_engine_params (append hts_engine_params '(("-r" ${SPEECH_RATE}))))`,
    // A JSON string literal of ASCII text is also a Scheme string literal.
    ...sentences.map(
      (sentence, index) =>
        `(utt.save.wave (SynthText ${JSON.stringify(sentence)}) ${JSON.stringify(getOutputPath(index))} 'raw)`,
    ),
  ];
  writeFileSync(programPath, program.join('\n'));
  runCommand('festival', ['--batch', programPath]);
  return sentences.map((_, index) =>
    trimSilence(new Int16Array(new Uint8Array(readFileSync(getOutputPath(index))).buffer)),
  );
}

function writeWav(clips: Int16Array[], filePath: string): void {
  const rawPath = `${filePath}.raw`;
  writeFileSync(rawPath, Buffer.concat(clips.map((clip) => new Uint8Array(clip.buffer))));
  runFfmpeg(['-f', 's16le', '-ar', `${SAMPLE_RATE}`, '-i', rawPath, filePath]);
}

function getDurationSec(clips: Int16Array[]): number {
  const sampleCount = clips.reduce((total, clip) => total + clip.length, 0);
  return Number((sampleCount / SAMPLE_RATE).toFixed(2));
}

/**
 * Writes the unprocessed voice as a WAV file in `temporaryDirectory`. Sentences are synthesised
 * separately, because Festival's own pause between them is too short for a guided exercise.
 */
export function synthesizeVoice(script: ExerciseScript, temporaryDirectory: string): VoiceTrack {
  const pendingClips = synthesizeSentences(
    script.lines.flatMap(({ text }) => splitSentences(text)),
    temporaryDirectory,
  );
  const clips = [createSilence(CHIME_SEC)];
  const captions: Caption[] = [];
  for (const { text, silenceSec } of script.lines) {
    const startSec = getDurationSec(clips);
    const lineClips = pendingClips.splice(0, splitSentences(text).length);
    clips.push(...lineClips.flatMap((clip) => [createSilence(SENTENCE_GAP_SEC), clip]).slice(1));
    captions.push({ text, startSec, endSec: getDurationSec(clips) });
    clips.push(createSilence(silenceSec));
  }
  clips.push(createSilence(CHIME_SEC));

  const filePath = path.join(temporaryDirectory, 'voice.wav');
  writeWav(clips, filePath);
  return { filePath, durationSec: getDurationSec(clips), captions };
}
