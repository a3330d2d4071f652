import { runMain } from './commands';
import {
  type Caption,
  type ExerciseScript,
  getAudioPath,
  readScripts,
  readTimings,
} from './exercise-files';
import { findViolations, type Measurements } from './find-violations';
import { measureCaptionOffsetSec, measureLoudness } from './measure-audio';
import { recognizeSpeech } from './recognize-speech';
import { synthesizeVoice } from './synthesize-voice';
import { calculateWordErrorRate } from './word-error-rate';

const LINE_REPORT_ERROR_RATE = 0.4;

function measureWordErrorRate(captions: Caption[], transcripts: string[]): number {
  return calculateWordErrorRate(captions.map(({ text }) => text).join(' '), transcripts.join(' '));
}

function measureDryErrorRate(script: ExerciseScript, temporaryDirectory: string): number {
  const { filePath, captions } = synthesizeVoice(script, temporaryDirectory);
  return measureWordErrorRate(captions, recognizeSpeech(filePath, captions, temporaryDirectory));
}

function printMisrecognizedLines(captions: Caption[], transcripts: string[]): void {
  captions.forEach(({ text }, index) => {
    const transcript = transcripts[index] ?? '';
    if (calculateWordErrorRate(text, transcript) >= LINE_REPORT_ERROR_RATE) {
      console.log(`  expected:   ${text}\n  recognised: ${transcript}`);
    }
  });
}

function formatPercent(rate: number): string {
  return `${(rate * 100).toFixed(1)}%`;
}

function formatMeasurements(measurements: Measurements): string {
  const { loudnessLufs, truePeakDb, captionOffsetSec, mixErrorRate, dryErrorRate } = measurements;
  return [
    `${loudnessLufs.toFixed(1)} LUFS`,
    `true peak ${truePeakDb.toFixed(1)} dBTP`,
    `caption offset ${captionOffsetSec.toFixed(2)} s`,
    `word error rate ${formatPercent(mixErrorRate)}`,
    ...(dryErrorRate === undefined ? [] : [`dry voice ${formatPercent(dryErrorRate)}`]),
  ].join(', ');
}

function checkExercise(script: ExerciseScript, temporaryDirectory: string): string[] {
  const captions = readTimings()[script.id]?.captions;
  if (captions === undefined) return ['timings.json has no entry; run npm run build:audio'];

  const audioPath = getAudioPath(script);
  const transcripts = recognizeSpeech(audioPath, captions, temporaryDirectory);
  const measurements: Measurements = {
    ...measureLoudness(audioPath),
    captionOffsetSec: measureCaptionOffsetSec(audioPath, captions),
    mixErrorRate: measureWordErrorRate(captions, transcripts),
    dryErrorRate:
      script.narration === 'synthetic'
        ? measureDryErrorRate(script, temporaryDirectory)
        : undefined,
  };
  console.log(`${script.id}: ${formatMeasurements(measurements)}`);
  printMisrecognizedLines(captions, transcripts);
  return findViolations(measurements);
}

runMain((temporaryDirectory) => {
  const violations = readScripts(process.argv.slice(2)).flatMap((script) =>
    checkExercise(script, temporaryDirectory).map((violation) => `${script.id}: ${violation}`),
  );
  if (violations.length > 0) throw new Error(violations.join('\n'));
});
