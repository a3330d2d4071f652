import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_PACKAGES = {
  festival: 'festival festvox-us-slt-hts',
  ffmpeg: 'ffmpeg',
  ffprobe: 'ffmpeg',
  pocketsphinx_batch: 'pocketsphinx pocketsphinx-en-us',
};

/** Runs `command` and returns its stdout followed by its stderr. Throws unless it exits with 0. */
export function runCommand(command: keyof typeof DEBIAN_PACKAGES, args: string[]): string {
  const result = spawnSync(command, args, { encoding: 'utf8' });
  if (result.status !== 0) {
    throw new Error(
      `${command} failed: ${result.error?.message ?? result.stderr.slice(-1000)}\n` +
        `It requires these Debian packages: ${DEBIAN_PACKAGES[command]}`,
    );
  }
  return result.stdout + result.stderr;
}

export function runFfmpeg(args: string[]): string {
  return runCommand('ffmpeg', ['-hide_banner', '-nostats', '-y', '-filter_threads', '1', ...args]);
}

/** Calls `main` with a temporary directory. A thrown error is printed and sets exit code 1. */
export function runMain(main: (temporaryDirectory: string) => void): void {
  const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'exercise-audio-'));
  try {
    main(temporaryDirectory);
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  } finally {
    rmSync(temporaryDirectory, { recursive: true });
  }
}
