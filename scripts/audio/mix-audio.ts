import path from 'node:path';

import { runFfmpeg } from './commands';
import type { ExerciseScript } from './exercise-files';
import { measureLoudness, TARGET_LOUDNESS_LUFS } from './measure-audio';
import { CHIME_SEC, type VoiceTrack } from './synthesize-voice';

const SAMPLE_RATE = 24_000;
const BIT_RATE = '40k';
/** About −2.5 dBFS, which leaves headroom for the overshoot of MP3 encoding. */
const LIMITER_AMPLITUDE = 0.75;
/** LAME scales its input by 0.95 at this bit rate. */
const ENCODER_LOSS_DB = 0.45;
const CHORD_LOOP_SEC = 60;

/** Whole-number frequencies complete their cycles in CHORD_LOOP_SEC, so the loop has no click. */
const CHORDS_HZ: Record<ExerciseScript['group'], [number, ...number[]]> = {
  letting_go: [196, 294, 392, 490],
  leaning_in: [132, 198, 264, 330],
  perspective: [220, 330, 440, 550],
};

// Processing is minimal, because stronger filtering and compression raise the word error rate.
const VOICE_FILTER = [
  `aresample=${SAMPLE_RATE}`,
  'aformat=sample_fmts=flt',
  'highpass=frequency=50',
  'bass=gain=1:frequency=200',
].join(',');

/** Lowers the ambience during speech, whose first formant it would otherwise mask. */
const DUCKING_FILTER = 'sidechaincompress=threshold=0.002:ratio=20:attack=5:release=700';

function createChordFilter(frequenciesHz: number[]): string {
  // Each note's level cycles at its own rate, so the chord changes slowly.
  const notes = frequenciesHz.map(
    (frequencyHz, index) =>
      `sin(2*PI*${frequencyHz}*t)*(0.6+0.4*sin(2*PI*${index + 2}*t/${CHORD_LOOP_SEC}))`,
  );
  return (
    `aevalsrc=0.0018*(${notes.join('+')}):sample_rate=${SAMPLE_RATE}:duration=${CHORD_LOOP_SEC},` +
    `aloop=loop=-1:size=${CHORD_LOOP_SEC * SAMPLE_RATE}`
  );
}

function createNoiseFilter(): string {
  return (
    `anoisesrc=color=pink:amplitude=0.005:seed=1:sample_rate=${SAMPLE_RATE},` +
    'highpass=frequency=120,lowpass=frequency=900,tremolo=f=0.1:d=0.5'
  );
}

function createChimeFilter(frequencyHz: number, startSec: number): string {
  const partials = `sin(2*PI*${frequencyHz}*t)*exp(-1.3*t)+0.2*sin(2*PI*${frequencyHz}*2.76*t)*exp(-3*t)`;
  return (
    `aevalsrc=0.07*(1-exp(-60*t))*(${partials}):sample_rate=${SAMPLE_RATE}:duration=${CHIME_SEC},` +
    `afade=type=out:start_time=${CHIME_SEC - 1}:duration=1,adelay=${Math.round(startSec * 1000)}`
  );
}

function createMixFilter(group: ExerciseScript['group'], durationSec: number): string {
  const chordHz = CHORDS_HZ[group];
  const closingChimeSec = durationSec - CHIME_SEC;
  return [
    `[0]${VOICE_FILTER},asplit[voice][sidechain]`,
    `${createChordFilter(chordHz)}[chord]`,
    `${createNoiseFilter()}[noise]`,
    `[chord][noise]amix=normalize=0,afade=type=in:duration=3,` +
      `afade=type=out:start_time=${closingChimeSec}:duration=${CHIME_SEC}[constant]`,
    `[constant][sidechain]${DUCKING_FILTER}[ambience]`,
    `${createChimeFilter(chordHz[0] * 3, 0.3)}[opening]`,
    `${createChimeFilter(chordHz[0] * 2, closingChimeSec)}[closing]`,
    '[voice][ambience][opening][closing]amix=inputs=4:duration=first:normalize=0',
  ].join(';');
}

/** Adds the ambience and chimes to `voice`, normalises the loudness and encodes `outputPath`. */
export function mixAudio(
  voice: VoiceTrack,
  group: ExerciseScript['group'],
  outputPath: string,
): void {
  const mixPath = path.join(path.dirname(voice.filePath), 'mix.wav');
  const mixFilter = createMixFilter(group, voice.durationSec);
  runFfmpeg(['-i', voice.filePath, '-filter_complex', mixFilter, '-c:a', 'pcm_f32le', mixPath]);

  // A fixed gain, because dynamic normalisation would raise the ambience in each silence.
  const gainDb = TARGET_LOUDNESS_LUFS - measureLoudness(mixPath).loudnessLufs + ENCODER_LOSS_DB;
  runFfmpeg([
    ...['-i', mixPath, '-af', `volume=${gainDb}dB,alimiter=limit=${LIMITER_AMPLITUDE}:level=0`],
    ...['-c:a', 'libmp3lame', '-b:a', BIT_RATE],
    // A tag could appear on the lock screen.
    ...['-id3v2_version', '0', '-write_xing', '0'],
    outputPath,
  ]);
}
