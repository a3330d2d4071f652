import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { runCommand, runFfmpeg } from './commands';
import type { Caption } from './exercise-files';

const MODEL_DIRECTORY = '/usr/share/pocketsphinx/model/en-us';
const FRAMES_PER_SEC = 100;
const MARGIN_SEC = 0.25;

/** Returns what pocketsphinx recognises during each of `captions`, without access to their text. */
export function recognizeSpeech(
  filePath: string,
  captions: Caption[],
  temporaryDirectory: string,
): string[] {
  const samplesPath = path.join(temporaryDirectory, 'speech.raw');
  const segmentsPath = path.join(temporaryDirectory, 'segments.txt');
  const transcriptsPath = path.join(temporaryDirectory, 'transcripts.txt');
  runFfmpeg(['-i', filePath, '-ar', '16000', '-ac', '1', '-f', 's16le', samplesPath]);

  const segments = captions.map(({ startSec, endSec }, index) => {
    const startFrame = Math.max(0, Math.round((startSec - MARGIN_SEC) * FRAMES_PER_SEC));
    const endFrame = Math.round((endSec + MARGIN_SEC) * FRAMES_PER_SEC);
    return `speech ${startFrame} ${endFrame} ${index}\n`;
  });
  writeFileSync(segmentsPath, segments.join(''));

  runCommand('pocketsphinx_batch', [
    ...['-hmm', `${MODEL_DIRECTORY}/en-us`, '-lm', `${MODEL_DIRECTORY}/en-us.lm.bin`],
    ...['-dict', `${MODEL_DIRECTORY}/cmudict-en-us.dict`],
    ...['-adcin', 'yes', '-cepdir', temporaryDirectory, '-cepext', '.raw'],
    // Dither prevents the digital silence of the unprocessed voice from distorting the features.
    ...['-dither', 'yes', '-seed', '1', '-remove_silence', 'no', '-maxhmmpf', '3000'],
    ...['-ctl', segmentsPath, '-hyp', transcriptsPath],
  ]);
  // Each output line is "WORDS (SEGMENT_ID SCORE)".
  return readFileSync(transcriptsPath, 'utf8')
    .trimEnd()
    .split('\n')
    .map((line) => line.replace(/ ?\(.*\)$/, ''));
}
