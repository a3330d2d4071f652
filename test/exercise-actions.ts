import { getExercise } from '../src/content/exercises';
import { flattenMonths } from '../src/domain/by-month';
import { flushUpdates, readStoredState, renderApp } from './render-app';
import { openTab, pressButton } from './user-actions';

export const DURATION_SEC = 300;
export const EXERCISE = getExercise('leaves-on-a-stream');
export const EXERCISE_BUTTON = /^Leaves on a stream/;

export async function openExercise(options?) {
  const services = await renderApp(options);
  await openTab('Tools', 'Exercises');
  await pressButton(EXERCISE_BUTTON);
  return services;
}

export function loadAudio(services) {
  return flushUpdates(() => services.audio.props.onLoad(DURATION_SEC));
}

export async function startExercise(options?) {
  const services = await openExercise(options);
  await loadAudio(services);
  return services;
}

/** Emits one progress event for each second of clock time. */
export function playRange(services, startSec, endSec) {
  return flushUpdates(() => {
    for (let positionSec = startSec + 1; positionSec <= endSec; positionSec++) {
      services.clock.advance({ seconds: 1 });
      services.audio.props.onProgress(positionSec);
    }
  });
}

export async function playToEnd(services) {
  await playRange(services, 0, DURATION_SEC);
  await flushUpdates(() => services.audio.props.onEnd());
}

export function readLogs(services) {
  return flattenMonths(readStoredState(services).practiceLogs);
}
