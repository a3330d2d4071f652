import { screen } from '@testing-library/react-native';

import { audioSources } from '../../src/content/audio-sources';
import { exerciseGroups, exercises } from '../../src/content/exercises';
import { ExerciseScreen } from '../../src/features/exercises/exercise-screen';
import { TabNavigator } from '../../src/root/tab-navigator';
import { setAppLockEnabled } from '../../src/store/actions/device-settings';
import {
  DURATION_SEC,
  EXERCISE,
  EXERCISE_BUTTON,
  loadAudio,
  openExercise,
  playRange,
  playToEnd,
  readLogs,
  startExercise,
} from '../exercise-actions';
import { flushUpdates, renderApp, resumeApp } from '../render-app';
import { openTab, pressButton, pressButtonTwice } from '../user-actions';

async function startExerciseAndLock() {
  const services = await startExercise({ seed: (store) => setAppLockEnabled(store, true) });
  services.authentication.result = 'failure';
  await resumeApp(services);
  return services;
}

async function failExercise() {
  const services = await openExercise();
  await flushUpdates(() => services.audio.props.onError());
  return services;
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

  test('treats a duration of 0 as unavailable', async () => {
    const services = await openExercise();
    await flushUpdates(() => services.audio.props.onLoad(0));
    expect(screen.getByText('Exercise unavailable')).toBeOnTheScreen();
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
