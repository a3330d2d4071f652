import { screen } from '@testing-library/react-native';

import { audioSources } from '../../src/content/audio-sources';
import { exerciseGroups, exercises, getExercise } from '../../src/content/exercises';
import { ExerciseScreen } from '../../src/features/exercises/exercise-screen';
import { TabNavigator } from '../../src/root/tab-navigator';
import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import { flushUpdates, readStoredState, renderApp, resumeApp } from '../render-app';
import { openTab, pressButton, pressButtonTwice } from '../user-actions';

const DURATION_SEC = 300;
const EXERCISE = getExercise('leaves-on-a-stream');
const EXERCISE_BUTTON = /^Leaves on a stream/;

async function openExercise(options?) {
  const services = await renderApp(options);
  await openTab('Tools', 'Exercises');
  await pressButton(EXERCISE_BUTTON);
  return services;
}

function loadAudio(services) {
  return flushUpdates(() => services.audio.props.onLoad(DURATION_SEC));
}

async function startExercise(options?) {
  const services = await openExercise(options);
  await loadAudio(services);
  return services;
}

async function startExerciseAndLock() {
  const services = await startExercise({ seed: (store) => setAppLockEnabled(store, true) });
  services.authentication.result = 'failure';
  await resumeApp(services);
  return services;
}

/** Emits one progress event for each second of clock time. */
function playRange(services, startSec, endSec) {
  return flushUpdates(() => {
    for (let positionSec = startSec + 1; positionSec <= endSec; positionSec++) {
      services.clock.advance({ seconds: 1 });
      services.audio.props.onProgress(positionSec);
    }
  });
}

async function playToEnd(services) {
  await playRange(services, 0, DURATION_SEC);
  await flushUpdates(() => services.audio.props.onEnd());
}

async function failExercise() {
  const services = await openExercise();
  await flushUpdates(() => services.audio.props.onError());
  return services;
}

function readLogs(services) {
  return Object.values(readStoredState(services).practiceLogs).flat();
}

describe('the list', () => {
  test('shows the three groups and all their exercises', async () => {
    await renderApp();
    await openTab('Tools', 'Exercises');
    for (const { title } of exerciseGroups) {
      expect(screen.getByRole('heading', { name: title })).toBeOnTheScreen();
    }
    expect(screen.getAllByRole('button', { name: /\d minutes$/ })).toHaveLength(exercises.length);
  });

  test('starts the recording with one tap', async () => {
    const services = await openExercise();
    expect(services.audio.props).toMatchObject({
      source: audioSources[EXERCISE.audioFile],
      isPlaying: true,
    });
  });

  test('opens one player on a double tap', async () => {
    await renderApp();
    await openTab('Tools', 'Exercises');
    await pressButtonTwice(EXERCISE_BUTTON);
    expect(screen.UNSAFE_getAllByType(ExerciseScreen)).toHaveLength(1);
  });
});

describe('the 80% rule', () => {
  test('acceptance check 10: logs an exercise that was played to 80%', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    expect(readLogs(services)).toMatchObject([{ kind: 'exercise', refId: EXERCISE.id }]);
  });

  test('acceptance check 10: logs nothing after stopping at 50%', async () => {
    const services = await startExercise();
    await playRange(services, 0, 150);
    await pressButton('Close');
    expect(readLogs(services)).toEqual([]);
  });

  test('logs nothing at 239 of 300 seconds', async () => {
    const services = await startExercise();
    await playRange(services, 0, 239);
    expect(readLogs(services)).toEqual([]);
  });

  test('says that the listen was saved', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    expect(screen.getByText('Saved to your practice')).toBeOnTheScreen();
  });

  test('adds no log after rewinding within one listen', async () => {
    const services = await startExercise();
    await playRange(services, 0, 240);
    await pressButton('Back 15 seconds');
    await playRange(services, 225, 300);
    expect(readLogs(services)).toHaveLength(1);
  });

  test('logs a new listen again', async () => {
    const services = await startExercise();
    await playToEnd(services);
    await pressButton('Listen again');
    await loadAudio(services);
    await playRange(services, 0, 240);
    expect(readLogs(services)).toHaveLength(2);
  });

  test('logs nothing for 16 skips', async () => {
    const services = await startExercise();
    for (let skipCount = 1; skipCount <= 16; skipCount++) {
      await pressButton('Forward 15 seconds');
      await flushUpdates(() => services.audio.props.onProgress(skipCount * 15));
    }
    expect(screen.getByText('4:00')).toBeOnTheScreen();
    expect(readLogs(services)).toEqual([]);
  });

  test.each([
    { gapSec: 270, expectedLogCount: 1 },
    { gapSec: 60, expectedLogCount: 0 },
  ])(
    'writes $expectedLogCount log when events stop at 30 s and the end comes $gapSec s later',
    async ({ gapSec, expectedLogCount }) => {
      const services = await startExercise();
      await playRange(services, 0, 30);
      await flushUpdates(() => services.lifecycle.emit('background'));
      services.clock.advance({ seconds: gapSec });
      await flushUpdates(() => services.audio.props.onEnd());
      expect(readLogs(services)).toHaveLength(expectedLogCount);
    },
  );

  test('does not claim a save that failed', async () => {
    const services = await startExercise();
    services.storage.failWrites();
    await playToEnd(services);
    expect(screen.getByText('Not saved yet')).toBeOnTheScreen();
  });

  test.each(['Retry', 'Save it now'])(
    'saves one log from "%s" after a failed write',
    async (name) => {
      const services = await startExercise();
      services.storage.failWrites();
      await playToEnd(services);
      services.storage.restoreWrites();
      await pressButtonTwice(name);
      expect(readLogs(services)).toHaveLength(1);
    },
  );
});

describe('the player', () => {
  test('disables its controls while loading', async () => {
    await openExercise();
    for (const name of ['Loading', 'Back 15 seconds', 'Forward 15 seconds']) {
      expect(screen.getByRole('button', { name })).toBeDisabled();
    }
  });

  test('pauses', async () => {
    const services = await startExercise();
    await pressButton('Pause');
    expect(services.audio.props.isPlaying).toBe(false);
  });

  test('resumes', async () => {
    const services = await startExercise();
    await pressButton('Pause');
    await pressButton('Play');
    expect(services.audio.props.isPlaying).toBe(true);
  });

  test.each([
    ['Forward 15 seconds', 20, 35],
    ['Forward 15 seconds', 295, 300],
    ['Back 15 seconds', 20, 5],
    ['Back 15 seconds', 5, 0],
  ])('"%s" at %i s seeks to %i s', async (name, positionSec, expectedSec) => {
    const services = await startExercise();
    await playRange(services, 0, positionSec);
    await pressButton(name);
    expect(services.audio.seekPositionsSec).toEqual([expectedSec]);
  });

  test('shows the progress', async () => {
    const services = await startExercise();
    await playRange(services, 0, 126);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 126, max: 300 });
  });

  test('shows only the line being spoken', async () => {
    const [, previousCaption, caption] = EXERCISE.captions;
    const services = await startExercise();
    await playRange(services, 0, Math.ceil(caption.startSec));
    expect(screen.getByText(caption.text)).toBeOnTheScreen();
    expect(screen.queryByText(previousCaption.text)).toBeNull();
  });

  test('shows the whole script on request', async () => {
    await startExercise();
    await pressButton('Read it instead');
    for (const { text } of EXERCISE.captions) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  test('says that the voice is synthetic', async () => {
    await startExercise();
    expect(screen.getByText(/Synthetic voice/)).toBeOnTheScreen();
  });

  test('returns to the list from the finished state', async () => {
    const services = await startExercise();
    await playToEnd(services);
    await pressButton('Done');
    expect(screen.getByRole('button', { name: EXERCISE_BUTTON })).toBeOnTheScreen();
  });

  test('explains why a listen with a large skip was not saved', async () => {
    const services = await startExercise();
    await flushUpdates(() => services.audio.props.onEnd());
    expect(screen.getByText(/saved to your practice when you hear most of it/)).toBeOnTheScreen();
  });

  test('stops the audio when it is closed', async () => {
    const services = await startExercise();
    await pressButton('Close');
    expect(services.audio.isMounted).toBe(false);
  });

  test('re-renders no other screen on a playback tick', async () => {
    // An element gets a new props object whenever its parent renders.
    const readProps = (type) =>
      screen
        .UNSAFE_getByType(type)
        .findAll(() => true)
        .map(({ props }) => props);
    const countChanges = (type, previousProps) =>
      readProps(type).filter((props, index) => props !== previousProps[index]).length;

    const services = await startExercise();
    const tabProps = readProps(TabNavigator);
    const playerProps = readProps(ExerciseScreen);
    await playRange(services, 0, 1);
    expect(countChanges(ExerciseScreen, playerProps)).toBeGreaterThan(0);
    expect(countChanges(TabNavigator, tabProps)).toBe(0);
  });
});

describe('interruptions', () => {
  test('offers Play after the system pauses the audio', async () => {
    const services = await startExercise();
    await flushUpdates(() => services.audio.props.onPlayingChange(false));
    expect(screen.getByRole('button', { name: 'Play' })).toBeOnTheScreen();
  });

  test('pauses when Crisis covers the player', async () => {
    const services = await startExercise();
    await pressButton('Get help');
    expect(services.audio.props.isPlaying).toBe(false);
  });

  test('does not start behind Crisis when loading finishes', async () => {
    const services = await openExercise();
    await pressButton('Get help');
    await loadAudio(services);
    expect(services.audio.props.isPlaying).toBe(false);
  });

  test('pauses while the script is read', async () => {
    const services = await startExercise();
    await pressButton('Read it instead');
    expect(services.audio.props.isPlaying).toBe(false);
  });

  test('continues in the background', async () => {
    const services = await startExercise();
    await flushUpdates(() => services.lifecycle.emit('background'));
    expect(services.audio.props.isPlaying).toBe(true);
  });

  test('pauses when Crisis opens from the lock screen', async () => {
    const services = await startExerciseAndLock();
    await pressButton('Get help');
    expect(services.audio.props.isPlaying).toBe(false);
  });

  test('continues under the app lock', async () => {
    const services = await startExerciseAndLock();
    expect(screen.getByRole('heading', { name: 'Wellbeing is locked' })).toBeOnTheScreen();
    expect(services.audio.props.isPlaying).toBe(true);
  });
});

describe('a recording that does not load', () => {
  test('shows "Exercise unavailable"', async () => {
    await failExercise();
    expect(screen.getByText('Exercise unavailable')).toBeOnTheScreen();
  });

  test('logs nothing', async () => {
    const services = await failExercise();
    services.clock.advance({ seconds: DURATION_SEC });
    await pressButton('Read it instead');
    expect(readLogs(services)).toEqual([]);
  });

  test('still offers the script', async () => {
    await failExercise();
    await pressButton('Read it instead');
    expect(screen.getByText(EXERCISE.captions.at(-1).text)).toBeOnTheScreen();
  });

  test('plays after a retry', async () => {
    const services = await failExercise();
    await pressButton('Try again');
    await loadAudio(services);
    expect(screen.getByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });
});
