import { getById } from '../domain/collections';
import aKinderVoice from './data/exercises/scripts/a-kinder-voice.json';
import drivingTheBus from './data/exercises/scripts/driving-the-bus.json';
import leavesOnAStream from './data/exercises/scripts/leaves-on-a-stream.json';
import oneStepCloser from './data/exercises/scripts/one-step-closer.json';
import putDownTheRope from './data/exercises/scripts/put-down-the-rope.json';
import ridingTheWave from './data/exercises/scripts/riding-the-wave.json';
import roomForAFeeling from './data/exercises/scripts/room-for-a-feeling.json';
import settingTheDayDown from './data/exercises/scripts/setting-the-day-down.json';
import sittingWithSadness from './data/exercises/scripts/sitting-with-sadness.json';
import skyAndWeather from './data/exercises/scripts/sky-and-weather.json';
import softeningTension from './data/exercises/scripts/softening-tension.json';
import viewFromTheHill from './data/exercises/scripts/view-from-the-hill.json';
import timings from './data/exercises/timings.json';

export const exerciseGroups = [
  {
    id: 'letting_go',
    title: 'Letting go',
    summary: 'Step out of the fight with your thoughts.',
    illustration: 'autumn_stream',
  },
  {
    id: 'leaning_in',
    title: 'Leaning in',
    summary: 'Make room for hard feelings.',
    illustration: 'wave',
  },
  {
    id: 'perspective',
    title: 'New perspectives',
    summary: 'See yourself and your day from somewhere new.',
    illustration: 'north_star',
  },
] as const;

export interface Exercise {
  id: string;
  title: string;
  summary: string;
  group: (typeof exerciseGroups)[number]['id'];
  /** A key of `audioSources`. */
  audioFile: string;
  narration: 'synthetic' | 'human';
  durationSec: number;
  /** The spoken lines, in order. Silence separates each `endSec` from the next `startSec`. */
  captions: { text: string; startSec: number; endSec: number }[];
}

const scriptsInDisplayOrder = [
  leavesOnAStream,
  putDownTheRope,
  settingTheDayDown,
  softeningTension,
  roomForAFeeling,
  ridingTheWave,
  sittingWithSadness,
  oneStepCloser,
  skyAndWeather,
  drivingTheBus,
  aKinderVoice,
  viewFromTheHill,
];

// JSON imports widen literals to string. exercises.test.ts validates the asserted types.
export const exercises: Exercise[] = scriptsInDisplayOrder.map((script) => ({
  id: script.id,
  title: script.title,
  summary: script.summary,
  group: script.group as Exercise['group'],
  audioFile: script.audioFile,
  narration: script.narration as Exercise['narration'],
  ...timings[script.id as keyof typeof timings],
}));

/** Use for a stored `exerciseId`: a restored backup may name an exercise that is not bundled. */
export function findExercise(exerciseId: string): Exercise | undefined {
  return exercises.find(({ id }) => id === exerciseId);
}

export function getExercise(exerciseId: string): Exercise {
  return getById(exercises, exerciseId, 'exercise');
}
