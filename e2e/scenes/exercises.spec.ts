import { defineScene } from '../support/define-scene';
import { advancePlayback, openExercise } from '../support/exercise-actions';
import { openTab, pressButton } from '../support/user-actions';

const PAST_END_SEC = 400;

defineScene('exercises', {
  navigate: (page) => openTab(page, 'Tools', 'Exercises'),
  expectedText: 'Letting go',
});

defineScene('exercise-loading', {
  async navigate(page) {
    await page.route('**/*.mp3*', () => undefined);
    // The player's load timeout would otherwise end this state during the screenshots.
    await page.evaluate(() => {
      const setTimer = window.setTimeout;
      window.setTimeout = (handler, delayMs) =>
        delayMs >= 10_000 ? 0 : setTimer(handler, delayMs);
    });
    await openExercise(page, 'Sky and weather');
    // axe waits for the metadata of autoplaying media.
    await page.locator('video').evaluate((video) => video.removeAttribute('autoplay'));
  },
  expectedText: 'Synthetic voice',
});

defineScene('exercise-paused', {
  async navigate(page) {
    await openExercise(page, 'Leaves on a stream');
    await advancePlayback(page, 85);
    await pressButton(page, 'Pause');
  },
  expectedText: /^1:2\d$/,
});

defineScene('exercise-saved', {
  async navigate(page) {
    await openExercise(page, 'Leaves on a stream');
    await advancePlayback(page, 260);
    await page.getByText('Saved to your practice').waitFor();
    await pressButton(page, 'Pause');
  },
  expectedText: 'Saved to your practice',
});

defineScene('exercise-finished', {
  async navigate(page) {
    await openExercise(page, 'Riding the wave');
    await advancePlayback(page, PAST_END_SEC);
  },
  expectedText: 'you made time for it',
});

defineScene('exercise-skipped-to-end', {
  async navigate(page) {
    await openExercise(page, 'Driving the bus');
    await page.getByRole('button', { name: 'Pause', exact: true }).waitFor();
    await page.locator('video').evaluate((video: HTMLVideoElement) => {
      video.currentTime = video.duration;
    });
  },
  expectedText: 'You reached the end',
});

defineScene('exercise-save-failed', {
  query: 'fault=write',
  async navigate(page) {
    await openExercise(page, 'A kinder voice');
    await advancePlayback(page, PAST_END_SEC);
  },
  expectedText: 'Not saved yet',
});

defineScene('exercise-unavailable', {
  query: 'fault=audio',
  navigate: (page) => openExercise(page, 'Room for a feeling'),
  expectedText: 'Exercise unavailable',
});

defineScene('exercise-script', {
  async navigate(page) {
    await openExercise(page, 'Leaves on a stream');
    await pressButton(page, 'Read it instead');
  },
  expectedText: 'Read slowly',
});
