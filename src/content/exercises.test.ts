import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import getMp3Duration from 'mp3-duration';

import {
  AUDIO_DIRECTORY,
  getAudioPath,
  readScripts,
  readTimings,
} from '../../scripts/audio/exercise-files';
import { calculateFleschKincaidGrade } from '../../test/prose';
import { audioSources } from './audio-sources';
import { exerciseGroups, exercises, findExercise, getExercise } from './exercises';

// readScripts and readTimings also validate each file against its schema.
const scripts = readScripts([]);
const scriptIds = scripts.map(({ id }) => id).sort();
const audioFiles = exercises.map(({ audioFile }) => audioFile).sort();

test('lists every script once', () => {
  expect(exercises.map(({ id }) => id).sort()).toEqual(scriptIds);
});

test('has timings for exactly the scripts', () => {
  expect(Object.keys(readTimings()).sort()).toEqual(scriptIds);
});

test.each(exerciseGroups)('has four exercises in the group $id', ({ id }) => {
  expect(exercises.filter(({ group }) => group === id)).toHaveLength(4);
});

test('has one file for each exercise and no other audio', () => {
  expect(readdirSync(AUDIO_DIRECTORY).sort()).toEqual(audioFiles);
});

test('has an audio source for each file', () => {
  expect(Object.keys(audioSources).sort()).toEqual(audioFiles);
});

test('bundles at most 20 MB of audio', () => {
  const sizes = audioFiles.map((fileName) => statSync(path.join(AUDIO_DIRECTORY, fileName)).size);

  expect(sizes.reduce((total, size) => total + size)).toBeLessThanOrEqual(20_000_000);
});

test('repeats no line between exercises', () => {
  const texts = scripts.flatMap(({ lines }) => lines.map(({ text }) => text));

  expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
});

test('getExercise throws for an unknown ID', () => {
  expect(() => getExercise('missing')).toThrow('Unknown exercise id "missing"');
});

test('findExercise returns undefined for an unknown ID', () => {
  expect(findExercise('missing')).toBeUndefined();
});

describe.each(scripts)('$id', (script) => {
  const { captions, durationSec } = getExercise(script.id);
  const texts = script.lines.map(({ text }) => text);
  const introduction = texts.slice(0, 6).join(' ');

  test('lasts three to six minutes', () => {
    expect(durationSec).toBeGreaterThanOrEqual(180);
    expect(durationSec).toBeLessThanOrEqual(360);
  });

  test('has a durationSec within one second of the duration of its file', async () => {
    const fileDurationSec = await getMp3Duration(readFileSync(getAudioPath(script)));

    expect(Math.abs(fileDurationSec - durationSec)).toBeLessThan(1);
  });

  test('has no ID3 tag in its file', () => {
    const bytes = readFileSync(getAudioPath(script));

    expect(bytes.toString('latin1', 0, 3)).not.toBe('ID3');
    expect(bytes.subarray(-128).toString('latin1', 0, 3)).not.toBe('TAG');
  });

  test('has one caption for each script line', () => {
    expect(captions.map(({ text }) => text)).toEqual(texts);
  });

  test('has captions in order and within the file', () => {
    const times = [
      0,
      ...captions.flatMap(({ startSec, endSec }) => [startSec, endSec]),
      durationSec,
    ];

    expect(times).toEqual([...times].sort((first, second) => first - second));
  });

  test('offers open eyes in its introduction', () => {
    expect(introduction).toMatch(/eyes[^.]* open|no need to close your eyes/i);
  });

  test('gives permission to stop in its introduction', () => {
    expect(introduction).toMatch(/\bstop\b/i);
  });

  test('has a Flesch-Kincaid grade of at most 6', () => {
    expect(calculateFleschKincaidGrade(texts.join('\n'))).toBeLessThanOrEqual(6);
  });
});

describe.each(scripts.filter(({ narration }) => narration === 'synthetic'))('$id', (script) => {
  test('was built with the silences in its script', () => {
    const { captions } = getExercise(script.id);

    captions.slice(1).forEach(({ startSec }, index) => {
      expect(startSec - captions[index].endSec).toBeCloseTo(script.lines[index].silenceSec, 1);
    });
  });
});
