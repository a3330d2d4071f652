import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { z } from 'zod';

// npm scripts and Jest both run with the project root as the working directory.
export const AUDIO_DIRECTORY = 'assets/audio';
const SCRIPT_DIRECTORY = 'src/content/data/exercises/scripts';
const TIMINGS_PATH = 'src/content/data/exercises/timings.json';
const MAX_CAPTION_LENGTH = 110;

const scriptSchema = z.strictObject({
  id: z.string().regex(/^[a-z-]+$/),
  title: z.string().min(1),
  summary: z.string().min(1),
  group: z.enum(['letting_go', 'leaning_in', 'perspective']),
  // Android derives a resource name from the file name, dropping case and punctuation.
  audioFile: z.string().regex(/^[a-z_]+\.mp3$/),
  narration: z.enum(['synthetic', 'human']),
  lines: z
    .array(
      z.strictObject({
        text: z.string().trim().min(1).max(MAX_CAPTION_LENGTH),
        silenceSec: z.number().min(1),
      }),
    )
    .min(1),
});

const timingSchema = z.strictObject({
  durationSec: z.int(),
  captions: z.array(z.strictObject({ text: z.string(), startSec: z.number(), endSec: z.number() })),
});

export type ExerciseScript = z.infer<typeof scriptSchema>;
export type Timing = z.infer<typeof timingSchema>;
export type Caption = Timing['captions'][number];

function readJson<T>(filePath: string, schema: z.ZodType<T>): T {
  try {
    return schema.parse(JSON.parse(readFileSync(filePath, 'utf8')));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Cannot load ${filePath}:\n${reason}`, { cause: error });
  }
}

/** Returns the scripts named by `exerciseIds`, or every script if `exerciseIds` is empty. */
export function readScripts(exerciseIds: string[]): ExerciseScript[] {
  const scripts = readdirSync(SCRIPT_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => readJson(path.join(SCRIPT_DIRECTORY, fileName), scriptSchema));
  const knownIds = scripts.map(({ id }) => id);
  const unknownId = exerciseIds.find((id) => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new Error(`Unknown exercise ID "${unknownId}". Expected one of: ${knownIds.join(', ')}`);
  }
  return scripts.filter(({ id }) => exerciseIds.length === 0 || exerciseIds.includes(id));
}

export function readTimings(): Record<string, Timing> {
  return readJson(TIMINGS_PATH, z.record(z.string(), timingSchema));
}

export function writeTiming(exerciseId: string, timing: Timing): void {
  const timings = { ...readTimings(), [exerciseId]: timing };
  writeFileSync(TIMINGS_PATH, `${JSON.stringify(timings, null, 2)}\n`);
}

export function getAudioPath(script: ExerciseScript): string {
  return path.join(AUDIO_DIRECTORY, script.audioFile);
}
